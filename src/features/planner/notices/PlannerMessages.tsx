import Move from 'lucide-react-native/icons/move';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAutosave } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { shadows, spacing } from '../../../ui/theme';
import { MessagePill } from '../../../ui/toast/MessagePill';
import { VisibleToast } from '../../../ui/toast/ToastOutlet';
import { useKeyboardHeight } from '../../../ui/useKeyboardHeight';
import { useObservable } from '../../../ui/useObservable';
import { useCommands } from '../editing/CommandsProvider';
import { calculateMessageFrame } from '../layout/messageLayout';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { useExportCommands } from '../state/ExportProvider';
import { usePlannerState } from '../state/plannerState';
import { SaveFailureBanner } from './SaveFailureBanner';

function MoveHint({ waypointId }: { waypointId: string }) {
  const { startActivity, endActivity } = useCommands();
  return (
    <>
      <Button
        label="Search or type a position"
        icon={Search}
        variant="raised"
        style={styles.floating}
        onPress={() => startActivity({ kind: 'search', purpose: { kind: 'move', waypointId }, anchor: null })}
      />
      <MessagePill
        icon={Move}
        text="Tap the chart or drag the pin"
        action={{ label: 'Cancel', onPress: endActivity }}
      />
    </>
  );
}

/** Toasts, busy states and the hint for Move, above the sheet, the slider or the keyboard. */
export function PlannerMessages() {
  const state = usePlannerState();
  const activity = useObservable(state.activity);
  const isRouting = useObservable(state.isRouting);
  const hasSaveFailed = useObservable(useAutosave().hasFailed);
  const { busyMessage } = useExportCommands();
  const layout = usePlannerLayout();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { left, width, bottom } = calculateMessageFrame(layout, safeArea.bottom);

  return (
    <View style={[styles.messages, { left, width, bottom: Math.max(bottom, keyboardHeight) }]}>
      {activity?.kind === 'moveWaypoint' && <MoveHint waypointId={activity.waypointId} />}
      {isRouting && <MessagePill text="Finding a way around land…" />}
      {busyMessage !== null && <MessagePill text={busyMessage} />}
      <VisibleToast />
      {hasSaveFailed && layout.isChartHidden && <SaveFailureBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  messages: {
    position: 'absolute',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: shadows.toolbar },
});
