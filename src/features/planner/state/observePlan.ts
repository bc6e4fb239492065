import memoizeOne from 'memoize-one';
import { buildPlannedDay, type PlannedDay } from '../../../catalog/plannedDay';
import { getItemAt } from '../../../domain/collections';
import type { Coordinate } from '../../../domain/geo';
import { deriveObservable, type Observable } from '../../../domain/observable';
import { buildDaySchedule } from '../../../domain/schedule';
import { buildRoute, moveWaypoint, type Voyage, type VoyageRoute } from '../../../domain/voyage';
import type { AppStore } from '../../../store/appStore';
import { getActiveVoyage } from '../../../store/voyageList';

export type DraggedPin = { waypointId: string; coordinate: Coordinate };
export type Figures = { route: VoyageRoute; days: PlannedDay[]; speedKnots: number };
export type Plan = Figures & { voyage: Voyage; selectedDay: PlannedDay };

/** With no stored selection the first day is selected. When undo has removed the stored day, the last one is. */
function findSelectedDay(days: PlannedDay[], storedDayId: string | null): PlannedDay {
  return days.find(({ day }) => day.id === storedDayId) ?? getItemAt(days, storedDayId === null ? 0 : days.length - 1);
}

function calculateFigures(voyage: Voyage, route: VoyageRoute): Figures {
  return {
    route,
    days: route.days.map((dayRoute) => buildPlannedDay(dayRoute, voyage)),
    speedKnots: voyage.speedKnots,
  };
}

/** Derives legs and schedules from the active voyage as it is stored. `route` keeps its identity until a day changes. */
export function observePlan(store: AppStore): Observable<Plan> {
  const getRoute = memoizeOne(buildRoute);
  const getFigures = memoizeOne(calculateFigures);
  const getPlan = memoizeOne((voyage: Voyage, storedDayId: string | null): Plan => {
    const figures = getFigures(voyage, getRoute(voyage.days));
    return { ...figures, voyage, selectedDay: findSelectedDay(figures.days, storedDayId) };
  });
  return deriveObservable([store.voyages, store.viewStates], () => {
    const voyage = getActiveVoyage(store);
    return getPlan(voyage, store.viewStates.getRecord(voyage.id)?.selectedDayId ?? null);
  });
}

function applyGesture(plan: Plan, draggedPin: DraggedPin | null, speedKnots: number | null): Figures {
  if (draggedPin) {
    const voyage = moveWaypoint(plan.voyage, draggedPin.waypointId, draggedPin.coordinate);
    return calculateFigures(voyage, buildRoute(voyage.days));
  }
  if (speedKnots === null) return plan;
  const days = plan.days.map((day) => ({ ...day, schedule: buildDaySchedule(day, day.calendar, speedKnots) }));
  return { route: plan.route, days, speedKnots };
}

/** The figures of `plan` with the pin drag or the slider gesture in progress applied. */
export function observeLiveFigures(
  plan: Observable<Plan>,
  draggedPin: Observable<DraggedPin | null>,
  draftSpeedKnots: Observable<number | null>,
): Observable<Figures> {
  const getFigures = memoizeOne(applyGesture);
  return deriveObservable([plan, draggedPin, draftSpeedKnots], () =>
    getFigures(plan.getValue(), draggedPin.getValue(), draftSpeedKnots.getValue()),
  );
}
