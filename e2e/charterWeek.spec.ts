import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { chooseMenuItem, getButton, moveSheet } from './support/planner';
import { setConnectivity, waitForAutosave } from './support/preview';
import { expect, test } from './support/test';

const OVERNIGHT_STOPS = ['Milna', 'Stari Grad', 'Hvar', 'Vis', 'Komiža', 'Maslinica', 'Split'];

async function chooseSearchResult(page: Page, verb: 'Add' | 'Insert', name: string): Promise<void> {
  await page.getByLabel('Place or position').fill(name);
  await getButton(page, new RegExp(`^${verb} ${name}`))
    .first()
    .click();
}

async function readDownload(page: Page, startDownload: () => Promise<void>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFileSync(await download.path());
}

test('a new user plans, revises and shares a week from Split', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'I understand').click();

  await test.step('plan the week by search alone', async () => {
    await getButton(page, 'Search places').click();
    await chooseSearchResult(page, 'Add', 'Split');
    for (const [dayIndex, name] of OVERNIGHT_STOPS.entries()) {
      if (dayIndex > 0) await getButton(page, 'Next day').click();
      await chooseSearchResult(page, 'Add', name);
    }
    await getButton(page, 'Close search').click();
    await moveSheet(page, 'Full height');
    await getButton(page, 'Add a start date').click();
    await page.getByLabel('Start date', { exact: true }).fill('2027-10-02');
    await getButton(page, 'Done').click();
    await chooseMenuItem(page, 'Voyage menu', 'Route all legs around land');
    await expect(page.getByText('Ends at base')).toBeAttached();
    await expect(page.getByText('Leg crosses land')).toHaveCount(0);
  });

  await test.step('add a lunch stop', async () => {
    await getButton(page, /^Day 6,/).click();
    await getButton(page, /^Waypoint 7, Maslinica/).click();
    await getButton(page, 'Insert before').click();
    await chooseSearchResult(page, 'Insert', 'Palmižana');
    await getButton(page, /^Waypoint 7, Palmižana/).click();
    await page.getByRole('radio', { name: '3 hours' }).click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('3 h ashore')).toBeVisible();
  });

  await test.step('insert a lay day, which makes it Saturday to Saturday', async () => {
    await getButton(page, /^Day 4,/).click();
    await chooseMenuItem(page, 'Day menu', 'Insert day after');
    await expect(page.getByText(/^Lay day at Vis/)).toBeVisible();
    await expect(page.getByText('2–9 Oct · 8 days')).toBeVisible();
  });

  await test.step('reverse the week', async () => {
    await chooseMenuItem(page, 'Voyage menu', 'Reverse voyage');
    await expect(getButton(page, /^Day 1, Maslinica/)).toBeAttached();
  });

  await test.step('fix the arrival after sunset', async () => {
    await getButton(page, /^Day 2, Komiža.*After sunset$/).click();
    await getButton(page, /minutes? after sunset$/).click();
    await page.getByLabel('Departure time').fill('07:30');
    await getButton(page, 'Done').click();
    await expect(page.getByText(/after sunset/i)).toHaveCount(0);
  });

  await setConnectivity(page, false);

  await test.step('share a day with no connection', async () => {
    await getButton(page, 'Share').click();
    await getButton(page, 'Export').waitFor();
    // A narrow window keeps each group of options behind a tab.
    for (const tab of await page.getByRole('button', { name: 'Show' }).all()) await tab.click();
    await page.getByRole('radio', { name: 'One day' }).click();
    const png = await readDownload(page, () => getButton(page, 'Export').click());
    expect(png.subarray(1, 4).toString()).toBe('PNG');
    await getButton(page, 'Close').click();
  });

  await test.step('export GPX', async () => {
    await chooseMenuItem(page, 'Voyage menu', 'Export GPX');
    const gpx = await readDownload(page, () => getButton(page, 'Export anyway').click());
    expect(gpx.toString().match(/<rte>/g)).toHaveLength(7);
  });

  await test.step('relaunch', async () => {
    await waitForAutosave(page);
    await page.reload();
    await expect(page.getByTestId('day-card')).toContainText(
      /Komiža.*Depart 07:30.*Palmižana.*around land.*3 h ashore/,
    );
  });
});
