import { getItemAt } from '../../../domain/collections';
import type { Day, Voyage } from '../../../domain/voyage';
import type { AppStore } from '../../../store/appStore';
import { getActiveVoyage } from '../../../store/voyageList';

/** With no stored selection the first day is selected. When undo has removed the stored day, the last one is. */
export function findSelectedDayIndex({ days }: Voyage, storedDayId: string | null): number {
  if (storedDayId === null) return 0;
  const dayIndex = days.findIndex(({ id }) => id === storedDayId);
  return dayIndex === -1 ? days.length - 1 : dayIndex;
}

export function getSelectedDay(store: AppStore): Day {
  const voyage = getActiveVoyage(store);
  const storedDayId = store.viewStates.getRecord(voyage.id)?.selectedDayId ?? null;
  return getItemAt(voyage.days, findSelectedDayIndex(voyage, storedDayId));
}
