import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { AppStore } from '../../store/appStore';
import { createAutosave } from '../../store/autosave';
import { AppStoreContext, AutosaveContext } from '../../store/hooks';

/** Provides a loaded store and saves it: after each change, when the app leaves the foreground, and on unmount. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>) {
  const { storage } = useServices();
  const autosave = useMemo(() => createAutosave(store.tinybaseStore, storage), [storage, store]);

  useEffect(() => {
    const stopWatching = autosave.watchChanges();
    // The change to "active" retries a save that failed.
    const subscription = AppState.addEventListener('change', () => void autosave.flushChanges());
    return () => {
      stopWatching();
      subscription.remove();
      void autosave.flushChanges();
    };
  }, [autosave]);

  return (
    <AppStoreContext value={store}>
      <AutosaveContext value={autosave}>{children}</AutosaveContext>
    </AppStoreContext>
  );
}
