import { screen } from 'expo-router/testing-library';
import { listWaypoints } from '../../src/domain/voyage';
import { tapMap } from '../support/appleMap';
import { pressButton } from '../support/launchApp';
import { launchLoop } from '../support/launchLoop';
import { buildSeaPosition, launchPlanner, readSavedNamesByDay, readSavedVoyage, typeText } from '../support/planner';
import { chooseMenuItem, listEnabledMenuLabels } from '../support/systemDialogs';
import { buildLoopVoyage } from '../support/voyageBuilders';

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
