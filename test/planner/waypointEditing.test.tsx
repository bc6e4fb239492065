import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { tapMap, tapPin } from '../support/appleMap';
import { createFakePlaceNamer, createTestServices } from '../support/createTestServices';
import { advanceTime, pressButton } from '../support/launchApp';
import { BASE, launchLoop } from '../support/launchLoop';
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
import { buildVoyage } from '../support/voyageBuilders';

const LOOP_NAMES = [['Base', 'A'], ['B'], ['Base']];

describe('deleting a waypoint', () => {
  it('works from the button behind a swiped row', async () => {
    const { services } = await launchLoop();
    fireGestureHandler(getByGestureTestId('swipe-A'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: -120 },
      { state: State.END },
    ]);
    await advanceTime(500);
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
