import { STORE_KEY } from '../../dev/browserStorage';
import { createVoyageDays, loadItineraries } from '../../src/catalog/itineraries';
import { createVoyage } from '../../src/domain/voyage';
import { buildGpx, buildRouteElement, buildWavyPath } from '../../test/support/gpxBuilders';
import { createSeededStore } from '../../test/support/seedStore';
import { buildVoyage } from '../../test/support/voyageBuilders';
import { pickTextFile } from '../support/filePicker';
import { exportPassagePlanHtml } from '../support/passagePlan';
import { getButton } from '../support/planner';
import { openPreview } from '../support/preview';
import { captureScreenshot, test } from './capture';

const MS_PER_DAY = 86_400_000;
const A4_VIEWPORT = { width: 794, height: 1118 };

const voyages = loadItineraries().map((itinerary, index) => ({
  ...createVoyage({ name: itinerary.destination, days: createVoyageDays(itinerary), startDate: '2027-05-15' }),
  updatedAt: new Date(Date.now() - index ** 3 * MS_PER_DAY).toISOString(),
}));

const SPLIT = { lat: 43.5, lon: 16.435 };
const MILNA = { lat: 43.325, lon: 16.403 };
const PALMIZANA = { lat: 43.18, lon: 16.34 };
const VIS = { lat: 43.075, lon: 16.2 };
const DALMATIA_GPX = buildGpx(
  buildRouteElement('Split to Milna', buildWavyPath(SPLIT, MILNA, 48)),
  buildRouteElement('Milna to Palmižana', buildWavyPath(MILNA, PALMIZANA, 64)),
  buildRouteElement('Palmižana to Vis', buildWavyPath(PALMIZANA, VIS, 71)),
  buildRouteElement('Vis to Milna', buildWavyPath(VIS, MILNA, 26)),
);

test('voyage list', async ({ page }) => {
  await openPreview(page, { path: '/voyages', voyages });
  await captureScreenshot(page, 'voyages');
  await getButton(page, 'More actions for British Virgin Islands').click();
  await captureScreenshot(page, 'voyages-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await captureScreenshot(page, 'voyages-rename');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'More actions for British Virgin Islands').click();
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();
  await getButton(page, 'More actions for British Virgin Islands copy').click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreenshot(page, 'voyages-delete');
});

for (const { suffix, fontScale } of [
  { suffix: '', fontScale: 1 },
  { suffix: '-large-text', fontScale: 1.9 },
]) {
  const path = `/voyages?fontScale=${fontScale}`;

  test(`a long name and an invalid voyage at font scale ${fontScale}`, async ({ page }) => {
    const emptyVoyage = buildVoyage([[]], { name: 'Two weeks from Göcek to Marmaris with the whole family' });
    const { tinybaseStore } = createSeededStore({ voyages: [emptyVoyage, ...voyages.slice(1, 4)] });
    const json = tinybaseStore.setRow('voyages', 'invalid', { json: '{' }).getJson();
    await page.addInitScript((item) => localStorage.setItem(item.key, item.json), { key: STORE_KEY, json });
    await openPreview(page, { path });
    await captureScreenshot(page, `voyages-invalid${suffix}`);
  });

  test(`empty list and GPX import at font scale ${fontScale}`, async ({ page }) => {
    await openPreview(page, { path });
    await captureScreenshot(page, `voyages-empty${suffix}`);
    await pickTextFile(page, 'Import GPX', { name: 'typo.gpx', text: DALMATIA_GPX.replace('"43.5"', '"143.5"') });
    await captureScreenshot(page, `import-failure${suffix}`);
    await pickTextFile(page, 'Choose another file', { name: 'dalmatia-2026.gpx', text: DALMATIA_GPX });
    await page.getByRole('checkbox', { name: /^Vis to Milna/ }).click();
    await captureScreenshot(page, `import-preview${suffix}`);
  });
}

test('passage plan', async ({ page, context }) => {
  await openPreview(page, { voyages });
  const html = await exportPassagePlanHtml(page);
  const printPage = await context.newPage();
  await printPage.setViewportSize(A4_VIEWPORT);
  await printPage.setContent(html);
  await captureScreenshot(printPage, 'passage-plan-overview');
  await printPage.locator('.page').nth(3).scrollIntoViewIfNeeded();
  await captureScreenshot(printPage, 'passage-plan-day');
});
