import { countDifferentPixels, getPixelColor, readBitmap, type Bitmap } from '../../../test/support/pixels';
import { getCoastlineBbox, getRegion } from '../../catalog';
import { convertScreenToWorld, createViewport, type Camera, type Viewport } from '../../domain/geo';
import { CHART_THEMES } from '../chartThemes';
import { renderImage } from '../renderImage';
import { clipRing, subtractBoxes } from './boxClipping';
import { drawBaseChart, type BaseChartOptions } from './drawBaseChart';
import { drawLand } from './drawLand';
import { drawSea } from './drawSea';

const { land: LAND, sea: SEA, coast: COAST } = CHART_THEMES.light;
const TILE_SIZE = { width: 128, height: 128 };
const TILE_CENTER = { x: 128, y: 128 };
/** Hides the stipple, and the graticule over land. */
const PLAIN_LAND_THEME = { ...CHART_THEMES.light, stippleOpacity: 0, waterLabel: LAND };

function renderChart(viewport: Viewport, options: Partial<BaseChartOptions> = {}): Bitmap {
  const chartOptions = { viewport, theme: CHART_THEMES.light, pixelRatio: 2, ...options };
  return readBitmap(renderImage(viewport, 2, (canvas) => drawBaseChart(canvas, chartOptions)));
}

function renderPlainTile(camera: Camera, options: Partial<BaseChartOptions> = {}): Bitmap {
  return renderChart(createViewport(camera, TILE_SIZE), { theme: PLAIN_LAND_THEME, ...options });
}

describe('drawBaseChart', () => {
  it.each([
    ['Tortola', { lat: 18.437, lon: -64.622, zoom: 12 }, LAND],
    ['the Sir Francis Drake Channel', { lat: 18.385, lon: -64.57, zoom: 12 }, SEA],
    ['Bodmin Moor, outside every region', { lat: 50.55, lon: -4.6, zoom: 9 }, LAND],
    ['the English Channel', { lat: 49.85, lon: -4.6, zoom: 9 }, SEA],
    ['Taveuni, east of 180°', { lat: -16.81, lon: -179.93, zoom: 10 }, LAND],
    ['Australia at a world scale', { lat: -24, lon: 134, zoom: 2 }, LAND],
  ])('draws %s', (_name, camera, expectedColor) => {
    expect(getPixelColor(renderPlainTile(camera), TILE_CENTER)).toBe(expectedColor);
  });

  it('omits land outside the regions without the world coastline', () => {
    const tile = renderPlainTile({ lat: 50.55, lon: -4.65, zoom: 9 }, { hasWorldCoastline: false });
    expect(getPixelColor(tile, TILE_CENTER)).toBe(SEA);
  });

  it("keeps a region's land without the world coastline", () => {
    const tile = renderPlainTile({ lat: 18.437, lon: -64.622, zoom: 12 }, { hasWorldCoastline: false });
    expect(getPixelColor(tile, TILE_CENTER)).toBe(LAND);
  });

  const [, , gocekEast, gocekNorth] = getCoastlineBbox(getRegion('gocek'));
  it.each([
    ["the corner of a region's data in Anatolia", { lat: gocekNorth, lon: gocekEast, zoom: 11 }],
    ['the corner of four world cells in the Sahara', { lat: 30, lon: 0, zoom: 9 }],
    ['180° in Chukotka', { lat: 67.5, lon: 180, zoom: 9 }],
  ])('draws unbroken land across %s', (_name, camera) => {
    const solidLand = renderPlainTile({ lat: 22.3, lon: 12.3, zoom: 12 });
    expect(countDifferentPixels(renderPlainTile(camera), solidLand, { tolerance: 2 })).toBe(0);
  });

  it.each([
    ['an ordinary coast', { lat: 18.4, lon: -64.65, zoom: 10.95 }],
    ['the dense Marls of Abaco', { lat: 26.53, lon: -77.25, zoom: 11.3 }],
    ['180°', { lat: -16.7, lon: 180, zoom: 9.4 }],
  ])('draws a tile like the same part of a larger chart, on %s', (_name, camera) => {
    const whole = createViewport(camera, { width: 256, height: 256 });
    const bottomRightTile = { ...whole, ...convertScreenToWorld({ x: 192, y: 192 }, whole), ...TILE_SIZE };
    // The tolerance allows for antialiasing, which depends on where Skia clips a curve.
    const options = { origin: { x: 256, y: 256 }, tolerance: 48 };
    expect(countDifferentPixels(renderChart(bottomRightTile), renderChart(whole), options)).toBeLessThan(30);
  });
});

describe('a clip edge without land on its other side', () => {
  const CLIP_X = 40;
  // Land spans y = 10 to 50. From there to y = 110, the ring runs along the clip edge and back, enclosing no area.
  const vertices = [
    { x: CLIP_X, y: 10 },
    { x: 90, y: 30 },
    { x: CLIP_X, y: 50 },
    { x: CLIP_X, y: 110 },
    { x: CLIP_X, y: 10 },
  ].map((point) => ({ ...point, clipSides: Number(point.x === CLIP_X), outcode: 0, densityRatio: 1, maxTolerance: 2 }));

  function readColorWestOfEdge(y: number): string {
    const viewport = createViewport({ lat: 0, lon: 0, zoom: 10 }, TILE_SIZE);
    const image = renderImage(viewport, 2, (canvas) => {
      drawSea(canvas, viewport, CHART_THEMES.light);
      drawLand(canvas, [{ size: Infinity, vertices }], { viewport, theme: CHART_THEMES.light, pixelRatio: 2 });
    });
    return getPixelColor(readBitmap(image), { x: 2 * CLIP_X - 1, y: 2 * y });
  }

  it('leaves no gap in the coast line', () => {
    expect(readColorWestOfEdge(30)).toBe(COAST);
  });

  it('draws no line across water', () => {
    expect(readColorWestOfEdge(80)).toBe(SEA);
  });
});

describe('box clipping', () => {
  it('subtracts a corner from a box', () => {
    expect(subtractBoxes([0, 0, 4, 4], [[2, 3, 9, 9]])).toEqual([
      [0, 0, 4, 3],
      [0, 3, 2, 4],
    ]);
  });

  it('puts the vertices of a cut exactly on the box', () => {
    const triangle = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 0.9 },
      { lat: 0.9, lon: 0 },
    ];
    expect(clipRing(triangle, [-1, -1, 0.3, 1]).map(({ lon }) => lon)).toEqual([0, 0.3, 0.3, 0]);
  });
});
