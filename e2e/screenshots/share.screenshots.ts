import type { Page } from '@playwright/test';
import { routeAllLegs } from '../../test/support/routeAllLegs';
import { buildVirginIslandsWeek } from '../../test/support/voyageBuilders';
import { openPreview } from '../support/preview';
import { captureScreenshot, test } from './capture';

const weekWithDetours = routeAllLegs(buildVirginIslandsWeek());

/** A portrait window shows one control at a time, behind tabs. */
async function revealControl(page: Page, title: string): Promise<void> {
  const tab = page.getByRole('button', { name: title });
  if (await tab.isVisible()) await tab.click();
}

async function chooseOption(page: Page, controlTitle: string, optionName: string): Promise<void> {
  await revealControl(page, controlTitle);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

async function capturePreview(page: Page, previewName: string, screenshotName: string): Promise<void> {
  await page.getByRole('img', { name: previewName }).waitFor();
  await captureScreenshot(page, screenshotName);
}

test('share card', async ({ page }) => {
  await openPreview(page, { path: '/share', voyages: [weekWithDetours], selectedDayNumber: 6 });
  await capturePreview(page, 'Admiralty post preview', 'share');

  await revealControl(page, 'Caption');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Every day ended exactly like this. '.repeat(4));
  await captureScreenshot(page, 'share-caption-too-long');

  await page.getByRole('textbox', { name: 'Caption' }).fill('Every day ended exactly like this.');
  await chooseOption(page, 'Theme', 'Sundowner');
  await revealControl(page, 'Illustration');
  await capturePreview(page, 'Sundowner post preview', 'share-illustration');

  await chooseOption(page, 'Theme', 'Night Watch');
  await chooseOption(page, 'Size', 'Story 9:16');
  await chooseOption(page, 'Show', 'One day');
  await capturePreview(page, 'Night Watch story preview, To Jost Van Dyke', 'share-day-story');
});

test('share card with legs that cross land', async ({ page }) => {
  await openPreview(page, { path: '/share', voyages: [buildVirginIslandsWeek()] });
  await capturePreview(page, 'Admiralty post preview', 'share-land-warning');
});

test('share card with large text', async ({ page }) => {
  await openPreview(page, { path: '/share?fontScale=1.9', voyages: [weekWithDetours] });
  await revealControl(page, 'Illustration');
  await capturePreview(page, 'Admiralty post preview', 'share-large-text');
});

test('share card in a short landscape window', async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await openPreview(page, { path: '/share', voyages: [weekWithDetours] });
  await capturePreview(page, 'Admiralty post preview', 'share-short-window');
});

test('share card of a voyage without legs', async ({ page }) => {
  await openPreview(page, { path: '/share' });
  await captureScreenshot(page, 'share-empty');
});
