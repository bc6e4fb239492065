import type { Store } from 'tinybase';
import { createObservable, type Observable } from '../domain/observable';
import type { VoyageStorage } from './VoyageStorage';

export const AUTOSAVE_DELAY_MS = 500;

export type Autosave = {
  /** Whether the latest save failed. The changes stay in memory, and the next save includes them. */
  hasFailed: Observable<boolean>;
  /** Saves any unsaved change without the delay. Never rejects. */
  flushChanges: () => Promise<void>;
  /** Returns the function that stops watching. */
  watchChanges: () => () => void;
};

export function createAutosave(store: Store, storage: Pick<VoyageStorage, 'saveStore'>): Autosave {
  const hasFailed = createObservable(false);
  let hasUnsavedChanges = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let saveQueue = Promise.resolve();

  async function saveChanges(): Promise<void> {
    if (!hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    try {
      await storage.saveStore(store);
      hasFailed.setValue(false);
    } catch {
      hasUnsavedChanges = true;
      hasFailed.setValue(true);
    }
  }

  function flushChanges(): Promise<void> {
    clearTimeout(timeoutId);
    saveQueue = saveQueue.then(saveChanges);
    return saveQueue;
  }

  function watchChanges(): () => void {
    const listenerId = store.addTablesListener(() => {
      hasUnsavedChanges = true;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      store.delListener(listenerId);
    };
  }

  return { hasFailed, flushChanges, watchChanges };
}
