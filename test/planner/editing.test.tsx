import { fireEvent, screen } from 'expo-router/testing-library';
import { listWaypoints } from '../../src/domain/voyage';
import { tapMap, tapPin } from '../support/appleMap';
import { createFakePlaceNamer, createTestServices } from '../support/createTestServices';
import { pressButton } from '../support/launchApp';
import {
  buildSeaPosition,
  getWaypointRow,
  launchPlanner,
  performAccessibilityAction,
  readSavedNamesByDay,
  readSavedVoyage,
  typeText,
  withinDayCard,
} from '../support/planner';
import { chooseMenuItem, listEnabledMenuLabels } from '../support/systemDialogs';
import { buildLoopVoyage, buildVoyage } from '../support/voyageBuilders';

const BASE = { ...buildSeaPosition(0), name: 'Base' };
const STOP_A = { ...buildSeaPosition(10), name: 'A' };
const STOP_B = { ...buildSeaPosition(10, -39.8), name: 'B' };
const LOOP_NAMES = [['Base', 'A'], ['B'], ['Base']];

const launchLoop = (options) =>
  launchPlanner({ voyages: [buildVoyage([[BASE, STOP_A], [STOP_B], [BASE]], { name: 'Loop' })], ...options });

describe('deleting a waypoint', () => {
  it('works from the button behind a swiped row', async () => {
    const { services } = await launchLoop();
    fireEvent(getWaypointRow(2), 'swipeableOpenStartDrag');
    await pressButton('Delete');
    expect(await readSavedNamesByDay(services)).toEqual([['Base'], ['B'], ['Base']]);
  });

  it('is undone from its toast', async () => {
    const { services } = await launchLoop();
    await performAccessibilityAction(getWaypointRow(2), 'delete');
    expect(screen.getByText('Deleted A')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await readSavedNamesByDay(services)).toEqual(LOOP_NAMES);
  });

  it('loses its Undo toast at the next edit', async () => {
    await launchLoop();
    await performAccessibilityAction(getWaypointRow(2), 'delete');
    await pressButton('Add day');
    expect(screen.queryByText('Deleted A')).toBeNull();
  });

  it('is redone after an undo', async () => {
    const { services } = await launchLoop();
    await performAccessibilityAction(getWaypointRow(2), 'delete');
    await pressButton('Undo last edit');
    await pressButton('Redo edit');
    expect(await readSavedNamesByDay(services)).toEqual([['Base'], ['B'], ['Base']]);
  });
});

describe('the waypoint sheet', () => {
  it('opens from a pin and shows its position', async () => {
    await launchLoop();
    await tapPin(1);
    expect(screen.getByText('30° 00.000′ N 040° 00.000′ W')).toBeOnTheScreen();
  });

  it('saves a trimmed name', async () => {
    const { services } = await launchLoop();
    await tapPin(2);
    typeText('Waypoint name', '  Lunch stop ');
    await pressButton('Save');
    expect((await readSavedNamesByDay(services))[0]).toEqual(['Base', 'Lunch stop']);
  });

  it.each(['  ', 'x'.repeat(41)])('refuses the name "%s" and keeps the old one', async (name) => {
    const { services } = await launchLoop();
    await tapPin(2);
    typeText('Waypoint name', name);
    await pressButton('Save');
    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
    expect(await readSavedNamesByDay(services)).toEqual(LOOP_NAMES);
  });

  it('keeps typed text after a tap outside it', async () => {
    await launchLoop();
    await tapPin(2);
    typeText('Waypoint name', 'Lunch stop');
    fireEvent.press(screen.getByTestId('modal-backdrop'));
    expect(withinDayCard().getAllByText('Lunch stop')).toHaveLength(2);
  });

  it('does not store an untouched default name', async () => {
    const { services } = await launchPlanner({ voyages: [buildVoyage([[buildSeaPosition(0)]])] });
    await tapPin(1);
    await pressButton('Save');
    expect(await readSavedNamesByDay(services)).toEqual([[null]]);
  });

  it('suggests the name of the nearest place', async () => {
    await launchLoop({ services: { ...createTestServices(), placeNamer: createFakePlaceNamer('Cane Garden Bay') } });
    await tapPin(2);
    await pressButton('Suggest name');
    expect(screen.getByLabelText('Waypoint name')).toHaveDisplayValue('Cane Garden Bay');
  });

  it('keeps the name when no place is near', async () => {
    await launchLoop();
    await tapPin(2);
    await pressButton('Suggest name');
    expect(screen.getByText('No name found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waypoint name')).toHaveDisplayValue('A');
  });

  it("adds another day's pin to the selected day", async () => {
    const { services } = await launchLoop();
    await tapPin(3);
    await pressButton('Add as next stop');
    expect((await readSavedNamesByDay(services))[0]).toEqual(['Base', 'A', 'B']);
  });

  it('ends the day at its waypoint', async () => {
    const { services } = await launchLoop();
    await tapPin(1);
    await pressButton('End day here');
    expect(await readSavedNamesByDay(services)).toEqual([['Base'], ['A'], ['B'], ['Base']]);
  });

  it('moves its waypoint to the next tap on the chart', async () => {
    const { services } = await launchLoop();
    await pressButton(/^Waypoint 2,/);
    await pressButton('Move');
    await tapMap(buildSeaPosition(4, -40.1));
    expect((await readSavedVoyage(services)).days[0].waypoints).toMatchObject([
      BASE,
      { ...buildSeaPosition(4, -40.1), name: 'A' },
    ]);
  });
});

