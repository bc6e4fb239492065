import type { Voyage } from '../../src/domain/voyage';
import { createAppStore, updateSettings, updateViewState, type AppStore } from '../../src/store/appStore';
import type { Settings } from '../../src/store/schemas';

/** The first of `voyages` is active, with the day `selectedDayNumber` selected. */
export type StoreSeed = { voyages?: Voyage[]; settings?: Partial<Settings>; selectedDayNumber?: number };

/** Returns the store of a user who has accepted the disclaimer. */
export function createSeededStore({ voyages = [], settings, selectedDayNumber = 1 }: StoreSeed = {}): AppStore {
  const store = createAppStore();
  const [activeVoyage] = voyages;
  voyages.forEach(store.voyages.setRecord);
  updateSettings(store, { hasAcceptedDisclaimer: true, activeVoyageId: activeVoyage?.id ?? null, ...settings });
  if (activeVoyage) {
    updateViewState(store, activeVoyage.id, { selectedDayId: activeVoyage.days[selectedDayNumber - 1]?.id ?? null });
  }
  return store;
}
