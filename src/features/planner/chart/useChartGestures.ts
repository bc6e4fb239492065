import { useMemo, useState } from 'react';
import { findLegAt } from '../../../chart/scene/findLegAt';
import { convertCoordinateToScreen, type Coordinate, type Point } from '../../../domain/geo';
import { useServices } from '../../../services/ServicesContext';
import { createFrameThrottle } from '../../../ui/createFrameThrottle';
import { useStableCallback } from '../../../ui/useStableCallback';
import { useCommands } from '../editing/CommandsProvider';
import type { DraggedPin } from '../state/observePlan';
import { usePlannerState } from '../state/plannerState';

type RefusedTap = { point: Point; sequenceNumber: number };

/** Turns the chart's taps and drags into edits. `refusedTap` is the latest tap that the waypoint limit refused. */
export function useChartGestures() {
  const commands = useCommands();
  const state = usePlannerState();
  const { playHaptic } = useServices();
  const [refusedTap, setRefusedTap] = useState<RefusedTap | null>(null);
  const [dragThrottle] = useState(() => createFrameThrottle<DraggedPin>(state.draggedPin.setValue));

  const onPress = useStableCallback((coordinate: Coordinate) => {
    const activity = state.activity.getValue();
    const viewport = commands.cameraController.getViewport();
    const legHit = findLegAt(state.plan.getValue().selectedDay.legs, coordinate, viewport);

    if (activity?.kind === 'moveWaypoint') {
      commands.endActivity();
      commands.moveWaypoint(activity.waypointId, coordinate);
    } else if (legHit) {
      commands.startActivity({
        kind: 'editLeg',
        arrivalWaypointId: legHit.leg.to.waypoint.id,
        coordinate: legHit.coordinate,
      });
    } else if (!commands.addWaypoint(coordinate)) {
      setRefusedTap({
        point: convertCoordinateToScreen(coordinate, viewport),
        sequenceNumber: (refusedTap?.sequenceNumber ?? 0) + 1,
      });
    }
  });

  const gestureHandlers = useMemo(
    () => ({
      onPress,
      onPinPress(waypointId: string) {
        if (state.activity.getValue()?.kind === 'moveWaypoint') return;
        commands.startActivity({ kind: 'editWaypoint', waypointId, anchor: null });
      },
      onPinDragStart() {
        state.isDraggingPin.setValue(true);
        playHaptic('medium');
      },
      onPinDrag: (waypointId: string, coordinate: Coordinate) => dragThrottle.pushValue({ waypointId, coordinate }),
      onPinDragEnd(waypointId: string, coordinate: Coordinate) {
        dragThrottle.cancelPendingValue();
        commands.moveWaypoint(waypointId, coordinate);
        commands.endActivity();
        state.draggedPin.setValue(null);
        state.isDraggingPin.setValue(false);
      },
    }),
    [commands, dragThrottle, onPress, playHaptic, state],
  );

  return { gestureHandlers, refusedTap };
}
