import { deleteWaypoint, listWaypoints, setDeparture } from '../../src/domain/voyage';
import { routeAllLegs } from '../../test/support/routeAllLegs';
import { buildLoopVoyage, buildVirginIslandsWeek, buildVoyage } from '../../test/support/voyageBuilders';
import { chooseMenuItem, getButton, moveSheet, swipeRowLeft } from '../support/planner';
import { openPreview, setConnectivity } from '../support/preview';
import { captureScreenshot, test } from './capture';

const buildRoutedWeek = () => routeAllLegs(buildVirginIslandsWeek());

test('first launch', async ({ page }) => {
  await openPreview(page, { settings: { hasAcceptedDisclaimer: false } });
  await captureScreenshot(page, 'first-launch');
  await getButton(page, 'I understand').click();
  await captureScreenshot(page, 'planner-empty');
});

test('a planned week', async ({ page }) => {
  await openPreview(page, { voyages: [buildRoutedWeek()], selectedDayNumber: 3 });
  await moveSheet(page, 'Collapsed');
  await getButton(page, 'Fit voyage').click();
  await captureScreenshot(page, 'planner-voyage');
  await getButton(page, 'Chart layers').click();
  await captureScreenshot(page, 'planner-layers');
  await page.getByRole('radio', { name: /^Chart/ }).click();
  await moveSheet(page, 'Half height');
  await getButton(page, /^Day 3/).click();
  await captureScreenshot(page, 'planner-day');
  await moveSheet(page, 'Full height');
  await swipeRowLeft(page, getButton(page, /^Waypoint 7/));
  await captureScreenshot(page, 'planner-swipe');
  await getButton(page, 'Delete').click();
  await captureScreenshot(page, 'planner-undo-toast');
  await getButton(page, 'Voyage menu').click();
  await captureScreenshot(page, 'planner-voyage-menu');
});

test('editing sheets', async ({ page }) => {
  await openPreview(page, { voyages: [buildRoutedWeek()], selectedDayNumber: 3 });
  await getButton(page, /^Day 3/).click();
  await getButton(page, /^Depart/).click();
  await captureScreenshot(page, 'planner-departure');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Waypoint 6/).click();
  await captureScreenshot(page, 'planner-waypoint');
  await page.getByLabel('Waypoint name').fill('');
  await getButton(page, 'Save').click();
  await captureScreenshot(page, 'planner-waypoint-error');
  await getButton(page, 'Suggest name').click();
  await getButton(page, 'Move').click();
  await captureScreenshot(page, 'planner-move');
  await getButton(page, 'Cancel').click();
  await moveSheet(page, 'Full height');
  await getButton(page, /^Edit note/).click();
  await captureScreenshot(page, 'planner-note');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Change start date/).click();
  await captureScreenshot(page, 'planner-start-date');
});

test('search', async ({ page }) => {
  await openPreview(page, { voyages: [buildRoutedWeek()], selectedDayNumber: 3 });
  await getButton(page, 'Search places').click();
  const queriesByName = {
    empty: '',
    results: 'Gre',
    'no-match': 'Atlantis',
    position: '18 25.8 N 64 39.6 W',
    'bad-position': '98.4, -64',
  };
  for (const [name, query] of Object.entries(queriesByName)) {
    await page.getByLabel('Place or position').fill(query);
    await captureScreenshot(page, `search-${name}`);
  }
});

test('warnings and a lay day', async ({ page }) => {
  const week = buildVirginIslandsWeek();
  const lateWeek = setDeparture(deleteWaypoint(week, listWaypoints(week).at(-1)!.id), week.days[2]!.id, 14 * 60);
  await openPreview(page, { voyages: [lateWeek], selectedDayNumber: 3 });
  await getButton(page, /^Day 3/).click();
  await captureScreenshot(page, 'planner-warnings');
  await getButton(page, 'Route around land').last().click();
  await captureScreenshot(page, 'planner-detour-toast');
  await moveSheet(page, 'Full height');
  await chooseMenuItem(page, 'Day menu', 'Insert day after');
  await getButton(page, 'Add day').click();
  await captureScreenshot(page, 'planner-lay-day');
});

test('the waypoint limit and a failed save', async ({ page }) => {
  await openPreview(page, {
    voyages: [buildLoopVoyage({ waypointCount: 100, dayCount: 14 })],
    settings: { unit: 'statute' },
  });
  await moveSheet(page, 'Collapsed');
  await getButton(page, 'Fit voyage').click();
  await captureScreenshot(page, 'planner-100-waypoints');
  await page.mouse.click(170, 170);
  await page.getByText('Waypoint limit reached (100)').waitFor();
  await page.screenshot({ path: `screenshots/${test.info().project.name}/planner-limit.png` });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await getButton(page, 'Add day').click();
  await page.getByText("Couldn't save").waitFor();
  await captureScreenshot(page, 'planner-save-failure');
});

test('offline outside the regions', async ({ page }) => {
  const stops = [
    { lat: 50.1, lon: -5.05 },
    { lat: 50.02, lon: -4.88 },
    { lat: 50.16, lon: -4.65 },
  ];
  await openPreview(page, { voyages: [buildVoyage([stops], { name: 'Cornish Weekend' })] });
  await moveSheet(page, 'Collapsed');
  await getButton(page, 'Fit voyage').click();
  await setConnectivity(page, false);
  await page.getByText('Chart unavailable offline here').waitFor();
  await captureScreenshot(page, 'planner-offline');
  const [first, second] = await Promise.all(
    [1, 2].map((pinNumber) => page.getByTestId(`pin-${pinNumber}`).boundingBox()),
  );
  await page.mouse.click((first!.x + second!.x + first!.width) / 2, (first!.y + second!.y + first!.height) / 2);
  await getButton(page, 'Insert waypoint').waitFor();
  await captureScreenshot(page, 'planner-leg-callout');
});

for (const fontScale of [1.35, 1.9, 3.1]) {
  test(`text at ${fontScale} times its size`, async ({ page }) => {
    await openPreview(page, {
      voyages: [buildVirginIslandsWeek()],
      selectedDayNumber: 3,
      path: `/?fontScale=${fontScale}`,
    });
    await moveSheet(page, 'Collapsed');
    await captureScreenshot(page, `planner-text-${fontScale}-collapsed`);
    await moveSheet(page, 'Full height');
    await captureScreenshot(page, `planner-text-${fontScale}`);
    await getButton(page, /^Waypoint 7/).click();
    await captureScreenshot(page, `planner-text-${fontScale}-waypoint`);
  });
}
