import { Picture } from '@shopify/react-native-skia';
import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CoastlineChart } from '../src/chart/CoastlineChart';
import type { Point } from '../src/domain/geo';
import { OFFLINE_DEBOUNCE_MS } from '../src/features/planner/chart/useDebouncedConnectivity';
import { renderImage } from '../src/render/renderImage';
import { getDayColor } from '../src/ui/theme';
import { createTestServices } from './support/createTestServices';
import { advanceTime, IPAD_WINDOW, launchApp, pressButton, readSavedStore } from './support/launchApp';
import { createTestTileHost, TEST_TILE_COLOR } from './support/packServices';
import { getPixelColor, readBitmap } from './support/pixels';
import { readSavedVoyage } from './support/planner';
import { buildVoyage } from './support/voyageBuilders';

const SETTLE_DURATION_MS = 2000;
// One leg that runs due north, so that it crosses the middle row of the chart.
const VOYAGE = buildVoyage([
  [
    { lat: 18.5, lon: -64.66 },
    { lat: 18.56, lon: -64.66 },
  ],
]);

/** Returns the distinct colours of every second pixel in the middle row of the chart's canvas. */
function listMiddleRowColors(): string[] {
  const picture = screen.UNSAFE_getByType(Picture).props.picture.get();
  const bitmap = readBitmap(renderImage(IPAD_WINDOW, 1, (canvas) => canvas.drawPicture(picture)));
  const points = Array.from({ length: IPAD_WINDOW.width / 2 }, (_, index) => ({
    x: 2 * index,
    y: IPAD_WINDOW.height / 2,
  }));
  return [...new Set(points.map((point) => getPixelColor(bitmap, point)))];
}

async function tapChart(point: Point): Promise<void> {
  fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.END, ...point }]);
  await advanceTime(SETTLE_DURATION_MS);
}

async function panChartDown(translationY: number): Promise<void> {
  fireGestureHandler(getByGestureTestId('chart-pan'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationY },
    { state: State.END, translationY },
  ]);
  await advanceTime(SETTLE_DURATION_MS);
}

describe('the offline chart in a ready pack', () => {
  async function launchOfflineWithPack() {
    const { services } = await launchApp({ voyages: [VOYAGE], url: '/settings' });
    await pressButton('Download Virgin Islands');
    await pressButton('Back to Chart');
    await act(async () => services.isOnline.setValue(false));
    await advanceTime(OFFLINE_DEBOUNCE_MS);
    await pressButton('Fit voyage');
    await advanceTime(SETTLE_DURATION_MS);
    return services;
  }

  it('draws the stored tiles under the route', async () => {
    await launchOfflineWithPack();
    expect(listMiddleRowColors()).toEqual(expect.arrayContaining([TEST_TILE_COLOR, getDayColor(1, 'light').fill]));
  });

  it('shows only stored tiles after a pan away from the route', async () => {
    await launchOfflineWithPack();
    await panChartDown(500);
    expect(listMiddleRowColors()).toEqual([TEST_TILE_COLOR]);
  });

  it('credits the tile host', async () => {
    await launchOfflineWithPack();
    expect(screen.getByText(/© Test Tiles/)).toBeOnTheScreen();
  });

  it('measures the leg between two new waypoints', async () => {
    const services = await launchOfflineWithPack();
    await tapChart({ x: 200, y: 200 });
    await tapChart({ x: 200, y: 600 });
    const waypoints = (await readSavedVoyage(services)).days.flatMap((day) => day.waypoints);
    const [northLat = NaN, southLat = NaN] = waypoints.slice(2).map(({ lat }) => lat);
    // One degree of latitude is 60.04 nm: 3440.065 nm * pi / 180.
    const expectedDistanceNm = (northLat - southLat) * 60.04;
    expect(screen.getByText(`${expectedDistanceNm.toFixed(1)} nm · 180°`, { exact: false })).toBeOnTheScreen();
  });
});

describe('download progress', () => {
  /** The host stops answering before the pack is ready. */
  async function openSettingsOverChart() {
    const tileHost = Object.assign(createTestTileHost(), { responseLimit: 100 });
    const services = { ...createTestServices(), tileHost };
    await launchApp({ services, voyages: [VOYAGE], settings: { chartLayer: 'chart' } });
    await pressButton('Settings');
    await advanceTime(SETTLE_DURATION_MS);
    await readSavedStore(services);
    return services;
  }

  it('does not render the chart', async () => {
    await openSettingsOverChart();
    // Each render gives the chart a new props object.
    const previousProps = screen.UNSAFE_getByType(CoastlineChart).props;
    await pressButton('Download Virgin Islands');
    expect(screen.getByText(/downloading \d\d%/)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(CoastlineChart).props).toBe(previousProps);
  });

  it('does not rewrite the voyages', async () => {
    const services = await openSettingsOverChart();
    const saveSpy = jest.spyOn(services.storage, 'saveStore');
    await pressButton('Download Virgin Islands');
    await advanceTime(SETTLE_DURATION_MS);
    expect(saveSpy).not.toHaveBeenCalled();
  });
});
