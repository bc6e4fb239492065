import { createVoyage, isBlankVoyage, type Voyage } from '../domain/voyage';
import { getSettings, updateSettings, type AppStore } from './appStore';

/** Returns every valid voyage but a blank one, the latest edit first. */
export function listSavedVoyages(store: AppStore): Voyage[] {
  return store.voyages
    .listRecords()
    .filter((voyage) => !isBlankVoyage(voyage))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

function findActiveVoyage(store: AppStore): Voyage | undefined {
  const { activeVoyageId } = getSettings(store);
  return activeVoyageId === null ? undefined : store.voyages.getRecord(activeVoyageId);
}

/** Requires an earlier `ensureActiveVoyage`; the functions of this module keep one active from then on. */
export function getActiveVoyage(store: AppStore): Voyage {
  const voyage = findActiveVoyage(store);
  if (!voyage) throw new Error(`activeVoyageId must name a valid voyage; it is ${getSettings(store).activeVoyageId}`);
  return voyage;
}

function deleteVoyageRecords(store: AppStore, voyageId: string): void {
  store.voyages.deleteRecord(voyageId);
  store.viewStates.deleteRecord(voyageId);
  store.shareDrafts.deleteRecord(voyageId);
}

/** Makes `voyageId` the planner's voyage. A blank voyage that it replaces is discarded. */
export function openVoyage(store: AppStore, voyageId: string): void {
  const previousVoyage = findActiveVoyage(store);
  store.tinybaseStore.transaction(() => {
    updateSettings(store, { activeVoyageId: voyageId });
    if (previousVoyage && previousVoyage.id !== voyageId && isBlankVoyage(previousVoyage)) {
      deleteVoyageRecords(store, previousVoyage.id);
    }
  });
}

/** Creates a voyage at the default speed and opens it. Without `fields` it is blank. */
export function openNewVoyage(store: AppStore, fields: Partial<Pick<Voyage, 'name' | 'days'>> = {}): void {
  const voyage = createVoyage({ ...fields, speedKnots: getSettings(store).defaultSpeedKnots });
  store.voyages.setRecord(voyage);
  openVoyage(store, voyage.id);
}

/** When no valid voyage is active, opens the latest saved voyage or a blank one. */
export function ensureActiveVoyage(store: AppStore): void {
  if (findActiveVoyage(store)) return;
  const [latestVoyage] = listSavedVoyages(store);
  if (latestVoyage) openVoyage(store, latestVoyage.id);
  else openNewVoyage(store);
}

export function deleteVoyage(store: AppStore, voyageId: string): void {
  store.tinybaseStore.transaction(() => {
    deleteVoyageRecords(store, voyageId);
    ensureActiveVoyage(store);
  });
}

/** Moves each invalid row, unchanged, to a table that is saved but never opened. Backups then resume. */
export function archiveInvalidVoyages({ tinybaseStore, voyages }: AppStore): void {
  tinybaseStore.transaction(() => {
    for (const rowId of voyages.listInvalidRowIds()) {
      tinybaseStore.setRow('archivedVoyages', rowId, tinybaseStore.getRow('voyages', rowId));
      voyages.deleteRecord(rowId);
    }
  });
}
