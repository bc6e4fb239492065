import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import { ServicesContext } from '../../src/services/ServicesContext';
import type { AppStore } from '../../src/store/appStore';
import { AUTOSAVE_DELAY_MS } from '../../src/store/autosave';
import { parseStoredContent } from '../../src/store/parseStoredContent';
import { createTestServices, type TestServices } from './createTestServices';
import { createSeededStore, type StoreSeed } from './seedStore';
import { spyOnSystemDialogs } from './systemDialogs';

export const IPAD_WINDOW = { width: 1194, height: 834, scale: 1, fontScale: 1 };
export const IPHONE_WINDOW = { width: 393, height: 852, scale: 1, fontScale: 1 };

type StartOptions = { window?: typeof IPAD_WINDOW; url?: string };

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Starts the real routes on whatever `services` has stored: a first launch, or a relaunch. Turns fake timers on. */
export async function startApp(services: TestServices, { window = IPAD_WINDOW, url = '/' }: StartOptions = {}) {
  Dimensions.set({ window, screen: window });
  spyOnSystemDialogs();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const rendered = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findByTestId('app-root');
  return { ...rendered, services };
}

/** Stores `voyages` and `settings` in a new SQLite file and starts the app on it. */
export async function launchApp({
  services = createTestServices(),
  ...options
}: StoreSeed & StartOptions & { services?: TestServices } = {}) {
  await services.storage.saveStore(createSeededStore(options).tinybaseStore);
  return startApp(services, options);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Waits for autosave and returns what the SQLite file then holds. */
export async function readSavedStore(services: TestServices): Promise<AppStore> {
  await advanceTime(AUTOSAVE_DELAY_MS);
  const result = parseStoredContent((await services.storage.readStoreJson()) ?? '');
  if (result.status !== 'parsed') throw new Error(`parseStoredContent returned status "${result.status}"`);
  return result.store;
}
