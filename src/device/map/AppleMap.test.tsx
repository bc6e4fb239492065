import { act, screen, within } from '@testing-library/react-native';
import MapView, { Polyline } from 'react-native-maps';
import {
  dragPin,
  fireMapEvent,
  getLastMapRegion,
  getMapPin,
  listMapLegLabels,
  panMapTo,
  signalMapReady,
  stubMapCommands,
  tapMap,
  tapPin,
} from '../../../test/support/appleMap';
import { buildScene, getCoordinateAt, matchNumbers, OPEN_SEA_CAMERA } from '../../../test/support/chartScenes';
import { listRenderedPinNumbers, renderChart } from '../../../test/support/renderChart';
import type { OnlineMapProps } from '../../chart/ChartViewProps';
import { createUniformInsets } from '../../domain/geo';
import { AppleMap } from './AppleMap';
import { convertToLatLng } from './mapRegion';

const west = { ...getCoordinateAt(100, 240), id: 'west' };
const east = { ...getCoordinateAt(540, 240), id: 'east' };
const south = getCoordinateAt(300, 400);
const destination = { lat: 31, lon: -41, zoom: 9 };
const sheetInsets = { ...createUniformInsets(0), bottom: 200 };

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getMapProps = () => screen.UNSAFE_getByType(MapView).props;

async function renderLoadingMap(props: Partial<OnlineMapProps> = {}) {
  const animateToRegion = stubMapCommands();
  const scene = buildScene([[west, east]]);
  return {
    ...(await renderChart(AppleMap, { scene, mapStyle: 'map', onReady: jest.fn(), ...props })),
    animateToRegion,
  };
}

async function renderMap(props?: Partial<OnlineMapProps>) {
  const map = await renderLoadingMap(props);
  await signalMapReady();
  return map;
}

