import { Picture } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { buildScene, CHART_SIZE, getCoordinateAt, matchNumbers, OPEN_SEA_CAMERA } from '../../test/support/chartScenes';
import { getPixelColor, readBitmap } from '../../test/support/pixels';
import { listRenderedPinNumbers, renderChart, type ChartEnvironment } from '../../test/support/renderChart';
import { CHART_THEMES } from '../render/chartThemes';
import { renderImage } from '../render/renderImage';
import { COLORS, getDayColor } from '../ui/theme';
import type { BuiltInChartProps } from './ChartViewProps';
import { CoastlineChart } from './CoastlineChart';

const CENTER = { x: 320, y: 240 };
const TORTOLA_CAMERA = { lat: 18.425, lon: -64.64, zoom: 12 };
const BODMIN_CAMERA = { lat: 50.47, lon: -4.72, zoom: 12 };
const DAY_COLOR = getDayColor(1, 'light').fill;
const west = { ...getCoordinateAt(100, 240), id: 'west' };
const east = { ...getCoordinateAt(540, 240), id: 'east' };

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderBuiltInChart(props: Partial<BuiltInChartProps> = {}, environment?: ChartEnvironment) {
  const chart = await renderChart(CoastlineChart, { isOnline: true, loadRasterTile: null, ...props }, environment);
  await advanceTime(300);
  return chart;
}

function captureCanvas(pixelRatio: number) {
  const picture = screen.UNSAFE_getByType(Picture).props.picture.get();
  return renderImage(CHART_SIZE, pixelRatio, (canvas) => canvas.drawPicture(picture));
}

/** Looks for two adjacent pixels of the lettering's ink, which no antialiased coast produces. */
function hasIslandLettering(): boolean {
  const inkPixel = `${CHART_THEMES.light.landLabel.slice(1)}FF`;
  return Buffer.from(captureCanvas(3).readPixels() as Uint8Array).includes(inkPixel.repeat(2), 0, 'hex');
}

/** Returns the distinct colours of the 40 pixels to the right of the centre of the canvas. */
function listCenterColors(): string[] {
  const bitmap = readBitmap(captureCanvas(1));
  const colors = Array.from({ length: 40 }, (_, index) => getPixelColor(bitmap, { ...CENTER, x: CENTER.x + index }));
  return [...new Set(colors)];
}

const getPinTransform = (pinNumber: number) =>
  Object.assign({}, ...getAnimatedStyle(screen.getByTestId(`pin-${pinNumber}`)).transform);

describe('drawing', () => {
  it.each(['light', 'dark'] as const)("draws a region's land offline in the %s theme", async (scheme) => {
    await renderBuiltInChart({ initialCamera: TORTOLA_CAMERA, isOnline: false }, { scheme });
    expect(listCenterColors()).toContain(CHART_THEMES[scheme].land);
  });

  it('draws land outside the regions while online', async () => {
    await renderBuiltInChart({ initialCamera: BODMIN_CAMERA });
    expect(listCenterColors()).toContain(CHART_THEMES.light.land);
  });

  it('replaces land outside the regions with sea when the connection is lost', async () => {
    const chart = await renderBuiltInChart({ initialCamera: BODMIN_CAMERA });
    chart.updateProps({ isOnline: false });
    await advanceTime(300);
    expect(listCenterColors()).toContain(CHART_THEMES.light.sea);
  });

  it("draws a direct leg solid in its day's colour", async () => {
    await renderBuiltInChart({ scene: buildScene([[west, east]]) });
    expect(listCenterColors()).toEqual([DAY_COLOR]);
  });

  it('draws a detour with gaps', async () => {
    const detour = { from: west, to: east, points: [getCoordinateAt(200, 240)] };
    await renderBuiltInChart({ scene: buildScene([[west, { ...east, detour }]]) });
    const gapColor = '#D7E0F6'; // The day's colour at 18% on the white casing.
    expect(listCenterColors()).toEqual(expect.arrayContaining([DAY_COLOR, gapColor]));
  });

  it('hatches the part of a leg that lies over land', async () => {
    const scene = buildScene([
      [
        { lat: 18.425, lon: -64.7 },
        { lat: 18.425, lon: -64.5 },
      ],
    ]);
    await renderBuiltInChart({ scene, initialCamera: TORTOLA_CAMERA });
    expect(listCenterColors()).toEqual(expect.arrayContaining([COLORS.light.landCrossingFill, COLORS.light.warning]));
  });

  it('draws a leg across the antimeridian the short way', async () => {
    const scene = buildScene([
      [
        { lat: 5, lon: 179.9 },
        { lat: 5, lon: -179.9 },
      ],
    ]);
    await renderBuiltInChart({ scene, initialCamera: { lat: 5, lon: 179.99, zoom: 10 } });
    expect(listCenterColors()).toEqual([DAY_COLOR]);
  });
});

