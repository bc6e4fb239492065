import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DateTime } from 'luxon';
import { Alert } from 'react-native';
import { getActiveVoyage, listSavedVoyages } from '../src/store/voyageList';
import { createTestServices, type TestServices } from './support/createTestServices';
import { launchApp, pressButton, readSavedStore, startApp } from './support/launchApp';
import { createSeededStore, type StoreSeed } from './support/seedStore';
import { chooseMenuItem, pressAlertButton } from './support/systemDialogs';
import { buildVoyage } from './support/voyageBuilders';

// 0.2 degrees of latitude are 12.0 nm.
const WAYPOINTS = [
  { lat: 18.55, lon: -64.6 },
  { lat: 18.75, lon: -64.6 },
];
const EASTER = buildVoyage([WAYPOINTS], { name: 'Easter', updatedAt: '2025-03-14T12:00:00.000Z' });
const SUMMER = buildVoyage([WAYPOINTS, []], { name: 'Summer', updatedAt: '2025-06-02T12:00:00.000Z' });

const openList = (seed: StoreSeed = { voyages: [EASTER, SUMMER] }) => launchApp({ ...seed, url: '/voyages' });

async function chooseVoyageAction(voyageName: string, label: string) {
  await pressButton(`More actions for ${voyageName}`);
  await chooseMenuItem(label);
}

async function readSavedNames(services: TestServices): Promise<string[]> {
  return listSavedVoyages(await readSavedStore(services)).map(({ name }) => name);
}

async function readActiveName(services: TestServices): Promise<string> {
  return getActiveVoyage(await readSavedStore(services)).name;
}

describe('the list', () => {
  it('shows the empty state on a fresh install', async () => {
    await openList({});
    expect(screen.getByText('No voyages yet — tap the chart to start.')).toBeOnTheScreen();
  });

  it("shows a voyage's day count, distance and last edit", async () => {
    await openList();
    expect(screen.getByText('2 days · 12.0 nm · Edited 2 Jun 2025')).toBeOnTheScreen();
  });

  it('says "yesterday" for an edit on the day before', async () => {
    await openList({ voyages: [{ ...EASTER, updatedAt: DateTime.now().minus({ days: 1 }).toISO() }] });
    expect(screen.getByText(/Edited yesterday/)).toBeOnTheScreen();
  });

  it.each([
    ["a voyage's distance", '1 day · 13.8 mi'],
    ['the total distance', '1 plan, 14 miles'],
  ])('gives %s in the chosen unit', async (_figure, expectedText) => {
    await openList({ voyages: [EASTER], settings: { unit: 'statute' } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks the current voyage', async () => {
    await openList();
    expect(screen.getByRole('button', { name: /^Easter, .*, current voyage$/ })).toBeOnTheScreen();
  });

  it('mounts only the first rows of 200 voyages', async () => {
    await openList({ voyages: Array.from({ length: 200 }, () => buildVoyage([WAYPOINTS])) });
    expect(screen.getAllByTestId('voyage-card').length).toBeLessThan(20);
  });
});

describe('actions', () => {
  it('opens a voyage in the planner', async () => {
    const { services } = await openList();
    await pressButton(/^Summer, /);
    expect(await readActiveName(services)).toBe('Summer');
    expect(screen).toHavePathname('/');
  });

  it('starts a new voyage and keeps the others', async () => {
    const { services } = await openList();
    await pressButton('New voyage');
    expect(await readActiveName(services)).toBe('Untitled voyage');
    expect(await readSavedNames(services)).toEqual(['Summer', 'Easter']);
  });

  it('duplicates a voyage to the top of the list', async () => {
    const { services } = await openList();
    await chooseVoyageAction('Easter', 'Duplicate');
    expect(await readSavedNames(services)).toEqual(['Easter copy', 'Summer', 'Easter']);
  });

  it('shows the new name after a rename', async () => {
    await openList();
    await chooseVoyageAction('Summer', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Voyage name'), 'Midsummer');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^Midsummer, .*Edited today/ })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('says what will be removed', async () => {
    await openList();
    await chooseVoyageAction('Summer', 'Delete');
    const expectedMessage = "Its 2 days and 2 waypoints will be removed from this device. This can't be undone.";
    expect(Alert.alert).toHaveBeenCalledWith('Delete “Summer”?', expectedMessage, expect.anything());
  });

  it.each([
    ['Cancel', ['Summer', 'Easter']],
    ['Delete', ['Easter']],
  ])('after %s, the saved voyages are %j', async (buttonLabel, expectedNames) => {
    const { services } = await openList();
    await chooseVoyageAction('Summer', 'Delete');
    await pressAlertButton(buttonLabel);
    expect(await readSavedNames(services)).toEqual(expectedNames);
  });

  it('leaves an untitled voyage in the planner when the last one is deleted', async () => {
    await openList({ voyages: [EASTER] });
    await chooseVoyageAction('Easter', 'Delete');
    await pressAlertButton('Delete');
    act(() => router.dismissTo('/'));
    expect(screen.getByText('Untitled voyage')).toBeOnTheScreen();
  });
});

describe('a stored voyage that is invalid', () => {
  async function openListWithInvalidRow() {
    const services = createTestServices();
    const { tinybaseStore } = createSeededStore({ voyages: [EASTER] });
    await services.storage.saveStore(tinybaseStore.setRow('voyages', 'damaged', { json: '{"name":' }));
    return startApp(services, { url: '/voyages' });
  }

  it('is reported beside the valid ones', async () => {
    await openListWithInvalidRow();
    expect(screen.getByText("1 voyage couldn't be opened")).toBeOnTheScreen();
    expect(screen.getAllByTestId('voyage-card')).toHaveLength(1);
  });

  it('can be exported with the saved file', async () => {
    const { services } = await openListWithInvalidRow();
    await pressButton('Export the file');
    const [file] = services.sharing.shareFile.mock.lastCall ?? [];
    expect(Buffer.from(file?.contents ?? '').toString()).toContain('damaged');
  });

  async function answerSetAside(buttonLabel: 'Cancel' | 'Set aside') {
    const { services } = await openListWithInvalidRow();
    await pressButton('Set aside');
    await pressAlertButton(buttonLabel);
    return services;
  }

  it('is still reported when setting it aside is cancelled', async () => {
    await answerSetAside('Cancel');
    expect(screen.getByText("1 voyage couldn't be opened")).toBeOnTheScreen();
  });

  it('is no longer reported once it is set aside', async () => {
    await answerSetAside('Set aside');
    expect(screen.queryByText("1 voyage couldn't be opened")).toBeNull();
  });

  it('stays unchanged in the saved file once it is set aside', async () => {
    const { tinybaseStore } = await readSavedStore(await answerSetAside('Set aside'));
    expect(tinybaseStore.getRow('archivedVoyages', 'damaged')).toEqual({ json: '{"name":' });
  });
});
