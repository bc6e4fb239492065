import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ADJUST_ACTIONS } from '../../../ui/screenReader';
import { Grabber } from '../../../ui/sheet/Grabber';
import { useObservable } from '../../../ui/useObservable';
import { DETENTS, usePlannerState, type Detent } from '../state/plannerState';

const DETENT_DESCRIPTIONS: Record<Detent, string> = {
  collapsed: 'Collapsed',
  half: 'Half height',
  full: 'Full height',
};
const HIT_SLOP = { top: 28 };
/** A touch that moves farther is a drag of the sheet. */
const MAX_TAP_DISTANCE = 10;

/** A tap raises the sheet by one detent, and collapses it from full height. */
export function SheetHandle() {
  const state = usePlannerState();
  const detent = useObservable(state.detent);
  const findNeighbor = (indexOffset: number) => DETENTS[DETENTS.indexOf(detent) + indexOffset];
  const tapGesture = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(() => state.detent.setValue(findNeighbor(1) ?? 'collapsed'));
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel="Voyage panel"
        aria-valuetext={DETENT_DESCRIPTIONS[detent]}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          state.detent.setValue(findNeighbor(nativeEvent.actionName === 'increment' ? 1 : -1) ?? detent)
        }
        hitSlop={HIT_SLOP}
        style={styles.target}
      >
        <Grabber />
      </View>
    </GestureDetector>
  );
}

// Narrow, so that the hit slop takes no tap from the controls above the sheet.
const styles = StyleSheet.create({ target: { width: 88, alignSelf: 'center' } });
