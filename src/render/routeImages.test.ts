import { decodeBitmap, getPixelColor, type Bitmap } from '../../test/support/pixels';
import { readTestAssetBytes } from '../../test/support/readTestAssetBytes';
import { buildVoyage } from '../../test/support/voyageBuilders';
import { buildRoute, listRouteCoordinates, type Voyage } from '../domain/voyage';
import { getDayColor } from '../ui/theme';
import { CHART_THEMES } from './chartThemes';
import { renderRouteImage } from './renderRouteImage';
import { buildThumbnailOverlay, renderThumbnail } from './renderThumbnail';
import { loadTypefaces } from './typefaces';

const SIZE = { width: 300, height: 200 };
const [WEST, MIDDLE, EAST] = [
  { lat: 0, lon: 179.7 },
  { lat: 0, lon: 180 },
  { lat: 0, lon: -179.7 },
];
const getDayFill = (dayNumber: number) => getDayColor(dayNumber, 'light').fill;

function decodeDataUri(uri: string): Bitmap {
  return decodeBitmap(new Uint8Array(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64')));
}

/** Returns the colours along the middle third of the horizontal centre line, where the test routes run. */
function listCenterLineColors(bitmap: Bitmap): string[] {
  const colors = Array.from({ length: bitmap.width / 3 }, (_, offset) =>
    getPixelColor(bitmap, { x: bitmap.width / 3 + offset, y: bitmap.height / 2 }),
  );
  return [...new Set(colors)];
}

function renderRouteThumbnail({ days }: Voyage, colorDayNumber?: number): Bitmap {
  const route = buildRoute(days);
  const overlay = buildThumbnailOverlay(route, 'light', colorDayNumber);
  return decodeDataUri(
    renderThumbnail({ coordinates: listRouteCoordinates(route), paddingRatio: 0.1, overlay }, SIZE, CHART_THEMES.light),
  );
}

async function renderPlanChart({ days }: Voyage, dayNumber?: number): Promise<Bitmap> {
  const route = buildRoute(days);
  const dayRoute = route.days.find((day) => day.dayNumber === dayNumber);
  const typefaces = await loadTypefaces(readTestAssetBytes);
  return decodeDataUri(renderRouteImage({ route, dayRoute, size: SIZE, unit: 'nautical', typefaces }));
}

describe('renderThumbnail', () => {
  it("draws a leg across 180° unbroken, in its day's colour", () => {
    expect(listCenterLineColors(renderRouteThumbnail(buildVoyage([[WEST], [EAST]])))).toEqual([getDayFill(2)]);
  });

  it('draws every day in colorDayNumber', () => {
    expect(listCenterLineColors(renderRouteThumbnail(buildVoyage([[WEST], [EAST]]), 3))).toEqual([getDayFill(3)]);
  });
});

describe('renderRouteImage', () => {
  it('draws a direct leg solid', async () => {
    expect(listCenterLineColors(await renderPlanChart(buildVoyage([[WEST, EAST]])))).toEqual([getDayFill(1)]);
  });

  it('draws a detour dashed', async () => {
    const detour = { from: WEST, to: EAST, points: [MIDDLE] };
    const colors = listCenterLineColors(await renderPlanChart(buildVoyage([[WEST, { ...EAST, detour }]])));
    expect(colors).toContain(getDayFill(1));
    expect(colors.length).toBeGreaterThan(1);
  });

  it('shows dayRoute alone', async () => {
    const bitmap = await renderPlanChart(buildVoyage([[WEST, MIDDLE], [EAST]]), 2);
    expect(listCenterLineColors(bitmap)).toEqual([getDayFill(2)]);
  });
});
