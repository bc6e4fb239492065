import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import type { Region } from 'react-native-maps';
import type { Coordinate } from '../../src/domain/geo';
import { getActiveVoyage } from '../../src/store/voyageList';
import { signalMapReady, stubMapCommands } from './appleMap';
import type { TestServices } from './createTestServices';
import { launchApp, readSavedStore, startApp } from './launchApp';

/** Open Atlantic positions on one meridian: `buildSeaPosition(10)` is 10.0 nm north of `buildSeaPosition(0)`. */
export function buildSeaPosition(northingNm: number, lon = -40): Coordinate {
  const nmPerDegree = 60.04046; // 3440.065 nm * pi / 180
  return { lat: 30 + northingNm / nmPerDegree, lon };
}

/** Launches the app on the planner, with Apple's map ready. */
export async function launchPlanner(options?: Parameters<typeof launchApp>[0]) {
  stubMapCommands();
  const app = await launchApp(options);
  await signalMapReady();
  return app;
}

/** Ends the app as a force-quit does, with no chance to save, and starts it again on the same SQLite file. */
export async function forceQuitAndRelaunch(services: TestServices): Promise<void> {
  services.databaseDirectory.isReadOnly = true;
  await screen.unmountAsync();
  await act(() => jest.advanceTimersByTimeAsync(0));
  services.databaseDirectory.isReadOnly = false;
  stubMapCommands();
  await startApp(services);
  await signalMapReady();
}

export const withinDayCard = () => within(screen.getByTestId('day-card'));

export function getWaypointRow(pinNumber: number) {
  return screen.getByRole('button', { name: new RegExp(`^Waypoint ${pinNumber},`) });
}

export async function performAccessibilityAction(
  element: ReturnType<typeof getWaypointRow>,
  actionName: string,
): Promise<void> {
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Slides through `speedsKnots` without releasing the thumb. */
export function slideSpeed(...speedsKnots: number[]): void {
  speedsKnots.forEach((speedKnots) => fireEvent(screen.getByTestId('speed-slider'), 'valueChange', speedKnots));
}

export function releaseSlider(speedKnots: number): void {
  fireEvent(screen.getByTestId('speed-slider'), 'slidingComplete', speedKnots);
}

export function typeText(fieldLabel: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export function isInsideRegion(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  { lat, lon }: Coordinate,
): boolean {
  return Math.abs(lat - latitude) <= latitudeDelta / 2 && Math.abs(lon - longitude) <= longitudeDelta / 2;
}

export async function readSavedVoyage(services: TestServices) {
  return getActiveVoyage(await readSavedStore(services));
}

export async function readSavedNamesByDay(services: TestServices) {
  return (await readSavedVoyage(services)).days.map((day) => day.waypoints.map(({ name }) => name));
}
