import { useRef, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFadeIn } from '../../../ui/useFadeIn';
import { useSelector } from '../../../ui/useObservable';
import { useCommands } from '../editing/CommandsProvider';
import { getActiveWaypointId, usePlannerState } from '../state/plannerState';
import { DAY_CARD_PADDING } from './dayMetrics';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'insert', label: 'Insert before' },
  { name: 'move', label: 'Move' },
  { name: 'delete', label: 'Delete' },
];

type WaypointRowProps = PropsWithChildren<{ waypointId: string; description: string; isSwipeable: boolean }>;

/** Makes a row act on its waypoint: press to edit, swipe to delete, and the screen reader's custom actions. */
export function WaypointRow({ waypointId, description, isSwipeable, children }: WaypointRowProps) {
  const styles = useStyles();
  const { startActivity, deleteWaypoint } = useCommands();
  const isActive = useSelector(usePlannerState().activity, (activity) => getActiveWaypointId(activity) === waypointId);
  const rowRef = useRef<View>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const opacity = useFadeIn();

  function performAction(actionName: string) {
    const anchor = rowRef.current;
    if (actionName === 'delete') deleteWaypoint(waypointId);
    else if (actionName === 'insert' || actionName === 'move')
      startActivity({ kind: 'search', purpose: { kind: actionName, waypointId }, anchor });
    else startActivity({ kind: 'editWaypoint', waypointId, anchor });
  }

  function handlePress() {
    // The release of a swipe can also arrive as a press.
    if (!isSwiped) performAction('edit');
  }

  return (
    <SwipeToDelete
      testID={`swipe-${waypointId}`}
      isEnabled={isSwipeable}
      opacity={opacity}
      isSwiped={isSwiped}
      onSwipedChange={setIsSwiped}
      onDelete={() => deleteWaypoint(waypointId)}
    >
      <Touchable
        ref={rowRef}
        accessibilityLabel={description}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        onPress={handlePress}
        style={[styles.row, (isActive || isSwiped) && styles.activeRow]}
      >
        {children}
      </Touchable>
    </SwipeToDelete>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: DAY_CARD_PADDING,
  },
  activeRow: { backgroundColor: colors.controlFill },
}));
