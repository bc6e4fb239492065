import { openPreview } from '../support/preview';
import { captureScreenshot, test } from './capture';

test('itinerary list and detail', async ({ page }) => {
  await openPreview(page, { path: '/itineraries' });
  await captureScreenshot(page, 'itineraries');
  await page.getByRole('button', { name: /^British Virgin Islands/ }).click();
  await captureScreenshot(page, 'itinerary-detail');
  await page.getByLabel(/^Day 3, North Sound/).click();
  await page.getByText(/^The chart shows no depths/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'itinerary-detail-day');
});

test('itineraries with large text', async ({ page }) => {
  await openPreview(page, { path: '/itineraries?fontScale=1.9', settings: { unit: 'statute' } });
  await captureScreenshot(page, 'itineraries-large-text');
  await page.getByRole('button', { name: /^Whitsundays, Australia/ }).click();
  await captureScreenshot(page, 'itinerary-detail-large-text');
});

test('unknown itinerary', async ({ page }) => {
  await openPreview(page, { path: '/itineraries/atlantis' });
  await captureScreenshot(page, 'itinerary-not-found');
});