it.each([
  ['Insert waypoint', ['Base', null, 'A']],
  ['Add as next stop', ['Base', 'A', null]],
])('a tap on a leg offers %s', async (label, expectedNames) => {
  const { services } = await launchLoop();
  await tapMap(buildSeaPosition(5));
  await pressButton(label);
  expect((await readSavedNamesByDay(services))[0]).toEqual(expectedNames);
});

describe('the day menu', () => {
  it.each([
    ['Insert day after', [['Base', 'A'], [], ['B'], ['Base']]],
    ['Merge with next day', [['Base', 'A', 'B'], ['Base']]],
    ['Delete day', [['B'], ['Base']]],
  ])('performs %s', async (label, expectedNames) => {
    const { services } = await launchLoop();
    await pressButton('Day menu');
    await chooseMenuItem(label);
    expect(await readSavedNamesByDay(services)).toEqual(expectedNames);
  });

  it('says where the boat lies on an inserted lay day', async () => {
    await launchLoop();
    await pressButton('Day menu');
    await chooseMenuItem('Insert day after');
    expect(screen.getByTestId('day-card')).toHaveTextContent(/Lay day at ADay 2 · No legs yet/);
  });

  it('offers no merge on the last day', async () => {
    await launchLoop({ selectedDayNumber: 3 });
    await pressButton('Day menu');
    expect(listEnabledMenuLabels()).toEqual(['Insert day after', 'Delete day', 'Cancel']);
  });
});

describe('undo', () => {
  it.each(['Insert day after', 'Delete day'])('of %s selects the day that was selected before it', async (label) => {
    await launchLoop({ selectedDayNumber: 2 });
    await pressButton('Day menu');
    await chooseMenuItem(label);
    await pressButton('Undo last edit');
    expect(screen.getByRole('button', { name: /^Day 2, B/ })).toBeExpanded();
  });

  it('ends the move of a waypoint that it removes', async () => {
    await launchLoop();
    await tapMap(buildSeaPosition(20));
    await pressButton(/^Waypoint 3,/);
    await pressButton('Move');
    await pressButton('Undo last edit');
    expect(screen.queryByText('Tap the chart or drag the pin')).toBeNull();
  });
});

describe('a 61st day', () => {
  async function addDayAtLimit() {
    const app = await launchPlanner({ voyages: [buildLoopVoyage({ waypointCount: 2, dayCount: 60 })] });
    await pressButton('Add day');
    return app;
  }

  it('is refused with a message', async () => {
    await addDayAtLimit();
    expect(screen.getByText('Day limit reached (60)')).toBeOnTheScreen();
  });

  it('plays the warning haptic', async () => {
    const { services } = await addDayAtLimit();
    expect(services.playHaptic).toHaveBeenLastCalledWith('warning');
  });
});

it('saves a note for the day', async () => {
  const { services } = await launchLoop();
  await pressButton('Add a note');
  typeText('Note', 'Refuel before handover.');
  await pressButton('Save');
  expect((await readSavedVoyage(services)).days[0].note).toBe('Refuel before handover.');
});

describe('the voyage', () => {
  it('is reversed from its menu', async () => {
    const { services } = await launchLoop();
    await pressButton('Voyage menu');
    await chooseMenuItem('Reverse voyage');
    expect(await readSavedNamesByDay(services)).toEqual([['Base', 'B'], ['A'], ['Base']]);
  });

  it('is renamed from its title', async () => {
    await launchLoop();
    await pressButton('Rename voyage, Loop');
    typeText('Voyage name', 'Atlantic Loop');
    await pressButton('Save');
    expect(screen.getByText('Atlantic Loop')).toBeOnTheScreen();
  });

  it.each(['', 'x'.repeat(61)])('refuses the name "%s" and keeps the old one', async (name) => {
    const { services } = await launchLoop();
    await pressButton('Rename voyage, Loop');
    typeText('Voyage name', name);
    await pressButton('Save');
    expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
    expect((await readSavedVoyage(services)).name).toBe('Loop');
  });

  it('gives way to a new, empty one', async () => {
    const { services } = await launchLoop();
    await pressButton('Voyage menu');
    await chooseMenuItem('New voyage');
    expect(listWaypoints(await readSavedVoyage(services))).toEqual([]);
  });
});
