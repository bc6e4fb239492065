import type { Page } from '@playwright/test';
import { buildLoopVoyage, buildVirginIslandsWeek } from '../test/support/voyageBuilders';
import { getButton, moveSheet, swipeRowLeft } from './support/planner';
import { openPreview, waitForAutosave } from './support/preview';
import { expect, test } from './support/test';

// Points on the uncovered chart at both sizes, each clear of the earlier pins and legs.
const BASE_TAP = { x: 50, y: 200 };
const OVERNIGHT_TAPS = [
  [150, 200],
  [250, 200],
  [340, 200],
  [340, 310],
  [250, 310],
  [150, 310],
  [50, 310],
] as const;

async function tapChart(page: Page, x: number, y: number, expectedPinNumber: number): Promise<void> {
  await page.mouse.click(x, y);
  await expect(page.getByTestId(`pin-${expectedPinNumber}`)).toBeVisible();
}

test('a week is tapped out on the chart and found again after a reload', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  await page.getByText('Tap the chart to place your first waypoint').waitFor();
  await tapChart(page, BASE_TAP.x, BASE_TAP.y, 1);
  for (const [dayIndex, [x, y]] of OVERNIGHT_TAPS.entries()) {
    if (dayIndex > 0) await getButton(page, 'Add day').click();
    await tapChart(page, x, y, dayIndex + 2);
  }
  await waitForAutosave(page);
  await page.reload();
  await moveSheet(page, 'Full height');

  await expect(getButton(page, /^Day \d, 1 leg, [\d.]+ nautical miles/)).toHaveCount(7);
});

test('dragging the slider to its end re-times the day at 15 knots', async ({ page }) => {
  await openPreview(page, { voyages: [buildVirginIslandsWeek()], selectedDayNumber: 3 });
  await page.getByTestId('speed-slider').hover();
  await page.mouse.down();
  await page.mouse.move(2000, 780, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('day-card')).toContainText('12.5 nm0 h 50 m');
});

test('a day that scrolls into view during a slider gesture shows its new time', async ({ page }) => {
  const voyage = buildLoopVoyage({ waypointCount: 100, dayCount: 30 });
  await openPreview(page, { voyages: [voyage] });
  await moveSheet(page, 'Full height');
  await page.getByTestId('speed-slider').hover();
  await page.mouse.down();
  await page.mouse.move(2000, 780, { steps: 60 });
  await getButton(page, /^Day 30,/).scrollIntoViewIfNeeded();

  await expect(getButton(page, /^Day 30,/)).toContainText('5.6 nm0 h 22 m'); // 5.55 nm at 15 knots.
});

test('swiping a row uncovers the button that deletes its waypoint', async ({ page }) => {
  await openPreview(page, { voyages: [buildVirginIslandsWeek()], selectedDayNumber: 3 });
  await swipeRowLeft(page, getButton(page, /^Waypoint 6, The Baths/));
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Deleted The Baths')).toBeVisible();
});

test('dragging the sheet up in a narrow window lists every day', async ({ page }) => {
  await page.setViewportSize({ width: 393, height: 852 });
  await openPreview(page, { voyages: [buildVirginIslandsWeek()] });
  await page.getByRole('slider', { name: 'Voyage panel' }).hover();
  await page.mouse.down();
  await page.mouse.move(196, 70, { steps: 15 });
  await page.mouse.up();

  await expect(getButton(page, /^Day \d,/)).toHaveCount(7);
});
