import { Pressable } from 'react-native';
import { Grabber } from '../../../ui/sheet/Grabber';
import { useObservable } from '../../../ui/useObservable';
import { DETENTS, usePlannerState, type Detent } from '../state/plannerState';

const DETENT_DESCRIPTIONS: Record<Detent, string> = {
  collapsed: 'Collapsed',
  half: 'Half height',
  full: 'Full height',
};
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const HIT_SLOP = { top: 20, bottom: 8 };

/** A tap raises the sheet by one detent, and collapses it from full height. */
export function SheetHandle() {
  const state = usePlannerState();
  const detent = useObservable(state.detent);
  const findNeighbor = (indexOffset: number) => DETENTS[DETENTS.indexOf(detent) + indexOffset];
  return (
    <Pressable
      accessibilityRole="adjustable"
      accessibilityLabel="Voyage panel"
      aria-valuetext={DETENT_DESCRIPTIONS[detent]}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        state.detent.setValue(findNeighbor(nativeEvent.actionName === 'increment' ? 1 : -1) ?? detent)
      }
      hitSlop={HIT_SLOP}
      onPress={() => state.detent.setValue(findNeighbor(1) ?? 'collapsed')}
    >
      <Grabber />
    </Pressable>
  );
}
