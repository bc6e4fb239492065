import type { Page } from '@playwright/test';
import { PREVIEW_TILE_COLORS } from '../dev/drawPreviewTile';
import { buildVoyage } from '../test/support/voyageBuilders';
import { getButton } from './support/planner';
import { openPreview, setConnectivity } from './support/preview';
import { expect, test } from './support/test';

const REGIONS_PATH = '/settings/regions';
const SEYCHELLES_VOYAGE = buildVoyage([
  [
    { lat: -4.6, lon: 55.52 },
    { lat: -4.38, lon: 55.74 },
  ],
]);

const getRow = (page: Page) => page.getByLabel(/^Seychelles, (Built in|Detailed map)/);
const readPercentDone = async (page: Page) => Number((await getRow(page).innerText()).match(/(\d+)%/)?.[1]);
const waitForReadyPack = (page: Page) => expect(getRow(page)).toContainText('Detailed map ready', { timeout: 150_000 });

async function downloadPartOfPack(page: Page): Promise<void> {
  await openPreview(page, { path: `${REGIONS_PATH}?tileLatencyMs=30` });
  await getButton(page, 'Download Seychelles').click();
  await expect.poll(() => readPercentDone(page), { intervals: [100], timeout: 90_000 }).toBeGreaterThanOrEqual(40);
}

/** Returns the fraction of the window that has the sea colour of the stand-in host's tiles. */
async function measureTileCoverage(page: Page): Promise<number> {
  const imageUrl = `data:image/png;base64,${(await page.screenshot()).toString('base64')}`;
  return page.evaluate(
    async ({ imageUrl, seaRgb }) => {
      const bitmap = await createImageBitmap(await (await fetch(imageUrl)).blob());
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
        '2d',
      ) as OffscreenCanvasRenderingContext2D;
      context.drawImage(bitmap, 0, 0);
      const pixels = new DataView(context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer);
      const colors = Array.from({ length: pixels.byteLength / 4 }, (_, index) => pixels.getUint32(index * 4) >>> 8);
      return colors.filter((rgb) => rgb === seaRgb).length / colors.length;
    },
    { imageUrl, seaRgb: parseInt(PREVIEW_TILE_COLORS.sea.slice(1), 16) },
  );
}

test('Retry continues a download from where the connection was lost', async ({ page }) => {
  await downloadPartOfPack(page);
  await setConnectivity(page, false);
  await expect(getRow(page)).toContainText('Went offline');
  const interruptedPercent = await readPercentDone(page);

  await setConnectivity(page, true);
  await getButton(page, 'Retry Seychelles').click();

  expect(await readPercentDone(page)).toBeGreaterThanOrEqual(interruptedPercent);
  await waitForReadyPack(page);
});

test('a download resumes after a reload', async ({ page }) => {
  await downloadPartOfPack(page);
  // At this latency the progress can come only from the stored tiles.
  await page.goto(`${REGIONS_PATH}?tileLatencyMs=9000`);
  await expect(getRow(page)).toContainText(/downloading [4-9]\d%/, { timeout: 90_000 });
});

test('the offline chart shows the stored tiles after a reload and a pan', async ({ page }) => {
  await openPreview(page, { path: REGIONS_PATH, voyages: [SEYCHELLES_VOYAGE] });
  await getButton(page, 'Download Seychelles').click();
  await waitForReadyPack(page);

  await openPreview(page);
  await setConnectivity(page, false);
  await page.mouse.move(100, 220);
  await page.mouse.down();
  await page.mouse.move(140, 260, { steps: 10 });
  await page.mouse.up();

  await expect.poll(() => measureTileCoverage(page), { timeout: 60_000 }).toBeGreaterThan(0.25);
  await expect(page.getByText('Preview tiles')).toBeVisible();
});

test('a full disk fails a download with "Not enough space"', async ({ page }) => {
  await openPreview(page, { path: `${REGIONS_PATH}?disk=full` });
  await getButton(page, 'Download Seychelles').click();
  await expect(getRow(page)).toContainText('Not enough space');
});