describe('a new detour', () => {
  // This pixel is on the 4-point line and clear of the graticule.
  const readDirectLegColor = () => getPixelColor(readBitmap(captureCanvas(1)), { x: 340, y: 241 });

  async function replaceLegWithDetour() {
    const chart = await renderBuiltInChart({ scene: buildScene([[west, east]]) });
    const detour = { from: west, to: east, points: [getCoordinateAt(320, 60)] };
    chart.updateProps({ scene: buildScene([[west, { ...east, detour }]]) });
  }

  it('shows the direct leg translucent during the crossfade', async () => {
    await replaceLegWithDetour();
    await advanceTime(120);
    expect([DAY_COLOR, CHART_THEMES.light.sea]).not.toContain(readDirectLegColor());
  });

  it('shows no direct leg after the crossfade', async () => {
    await replaceLegWithDetour();
    await advanceTime(300);
    expect(readDirectLegColor()).toBe(CHART_THEMES.light.sea);
  });
});

describe('lettering', () => {
  it('names the islands in view', async () => {
    await renderBuiltInChart({ initialCamera: TORTOLA_CAMERA });
    expect(hasIslandLettering()).toBe(true);
  });

  it('removes covered names before the next layout', async () => {
    const chart = await renderBuiltInChart({ initialCamera: TORTOLA_CAMERA });
    chart.updateProps({ controlRects: [{ x: 0, y: 0, ...CHART_SIZE }] });
    await advanceTime(80);
    expect(hasIslandLettering()).toBe(false);
  });
});

describe('camera', () => {
  const destination = { lat: 31, lon: -41, zoom: 9 };

  it('reports the destination once, when a move ends', async () => {
    const chart = await renderBuiltInChart();
    chart.moveCamera(destination, 600);
    await advanceTime(800);
    expect(chart.onCameraSettle.mock.calls).toEqual([[matchNumbers(destination)]]);
  });

  it('jumps under Reduce Motion', async () => {
    const chart = await renderBuiltInChart({}, { isMotionReduced: true });
    chart.moveCamera(destination, 600);
    await advanceTime(50);
    expect(chart.onCameraSettle).toHaveBeenCalledWith(matchNumbers(destination));
  });

  it('adds up two zoom commands in quick succession', async () => {
    const chart = await renderBuiltInChart();
    chart.zoomCamera(1, CENTER, 250);
    await advanceTime(100);
    chart.zoomCamera(1, CENTER, 250);
    await advanceTime(400);
    expect(chart.onCameraSettle).toHaveBeenLastCalledWith(matchNumbers({ ...OPEN_SEA_CAMERA, zoom: 12 }));
  });

  it('clamps an initial camera that is closer than zoom 14', async () => {
    const chart = await renderBuiltInChart({ initialCamera: { ...OPEN_SEA_CAMERA, zoom: 17 } });
    expect(chart.onCameraSettle).toHaveBeenCalledWith(matchNumbers({ ...OPEN_SEA_CAMERA, zoom: 14 }));
  });

  it('keeps its centre and zoom when it is resized', async () => {
    const chart = await renderBuiltInChart({ scene: buildScene([[getCoordinateAt(330, 250)]]) });
    chart.updateProps({ size: { width: 400, height: 800 } });
    await advanceTime(100);
    expect(getPinTransform(1)).toMatchObject(matchNumbers({ translateX: 210, translateY: 410 }));
  });
});

describe('pins', () => {
  it("does not render the other days' pins when a waypoint is added", async () => {
    const options = { selectedDayNumber: 2 };
    const chart = await renderBuiltInChart({ scene: buildScene([[west, east], []], options) });
    const scene = buildScene([[west, east], [getCoordinateAt(300, 400)]], options);
    expect(listRenderedPinNumbers(() => chart.updateProps({ scene, onPress: jest.fn() }))).toEqual([3]);
  });

  it('renumbers the pins of later days when a waypoint is added', async () => {
    const chart = await renderBuiltInChart({ scene: buildScene([[west], [east]]) });
    chart.updateProps({ scene: buildScene([[west, getCoordinateAt(300, 400)], [east]]) });
    await advanceTime(50);
    expect(getPinTransform(3)).toMatchObject(matchNumbers({ translateX: 540, translateY: 240 }));
  });

  it.each([
    [0.6, false],
    [1, true],
  ])('starts a new pin at scale %d when Reduce Motion is %s', async (scale, isMotionReduced) => {
    const chart = await renderBuiltInChart({}, { isMotionReduced });
    chart.updateProps({ scene: buildScene([[west]]) });
    expect(getPinTransform(1)).toMatchObject({ scale });
  });
});
