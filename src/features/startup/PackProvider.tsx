import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { createPackManager } from '../../packs/packManager';
import { PackManagerContext } from '../../packs/PackManagerContext';
import { useServices } from '../../services/ServicesContext';

/** Provides the region packs, and runs their downloads while the app is in the foreground. */
export function PackProvider({ children }: PropsWithChildren) {
  const { tileHost, packFiles, isOnline } = useServices();
  const manager = useMemo(
    () => tileHost && createPackManager(tileHost, packFiles, isOnline),
    [tileHost, packFiles, isOnline],
  );

  useEffect(() => {
    if (!manager) return;
    // An "inactive" app, for example under Control Centre, keeps its network access.
    const applyAppState = (status: AppStateStatus) => void manager.setForeground(status !== 'background');
    const subscription = AppState.addEventListener('change', applyAppState);
    const stopWatching = manager.watchConnectivity();
    applyAppState(AppState.currentState);
    return () => {
      subscription.remove();
      stopWatching();
      void manager.setForeground(false);
    };
  }, [manager]);

  return <PackManagerContext value={manager}>{children}</PackManagerContext>;
}
