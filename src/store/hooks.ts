import { createContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { Voyage } from '../domain/voyage';
import { useRequiredContext } from '../ui/useRequiredContext';
import { getSettings, type AppStore } from './appStore';
import type { Autosave } from './autosave';
import type { Settings, ShareDraft } from './schemas';
import { getActiveVoyage, listSavedVoyages } from './voyageList';

export const AppStoreContext = createContext<AppStore | null>(null);
export const AutosaveContext = createContext<Autosave | null>(null);

export const useAppStore = () => useRequiredContext(AppStoreContext, 'AppStoreContext');
export const useAutosave = () => useRequiredContext(AutosaveContext, 'AutosaveContext');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const store = useAppStore();
  return useSyncExternalStore(store.settings.subscribe, () => getSettings(store)[key]);
}

export function useActiveVoyage(): Voyage {
  const store = useAppStore();
  // Subscribes to a change of voyage; the next line subscribes to its edits.
  useSetting('activeVoyageId');
  return useSyncExternalStore(store.voyages.subscribe, () => getActiveVoyage(store));
}

export function useSavedVoyages(): Voyage[] {
  const store = useAppStore();
  const [voyages, setVoyages] = useState(() => listSavedVoyages(store));
  useEffect(() => store.voyages.subscribe(() => setVoyages(listSavedVoyages(store))), [store]);
  return voyages;
}

export function useShareDraft(voyageId: string): ShareDraft | undefined {
  const { shareDrafts } = useAppStore();
  return useSyncExternalStore(shareDrafts.subscribe, () => shareDrafts.getRecord(voyageId));
}

/** The stored ID may name a day that was deleted or undone. */
export function useStoredSelectedDayId(voyageId: string): string | null {
  const { viewStates } = useAppStore();
  return useSyncExternalStore(viewStates.subscribe, () => viewStates.getRecord(voyageId)?.selectedDayId ?? null);
}

export function useUndoAvailability(voyageId: string): { canUndo: boolean; canRedo: boolean } {
  const { voyages, history } = useAppStore();
  const canUndo = useSyncExternalStore(voyages.subscribe, () => history.canUndo(voyageId));
  const canRedo = useSyncExternalStore(voyages.subscribe, () => history.canRedo(voyageId));
  return { canUndo, canRedo };
}
