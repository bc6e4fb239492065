import { screen } from 'expo-router/testing-library';
import { setAllDepartures } from '../src/domain/voyage';
import { IPHONE_WINDOW, pressButton } from './support/launchApp';
import {
  buildSeaPosition,
  getWaypointRow,
  launchPlanner,
  performAccessibilityAction,
  readSavedVoyage,
  releaseSlider,
  typeText,
} from './support/planner';
import { buildVoyage } from './support/voyageBuilders';

const lunchStop = { ...buildSeaPosition(6), name: 'Lunch stop', stopDurationMinutes: 120 };
const voyage = buildVoyage([[buildSeaPosition(0), lunchStop, buildSeaPosition(12)]], { startDate: '2027-03-20' });

async function choosePosition(position, verb) {
  typeText('Place or position', position);
  await pressButton(new RegExp(`^${verb} \\d`));
}

it('builds and edits a voyage without the chart or a gesture', async () => {
  const { services } = await launchPlanner();
  await pressButton('Add waypoint');
  for (const position of ['30, -40', '31, -40', '32, -40']) await choosePosition(position, 'Add');
  await pressButton('Close search');
  await performAccessibilityAction(getWaypointRow(2), 'insert');
  await choosePosition('30.5, -40', 'Insert');
  await performAccessibilityAction(getWaypointRow(4), 'move');
  await choosePosition('33, -40', 'Move to');
  await performAccessibilityAction(getWaypointRow(1), 'delete');
  await performAccessibilityAction(getWaypointRow(2), 'edit');
  await pressButton('End day here');
  await performAccessibilityAction(screen.getByRole('adjustable', { name: 'Speed' }), 'increment');

  expect(await readSavedVoyage(services)).toMatchObject({
    speedKnots: 6.5,
    days: [{ waypoints: [{ lat: 30.5 }, { lat: 31 }] }, { waypoints: [{ lat: 33 }] }],
  });
});

it('reads a row in words', async () => {
  await launchPlanner({ voyages: [voyage] });
  expect(getWaypointRow(2)).toHaveAccessibleName(
    'Waypoint 2, Lunch stop, 6.0 nautical miles, bearing 0 degrees, arrive 10:30, 2 hours ashore',
  );
});

it('reads the speed in words', async () => {
  await launchPlanner({ voyages: [voyage] });
  expect(screen.getByRole('adjustable', { name: 'Speed' })).toHaveAccessibilityValue({ text: '6.0 knots' });
});

it('announces a toast', async () => {
  const { services } = await launchPlanner({ voyages: [voyage] });
  await performAccessibilityAction(getWaypointRow(2), 'delete');
  expect(services.screenReader.announceText).toHaveBeenLastCalledWith('Deleted Lunch stop');
});

it('announces a new warning', async () => {
  const { services } = await launchPlanner({ voyages: [setAllDepartures(voyage, 12 * 60)] });
  releaseSlider(2);
  expect(services.screenReader.announceText).toHaveBeenLastCalledWith('Day 1: After sunset');
});

describe('a sheet', () => {
  const getFocusedProps = (services) => services.screenReader.focusView.mock.lastCall[0].props;

  it('takes the focus', async () => {
    const { services } = await launchPlanner({ voyages: [voyage] });
    await pressButton('Add a note');
    expect(getFocusedProps(services).accessibilityViewIsModal).toBe(true);
  });

  it('returns the focus to the control that opened it', async () => {
    const { services } = await launchPlanner({ voyages: [voyage] });
    await pressButton('Add a note');
    await pressButton('Cancel');
    expect(getFocusedProps(services).accessibilityLabel).toBe('Add a note');
  });
});

it("keeps the iPhone's rows mounted under the waypoint sheet, so that the focus can return to one", async () => {
  await launchPlanner({ voyages: [voyage], window: IPHONE_WINDOW });
  const row = getWaypointRow(2);
  await performAccessibilityAction(row, 'edit');
  await pressButton('Cancel');
  expect(row).toBeOnTheScreen();
});

it("raises the iPhone's panel with the adjust gesture", async () => {
  await launchPlanner({ voyages: [voyage], window: IPHONE_WINDOW });
  await performAccessibilityAction(screen.getByRole('adjustable', { name: 'Voyage panel' }), 'increment');
  expect(screen.getByRole('adjustable', { name: 'Voyage panel' })).toHaveAccessibilityValue({ text: 'Full height' });
});

it('steps the speed with buttons at very large text sizes', async () => {
  const { services } = await launchPlanner({ voyages: [voyage], window: { ...IPHONE_WINDOW, fontScale: 1.9 } });
  await pressButton('Faster');
  expect((await readSavedVoyage(services)).speedKnots).toBe(6.5);
});
