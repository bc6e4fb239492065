import { Skia, type SkImage } from '@shopify/react-native-skia';
import { OPEN_SEA_VIEWPORT } from '../../../test/support/chartScenes';
import { getPixelColor, readBitmap } from '../../../test/support/pixels';
import { drawBaseChart } from '../../render/baseChart/drawBaseChart';
import { CHART_THEMES } from '../../render/chartThemes';
import { withPaint } from '../../render/paint';
import type { RasterTileLoader, TileId } from '../../render/RasterTile';
import { renderImage } from '../../render/renderImage';
import { panViewport } from '../camera/viewportMath';
import { renderChartTile } from './renderChartTile';
import { createTileCache, type ChartTile, type TileRequest } from './tileCache';
import { getTileViewport } from './tileGrid';

afterEach(() => jest.useRealTimers());

describe('createTileCache', () => {
  const createRenderer = () => jest.fn(async (_tileId: TileId) => ({}) as SkImage);

  async function createFilledCache() {
    jest.useFakeTimers();
    const renderTile = createRenderer();
    const publishTiles = jest.fn<void, [ChartTile[], ChartTile[]]>();
    const cache = createTileCache(publishTiles);
    async function requestTiles(request: Partial<TileRequest>, elapsedMs = 1000) {
      cache.requestTiles({ viewport: OPEN_SEA_VIEWPORT, isAnimating: false, renderTile, ...request });
      await jest.advanceTimersByTimeAsync(elapsedMs);
    }
    const getTiles = () => publishTiles.mock.lastCall?.[0] ?? [];
    const listZooms = () => [...new Set(getTiles().map(({ id }) => id.z))];
    await requestTiles({});
    return { cache, renderTile, publishTiles, requestTiles, getTiles, listZooms };
  }
  const zoomedViewport = { ...OPEN_SEA_VIEWPORT, zoom: 11 };

  it('renders no tile twice during a pan', async () => {
    const { renderTile, requestTiles } = await createFilledCache();
    await requestTiles({ viewport: panViewport(OPEN_SEA_VIEWPORT, { x: 300, y: 0 }) });
    const tileKeys = renderTile.mock.calls.map((call) => JSON.stringify(call));
    expect(tileKeys).toEqual([...new Set(tileKeys)]);
  });

  it('keeps the previous zoom below an incomplete one', async () => {
    const { requestTiles, listZooms } = await createFilledCache();
    await requestTiles({ viewport: zoomedViewport }, 103);
    expect(listZooms()).toEqual([10, 11]);
  });

  it('keeps the previous zoom until an animation ends', async () => {
    const { requestTiles, listZooms } = await createFilledCache();
    await requestTiles({ viewport: zoomedViewport, isAnimating: true });
    expect(listZooms()).toEqual([10, 11]);
  });

  it('evicts the previous zoom once the new one is complete', async () => {
    const { requestTiles, listZooms } = await createFilledCache();
    await requestTiles({ viewport: zoomedViewport });
    expect(listZooms()).toEqual([11]);
  });

  it('bounds the tile count during interrupted zooms', async () => {
    const { requestTiles, getTiles } = await createFilledCache();
    for (let zoom = 10.1; zoom < 14; zoom += 0.1) await requestTiles({ viewport: { ...OPEN_SEA_VIEWPORT, zoom } }, 105);
    // The retained area of 1024 x 864 points touches at most 5 x 5 tiles, and as many older ones are kept.
    expect(getTiles().length).toBeLessThanOrEqual(50);
  });

  it('leaves no gap while a new renderer replaces the tiles', async () => {
    const { requestTiles, getTiles } = await createFilledCache();
    const tileCount = getTiles().length;
    await requestTiles({ renderTile: createRenderer() }, 3);
    expect(getTiles()).toHaveLength(tileCount);
  });

  it('hands every rendered image back for disposal', async () => {
    const { cache, renderTile, publishTiles, requestTiles } = await createFilledCache();
    const nextRenderTile = createRenderer();
    await requestTiles({ renderTile: nextRenderTile });
    cache.dispose();
    const evictedTiles = publishTiles.mock.calls.flatMap(([, evicted]) => evicted);
    expect(evictedTiles).toHaveLength(renderTile.mock.calls.length + nextRenderTile.mock.calls.length);
  });
});

describe('renderChartTile', () => {
  const theme = CHART_THEMES.light;
  const [RED, BLUE] = ['#FF0000', '#0000FF'];
  const openSeaTileId = { z: 10, x: 399, y: 423 };
  /** Red, with a blue south-east quarter. */
  const bytes = renderImage({ width: 256, height: 256 }, 1, (canvas) => {
    canvas.drawColor(Skia.Color(RED));
    withPaint({ color: BLUE }, (paint) => canvas.drawRect({ x: 128, y: 128, width: 128, height: 128 }, paint));
  }).encodeToBytes();

  async function readNorthWestColor(loadRasterTile: RasterTileLoader, tileId = openSeaTileId) {
    const image = await renderChartTile(tileId, { theme, pixelRatio: 1, isOnline: true, loadRasterTile });
    return getPixelColor(readBitmap(image), { x: 20, y: 20 });
  }

  it('joins the quarters of a dense tile without a seam', async () => {
    const marlsOfAbacoTileId = { z: 11, x: 584, y: 867 };
    const viewport = getTileViewport(marlsOfAbacoTileId);
    const style = { theme, pixelRatio: 2 };
    const tile = await renderChartTile(marlsOfAbacoTileId, { ...style, isOnline: true, loadRasterTile: null });
    const expected = renderImage(viewport, 2, (canvas) => drawBaseChart(canvas, { viewport, ...style })).readPixels()!;
    const mismatches = tile.readPixels()!.filter((value, index) => Math.abs(value - expected[index]) > 48);
    expect(mismatches.length / expected.length).toBeLessThan(0.001);
  });

  it('draws a stored tile over the chart', async () => {
    expect(await readNorthWestColor(async (tileId) => ({ tileId, bytes }))).toBe(RED);
  });

  it('dims a stored tile in the dark theme', async () => {
    const loadRasterTile: RasterTileLoader = async (tileId) => ({ tileId, bytes });
    const source = { theme: CHART_THEMES.dark, pixelRatio: 1, isOnline: true, loadRasterTile };
    const [redChannel] = readBitmap(await renderChartTile(openSeaTileId, source)).rgba;
    expect(redChannel).toBeLessThan(128);
  });

  it("draws the matching quarter of a missing tile's parent", async () => {
    expect(await readNorthWestColor(async () => ({ tileId: { z: 9, x: 199, y: 211 }, bytes }))).toBe(BLUE);
  });

  it('requests the same stored tile after a pan around the world', async () => {
    const loadRasterTile = jest.fn(async () => null);
    await readNorthWestColor(loadRasterTile, { ...openSeaTileId, x: openSeaTileId.x - 1024 });
    expect(loadRasterTile.mock.calls).toEqual([[openSeaTileId]]);
  });

  it('shows the engraved chart when a stored tile cannot be read', async () => {
    expect(await readNorthWestColor(() => Promise.reject(new Error('ENOENT')))).toBe(theme.sea);
  });

  it('shows the engraved chart when a stored tile is not an image', async () => {
    expect(await readNorthWestColor(async (tileId) => ({ tileId, bytes: new Uint8Array(64) }))).toBe(theme.sea);
  });
});
