import { screen } from 'expo-router/testing-library';
import { STORE_FILE_NAME } from '../src/device/sqliteStorage';
import { stubMapCommands } from './support/appleMap';
import { createTestServices } from './support/createTestServices';
import { advanceTime, changeAppState, launchApp, pressButton, startApp } from './support/launchApp';
import { launchPlanner, readSavedVoyage } from './support/planner';
import { createSeededStore } from './support/seedStore';
import { pressAlertButton } from './support/systemDialogs';
import { buildVoyage } from './support/voyageBuilders';

const CORRUPT_JSON = '[{"voyages":';
const createStoreWithVoyage = () =>
  createSeededStore({ voyages: [buildVoyage([[]], { name: 'Ionian in June' })] }).tinybaseStore;
const VALID_JSON = createStoreWithVoyage().getJson();

function startWithStoredJson(json, services = createTestServices()) {
  stubMapCommands();
  services.databaseDirectory.writeStoreJson(json);
  return startApp(services);
}

describe('the recovery screen', () => {
  it('opens on unreadable data, which is never saved over', async () => {
    const { services } = await startWithStoredJson(CORRUPT_JSON);
    await advanceTime(1000);
    await changeAppState('background');
    expect(screen.getByText("Your voyages couldn't be opened")).toBeOnTheScreen();
    expect(await services.storage.readStoreJson()).toBe(CORRUPT_JSON);
  });

  it('names a newer app version as the cause', async () => {
    await startWithStoredJson('[{},{"formatVersion":2}]');
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  it('opens the voyages on Try again once they can be read', async () => {
    const { services } = await startWithStoredJson(CORRUPT_JSON);
    services.databaseDirectory.writeStoreJson(VALID_JSON);
    await pressButton('Try again');
    expect(screen.getByText('Ionian in June')).toBeOnTheScreen();
  });

  it('restores the backup', async () => {
    const services = createTestServices();
    await services.storage.writeBackup({ savedAt: '2027-01-02T08:15:00Z', json: VALID_JSON });
    await startWithStoredJson(CORRUPT_JSON, services);
    await pressButton('Restore the last backup');
    await pressAlertButton('Restore');
    expect(screen.getByText('Ionian in June')).toBeOnTheScreen();
  });

  it('exports the file as it is', async () => {
    const { services } = await startWithStoredJson(CORRUPT_JSON);
    await pressButton('Export the file');
    expect(services.sharing.shareFile.mock.lastCall[0].contents).toEqual(
      await services.databaseDirectory.readFile(STORE_FILE_NAME),
    );
  });

  it('starts again without a backup, after a confirmation', async () => {
    await startWithStoredJson(CORRUPT_JSON);
    await pressButton('Start with no voyages');
    await pressAlertButton('Start again');
    await pressButton('I understand');
    expect(screen.getByText('Untitled voyage')).toBeOnTheScreen();
  });
});

it('reports an invalid voyage at launch and opens the other', async () => {
  await startWithStoredJson(createStoreWithVoyage().setRow('voyages', 'damaged', { json: '{' }).getJson());
  expect(screen.getByText(/^1 voyage couldn't be opened/)).toBeOnTheScreen();
  expect(screen.getByText('Ionian in June')).toBeOnTheScreen();
});

describe('a failed save', () => {
  async function addDayWhileWritesFail() {
    const { services } = await launchPlanner();
    services.databaseDirectory.isReadOnly = true;
    await pressButton('Add day');
    await advanceTime(500);
    services.databaseDirectory.isReadOnly = false;
    return services;
  }

  it('is shown', async () => {
    await addDayWhileWritesFail();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('is shown on other screens too', async () => {
    await addDayWhileWritesFail();
    await pressButton('Voyages');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('is stored by Retry, which clears the banner', async () => {
    const services = await addDayWhileWritesFail();
    await pressButton('Retry');
    expect(screen.queryByText("Couldn't save")).toBeNull();
    expect((await readSavedVoyage(services)).days).toHaveLength(2);
  });
});

it('offers a way out of a render error', async () => {
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const FailingMap = () => {
    throw new Error('Injected render failure');
  };
  const app = await launchApp({ services: { ...createTestServices(), OnlineMap: FailingMap } });
  await pressButton('Open another voyage');
  consoleErrorSpy.mockRestore();
  expect(app.getPathname()).toBe('/voyages');
});
