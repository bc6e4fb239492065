import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TypefacesContext } from '../../render/typefaces';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/hooks';
import { DisplaySettingsContext } from '../../ui/displaySettings';
import { ScreenReaderContext } from '../../ui/screenReader';
import { ToastProvider } from '../../ui/toast/ToastProvider';
import { useObservable } from '../../ui/useObservable';
import { AppearanceProvider } from './AppearanceProvider';
import { FirstLaunchDisclaimer } from './FirstLaunchDisclaimer';
import { PackProvider } from './PackProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { ScreenStack } from './ScreenStack';
import { StoreProvider } from './StoreProvider';
import { useFontLoading } from './useFontLoading';
import { useInvalidVoyageToast, useSaveFailureToast } from './useStorageToasts';
import { useStoreLoading } from './useStoreLoading';

function Screens() {
  const appearance = useSetting('appearance');
  const hasAcceptedDisclaimer = useSetting('hasAcceptedDisclaimer');
  useInvalidVoyageToast();
  useSaveFailureToast();
  return (
    <AppearanceProvider appearance={appearance}>
      <PackProvider>
        <ScreenStack />
      </PackProvider>
      {!hasAcceptedDisclaimer && <FirstLaunchDisclaimer />}
    </AppearanceProvider>
  );
}

/** Keeps the splash screen up until the fonts and the store have loaded, then shows the app or the recovery screen. */
export function RootLayout() {
  const services = useServices();
  const displaySettings = useObservable(services.displaySettings);
  const typefaces = useFontLoading();
  const { loadResult, reloadStore } = useStoreLoading();
  const isReady = typefaces !== null && loadResult !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView testID="app-root">
      <DisplaySettingsContext value={displaySettings}>
        <ScreenReaderContext value={services.screenReader}>
          <TypefacesContext value={typefaces}>
            <ToastProvider>
              {loadResult.status === 'loaded' ? (
                <StoreProvider store={loadResult.store}>
                  <Screens />
                </StoreProvider>
              ) : (
                <AppearanceProvider appearance="system">
                  <RecoveryScreen failure={loadResult} onReload={reloadStore} />
                </AppearanceProvider>
              )}
            </ToastProvider>
          </TypefacesContext>
        </ScreenReaderContext>
      </DisplaySettingsContext>
    </GestureHandlerRootView>
  );
}
