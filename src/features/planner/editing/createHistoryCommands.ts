import type { Day } from '../../../domain/voyage';
import { updateViewState } from '../../../store/appStore';
import type { Plan } from '../state/observePlan';
import type { EditorDependencies } from './createVoyageEditor';

/** A day that has come back is selected. A selected day that has gone passes the selection to the day before it. */
function chooseRestoredDay({ voyage, selectedDay }: Plan, restoredDays: Day[]): Day | undefined {
  const previousDayIds = new Set(voyage.days.map(({ id }) => id));
  return (
    restoredDays.find(({ id }) => !previousDayIds.has(id)) ??
    restoredDays.find(({ id }) => id === selectedDay.day.id) ??
    restoredDays[Math.max(selectedDay.dayNumber - 2, 0)]
  );
}

export function createHistoryCommands({ store, state, showToast }: EditorDependencies) {
  function stepHistory(restoreSnapshot: (voyageId: string) => void): void {
    const previousPlan = state.plan.getValue();
    const voyageId = previousPlan.voyage.id;
    // The toast and the activity may refer to something that the step removes.
    showToast(null);
    state.activity.setValue(null);
    restoreSnapshot(voyageId);
    const selectedDay = chooseRestoredDay(previousPlan, state.plan.getValue().voyage.days);
    updateViewState(store, voyageId, { selectedDayId: selectedDay?.id ?? null });
  }

  return { undoEdit: () => stepHistory(store.history.undoEdit), redoEdit: () => stepHistory(store.history.redoEdit) };
}
