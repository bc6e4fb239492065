import { act, fireEvent, screen, within } from '@testing-library/react-native';
import MapView, { MapMarker, type Region } from 'react-native-maps';
import { convertToLatLng } from '../../src/device/map/mapRegion';
import type { Coordinate } from '../../src/domain/geo';

type Element = ReturnType<typeof screen.getByTestId>;

/** Labels are hidden from the screen reader, and so is the whole map behind a sheet. */
const QUERY_OPTIONS = { includeHiddenElements: true };

function getMap(): Element {
  return screen.getByTestId('apple-map', QUERY_OPTIONS);
}

export function getMapPin(pinNumber: number): Element {
  return within(getMap()).getByTestId(`pin-${pinNumber}`, QUERY_OPTIONS);
}

export async function fireMapEvent(element: Element, eventName: string, nativeEvent: object = {}): Promise<void> {
  await act(async () => fireEvent(element, eventName, { nativeEvent, stopPropagation: () => undefined }));
}

/** Replaces the native commands. Like MapKit, the camera stub reports the new region asynchronously. */
export function stubMapCommands() {
  jest.spyOn(MapMarker.prototype, 'hideCallout').mockImplementation(() => undefined);
  return jest
    .spyOn(MapView.prototype, 'animateToRegion')
    .mockClear()
    .mockImplementation(function (this: MapView, region) {
      setTimeout(() => act(() => this.props.onRegionChangeComplete?.(region, {})), 0);
    });
}

/** MapView renders no pin or line before this event. */
export async function signalMapReady(): Promise<void> {
  await fireMapEvent(await screen.findByTestId('apple-map', QUERY_OPTIONS), 'mapReady');
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function tapMap(coordinate: Coordinate): Promise<void> {
  await fireMapEvent(getMap(), 'press', { action: 'press', coordinate: convertToLatLng(coordinate) });
}

/** Fires the marker's press, then the map press that MapKit reports for the same touch. */
export async function tapPin(pinNumber: number): Promise<void> {
  const { coordinate } = getMapPin(pinNumber).props;
  await fireMapEvent(getMapPin(pinNumber), 'press', { action: 'marker-press', coordinate });
  await fireMapEvent(getMap(), 'press', { action: 'press', coordinate });
}

export async function dragPin(pinNumber: number, coordinate: Coordinate): Promise<void> {
  const pin = getMapPin(pinNumber);
  await fireMapEvent(pin, 'dragStart', { coordinate: pin.props.coordinate });
  await fireMapEvent(pin, 'drag', { coordinate: convertToLatLng(coordinate) });
  await fireMapEvent(pin, 'dragEnd', { coordinate: convertToLatLng(coordinate) });
}

/** Reports the end of a pan or a pinch. */
export async function panMapTo(region: Region): Promise<void> {
  await fireMapEvent(getMap(), 'regionChangeComplete', { region });
}

/** Returns the region of the last camera command, or the initial region. Requires `stubMapCommands`. */
export function getLastMapRegion(): Region {
  return jest.mocked(MapView.prototype.animateToRegion).mock.lastCall?.[0] ?? getMap().props.initialRegion;
}

export function countMapPins(): number {
  return within(getMap()).queryAllByTestId(/^pin-\d+$/, QUERY_OPTIONS).length;
}

/** Returns the text of each leg label that has room on the map, such as "12.4 nm · 047°". */
export function listMapLegLabels(): string[] {
  return within(getMap())
    .queryAllByTestId('leg-label', QUERY_OPTIONS)
    .map((label) => within(label).getByText(/ (nm|mi)/, QUERY_OPTIONS).props.children);
}
