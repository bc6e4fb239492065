import type { Page } from '@playwright/test';
import type { PackSeed } from '../../test/support/seedPacks';
import { buildVirginIslandsWeek } from '../../test/support/voyageBuilders';
import { seedPreviewPacks } from '../support/packs';
import { openPreview } from '../support/preview';
import { captureScreenshot, test } from './capture';

// The latency keeps the running download at its seeded progress.
const SLOW_HOST_PARAMETER = 'tileLatencyMs=9000';
const PACKS_IN_EVERY_STATE: PackSeed[] = [
  { regionId: 'virgin-islands', state: 'ready', percentDone: 100 },
  { regionId: 'whitsundays', state: 'ready', percentDone: 100 },
  { regionId: 'grenadines', state: 'downloading', percentDone: 64 },
  { regionId: 'ionian', state: 'downloading', percentDone: 0 },
  { regionId: 'abacos', state: 'paused', percentDone: 40 },
  { regionId: 'exumas', state: 'failed', percentDone: 40, error: 'requestFailed' },
  { regionId: 'dalmatia', state: 'failed', percentDone: 0, error: 'storageFull' },
  { regionId: 'gocek', state: 'failed', percentDone: 40, error: 'offline' },
  { regionId: 'phuket', state: 'failed', percentDone: 0, error: 'notImage' },
];

async function captureRegionList(page: Page, name: string): Promise<void> {
  await page.getByLabel(/^Seychelles, Built in, detailed map about/).waitFor();
  await captureScreenshot(page, name);
}

async function captureEndOfPage(page: Page, lastText: RegExp, name: string): Promise<void> {
  await page.getByText(lastText).evaluate((element) => element.scrollIntoView());
  await captureScreenshot(page, name);
}

test('Settings and its pages', async ({ page }) => {
  await seedPreviewPacks(page, PACKS_IN_EVERY_STATE);
  await openPreview(page, { path: `/settings?${SLOW_HOST_PARAMETER}` });
  await captureScreenshot(page, 'settings');
  for (const [name, label] of Object.entries({
    accessibility: 'Accessibility',
    privacy: 'Privacy',
    credits: 'Chart data',
  })) {
    await page.getByRole('button', { name: label }).click();
    await captureScreenshot(page, `settings-${name}`);
    await page.getByRole('button', { name: 'Back to Settings' }).click();
  }
});

test('region packs in every state', async ({ page }) => {
  await seedPreviewPacks(page, PACKS_IN_EVERY_STATE);
  await openPreview(page, { path: `/settings/regions?${SLOW_HOST_PARAMETER}` });
  await captureRegionList(page, 'settings-regions');
  await page.getByRole('button', { name: /^Exumas/ }).click();
  await captureScreenshot(page, 'settings-regions-menu');
  await page.getByRole('menuitem', { name: 'Delete download' }).click();
  await captureScreenshot(page, 'settings-regions-delete');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await captureEndOfPage(page, /^Retry continues/, 'settings-regions-end');
});

test('a build with no tile host', async ({ page }) => {
  await openPreview(page, { path: '/settings?tileHost=none' });
  await captureScreenshot(page, 'settings-no-host');
  await openPreview(page, { path: '/settings/regions?tileHost=none' });
  await captureEndOfPage(page, /^Detailed maps aren't available/, 'settings-regions-no-host');
});

test('old packs in a build with no tile host', async ({ page }) => {
  await seedPreviewPacks(page, [{ regionId: 'virgin-islands', state: 'ready', percentDone: 100 }]);
  await openPreview(page, { path: '/settings/regions?tileHost=none' });
  await captureEndOfPage(page, /^Detailed maps from an earlier version/, 'settings-regions-old-packs');
});

test('a first download, and its tiles on the chart', async ({ page }) => {
  await openPreview(page, { path: '/settings/regions', voyages: [buildVirginIslandsWeek()], selectedDayNumber: 3 });
  await captureRegionList(page, 'settings-regions-empty');
  await page.getByRole('button', { name: 'Download Virgin Islands' }).click();
  await page.getByText('1 detailed map ready').waitFor({ timeout: 150_000 });
  await openPreview(page);
  await page.getByText('Preview tiles').waitFor();
  await captureScreenshot(page, 'planner-downloaded-map');
});

test('large text', async ({ page }) => {
  await seedPreviewPacks(page, PACKS_IN_EVERY_STATE);
  await openPreview(page, { path: `/settings?fontScale=1.9&${SLOW_HOST_PARAMETER}` });
  await captureScreenshot(page, 'settings-large-text');
  await captureEndOfPage(page, /^Chart data/, 'settings-large-text-end');
  await page.getByRole('button', { name: 'Offline regions' }).click();
  await captureRegionList(page, 'settings-regions-large-text');
  await captureEndOfPage(page, /^Retry continues/, 'settings-regions-large-text-end');
});