describe('taps', () => {
  it('reports a tap on the map', async () => {
    const { onPress } = await renderMap();
    await tapMap(south);
    expect(onPress.mock.calls).toEqual([[south]]);
  });

  it('reports a tap on a pin as a pin press alone', async () => {
    const { onPress, onPinPress } = await renderMap();
    await tapPin(2);
    expect(onPinPress.mock.calls).toEqual([['east']]);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('ignores a marker press that bubbles to the map', async () => {
    const { onPress } = await renderMap();
    await fireMapEvent(screen.getByTestId('apple-map'), 'press', {
      action: 'marker-press',
      coordinate: convertToLatLng(east),
    });
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a tap elsewhere directly after a pin press', async () => {
    const { onPress } = await renderMap();
    await tapPin(2);
    await tapMap(south);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports a tap beside a pin one second after its press', async () => {
    const { onPress } = await renderMap();
    await tapPin(2);
    await advanceTime(1000);
    await tapMap(getCoordinateAt(540, 270));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a leg label once, as a tap on its leg', async () => {
    const { onPress } = await renderMap();
    await fireMapEvent(screen.getByTestId('leg-label', { includeHiddenElements: true }), 'press');
    await tapMap(getCoordinateAt(360, 248));
    expect(onPress.mock.calls).toEqual([[matchNumbers(getCoordinateAt(320, 240))]]);
  });
});

describe('pins', () => {
  it('makes a pin draggable without a tap to select it', async () => {
    await renderMap();
    expect(getMapPin(1).props).toMatchObject({ draggable: true, isPreselected: true });
  });

  it('keeps the 44-point root view of an enlarged pin', async () => {
    await renderMap({ scene: buildScene([[west]], { activeWaypointId: 'west' }) });
    expect(getMapPin(1).props.children[0].props).toMatchObject({
      collapsable: false,
      style: { width: 44, height: 44 },
    });
  });

  it("stacks the selected day's pin above another at the same position", async () => {
    await renderMap({ scene: buildScene([[west, east], [{ ...west, id: 'return' }]]) });
    expect(getMapPin(1).props.zIndex).toBeGreaterThan(getMapPin(3).props.zIndex);
  });

  it('enlarges a pin when its drag starts', async () => {
    await renderMap();
    await fireMapEvent(getMapPin(2), 'dragStart');
    expect(within(getMapPin(2)).getByText('2', { includeHiddenElements: true })).toHaveStyle({ fontSize: 16 });
  });

  it('reports where a drag ends', async () => {
    const { onPinDragEnd } = await renderMap();
    await dragPin(2, south);
    expect(onPinDragEnd.mock.calls).toEqual([['east', south]]);
  });

  it('ignores a map press at the end of a drag', async () => {
    const { onPress } = await renderMap();
    await dragPin(2, south);
    await tapMap(south);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('neither moves nor remounts a marker when the scene changes during its drag', async () => {
    const map = await renderMap();
    const marker = getMapPin(2);
    await fireMapEvent(marker, 'dragStart');
    map.updateProps({ scene: buildScene([[west, { ...east, ...south }]], { selectedDayNumber: null }) });
    expect(getMapPin(2) === marker).toBe(true);
    expect(marker.props.coordinate).toEqual(convertToLatLng(east));
  });

  it('follows the scene again after a drag', async () => {
    const map = await renderMap();
    await dragPin(2, south);
    map.updateProps({ scene: buildScene([[west, { ...east, ...south }]]) });
    expect(getMapPin(2).props.coordinate).toEqual(convertToLatLng(south));
  });

  it("does not render the other days' pins when a waypoint is added", async () => {
    const map = await renderMap({ scene: buildScene([[west, east], []], { selectedDayNumber: 2 }) });
    const scene = buildScene([[west, east], [south]], { selectedDayNumber: 2 });
    expect(listRenderedPinNumbers(() => map.updateProps({ scene, onPinPress: jest.fn() }))).toEqual([3]);
  });
});

describe('legs', () => {
  const fiji = {
    scene: buildScene([
      [
        { lat: -16.8, lon: 179.9 },
        { lat: -16.7, lon: -179.85 },
      ],
    ]),
    initialCamera: { lat: -16.75, lon: 180, zoom: 11 },
  };

  it('splits a leg at the antimeridian', async () => {
    await renderMap(fiji);
    const lines = screen.UNSAFE_getAllByType(Polyline).slice(-2);
    expect(lines.map((line) => line.props.coordinates)).toMatchObject([
      [{ longitude: 179.9 }, { longitude: 180 }],
      [{ longitude: -180 }, { longitude: -179.85 }],
    ]);
  });

  it('labels a leg with its distance and bearing', async () => {
    await renderMap(fiji);
    expect(listMapLegLabels()).toEqual(['15.6 nm · 067°']);
  });

  it('remounts a changed line together with its casing', async () => {
    const map = await renderMap();
    const previousLines = screen.UNSAFE_getAllByType(Polyline);
    map.updateProps({ scene: buildScene([[west, { ...east, ...south }]]) });
    expect(screen.UNSAFE_getAllByType(Polyline).map((line) => previousLines.includes(line))).toEqual([false, false]);
  });

  it('dashes a detour', async () => {
    await renderMap({ scene: buildScene([[west, { ...east, detour: { from: west, to: east, points: [south] } }]]) });
    expect(screen.UNSAFE_getAllByType(Polyline).at(-1)?.props.lineDashPattern).toEqual([14, 9]);
  });
});

describe('camera', () => {
  it('runs only the latest queued command, once the map is ready', async () => {
    const map = await renderLoadingMap();
    map.moveCamera(OPEN_SEA_CAMERA, 0);
    map.moveCamera(destination, 600);
    await signalMapReady();
    expect(map.animateToRegion.mock.calls).toMatchObject([[matchNumbers(convertToLatLng(destination)), 600]]);
  });

  it('derives the zoom from the width of the region', async () => {
    const { onCameraSettle } = await renderMap();
    // At zoom 8 the world is 65,536 points wide, and the map is 640.
    await panMapTo({ latitude: 10, longitude: 20, latitudeDelta: 2.6, longitudeDelta: (360 * 640) / 65_536 });
    expect(onCameraSettle).toHaveBeenLastCalledWith(matchNumbers({ lat: 10, lon: 20, zoom: 8 }));
  });

  it('zooms about the focal point', async () => {
    const map = await renderMap();
    map.zoomCamera(1, { x: 120, y: 40 }, 250);
    await advanceTime(0);
    expect(map.onCameraSettle).toHaveBeenLastCalledWith(matchNumbers({ ...getCoordinateAt(220, 140), zoom: 11 }));
  });

  it('settles when MapKit reports no end of a move', async () => {
    const map = await renderMap();
    map.animateToRegion.mockImplementation(() => undefined);
    map.moveCamera(destination, 600);
    await advanceTime(2000);
    expect(map.onCameraSettle).toHaveBeenLastCalledWith(destination);
  });
});

describe('attribution', () => {
  it('ends the map at the top of the sheet', async () => {
    await renderMap({ coveredInsets: sheetInsets });
    expect(screen.getByTestId('apple-map')).toHaveStyle({ height: 280 });
  });

  it('keeps the chart still when the sheet shortens the map', async () => {
    const map = await renderMap();
    map.updateProps({ coveredInsets: sheetInsets });
    await advanceTime(0);
    expect(getLastMapRegion()).toMatchObject(matchNumbers(convertToLatLng(getCoordinateAt(320, 140))));
  });

  it('moves the legal link out from under the panel', async () => {
    await renderMap({ coveredInsets: { ...createUniformInsets(0), right: 394 } });
    expect(getMapProps().legalLabelInsets.right).toBeGreaterThan(394);
  });
});
