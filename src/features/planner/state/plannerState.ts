import { createContext } from 'react';
import type { Coordinate } from '../../../domain/geo';
import { createObservable } from '../../../domain/observable';
import type { Anchor } from '../../../ui/Touchable';
import { useRequiredContext } from '../../../ui/useRequiredContext';

/** The heights at which the panel's sheet rests, lowest first. */
export const DETENTS = ['collapsed', 'half', 'full'] as const;

export type Detent = (typeof DETENTS)[number];
export type SearchPurpose = { kind: 'add' } | { kind: 'insert' | 'move'; waypointId: string };

/** What the user is in the middle of. At most one activity is open at a time. */
export type Activity =
  | { kind: 'renameVoyage' | 'editStartDate' | 'editDeparture' | 'editNote'; anchor: Anchor }
  | { kind: 'chooseLayer'; anchor: Anchor }
  | { kind: 'editWaypoint'; waypointId: string; anchor: Anchor }
  | { kind: 'moveWaypoint'; waypointId: string }
  | { kind: 'editLeg'; arrivalWaypointId: string; coordinate: Coordinate }
  | { kind: 'search'; purpose: SearchPurpose; anchor: Anchor };

/** The planner's unsaved state. Each value is observable by itself, so a change renders only its readers. */
export function createPlannerState() {
  return {
    activity: createObservable<Activity | null>(null),
    detent: createObservable<Detent>('half'),
    /** Set during a slider gesture, which becomes one edit when it ends. */
    draftSpeedKnots: createObservable<number | null>(null),
    /** Set during a pin drag, which becomes one edit when it ends. */
    draggedPin: createObservable<{ waypointId: string; coordinate: Coordinate } | null>(null),
    isDraggingPin: createObservable(false),
    isRouting: createObservable(false),
  };
}

export type PlannerState = ReturnType<typeof createPlannerState>;

export const PlannerStateContext = createContext<PlannerState | null>(null);

export function usePlannerState(): PlannerState {
  return useRequiredContext(PlannerStateContext, 'PlannerStateContext');
}

/** Returns the waypoint whose pin is enlarged during `activity`. */
export function getActiveWaypointId(activity: Activity | null): string | null {
  return activity && 'waypointId' in activity ? activity.waypointId : null;
}
