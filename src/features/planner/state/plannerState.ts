import { createContext } from 'react';
import type { Coordinate } from '../../../domain/geo';
import { createObservable } from '../../../domain/observable';
import type { AppStore } from '../../../store/appStore';
import type { Anchor } from '../../../ui/Touchable';
import { useRequiredContext } from '../../../ui/useRequiredContext';
import { observeLiveFigures, observePlan, type DraggedPin } from './observePlan';

/** The heights at which the panel's sheet rests, lowest first. */
export const DETENTS = ['collapsed', 'half', 'full'] as const;

export type Detent = (typeof DETENTS)[number];
export type SearchPurpose = { kind: 'add' } | { kind: 'insert' | 'move'; waypointId: string };

/** What the user is in the middle of. At most one activity is open at a time. */
export type Activity =
  | { kind: 'renameVoyage' | 'editStartDate' | 'editDeparture' | 'editNote' | 'chooseLayer'; anchor: Anchor }
  | { kind: 'editWaypoint'; waypointId: string; anchor: Anchor }
  | { kind: 'moveWaypoint'; waypointId: string }
  | { kind: 'editLeg'; arrivalWaypointId: string; coordinate: Coordinate }
  | { kind: 'search'; purpose: SearchPurpose; anchor: Anchor };

/** The planner's state. Each value is observable by itself, so a change renders only its readers. */
export function createPlannerState(store: AppStore) {
  const plan = observePlan(store);
  // Each of these two is set during a gesture, which becomes one edit when it ends.
  const draggedPin = createObservable<DraggedPin | null>(null);
  const draftSpeedKnots = createObservable<number | null>(null);
  return {
    plan,
    draggedPin,
    draftSpeedKnots,
    liveFigures: observeLiveFigures(plan, draggedPin, draftSpeedKnots),
    activity: createObservable<Activity | null>(null),
    detent: createObservable<Detent>('half'),
    /** Counts each scroll and change of height of the day list, either of which can bring other rows on screen. */
    dayListMoveCount: createObservable(0),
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
