import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listPackTiles } from '../src/packs/packTiles';
import { createTestServices, type TestServices } from './support/createTestServices';
import { advanceTime, changeAppState, launchApp, pressButton } from './support/launchApp';
import { createTestTileHost, createTilePng } from './support/packServices';
import { chooseMenuItem, pressAlertButton } from './support/systemDialogs';

const TILE_COUNT = listPackTiles('virgin-islands').length;

const getRow = (regionName = 'Virgin Islands') => screen.getByLabelText(new RegExp(`^${regionName}, `));
const setOnline = (services: TestServices, isOnline: boolean) => act(async () => services.isOnline.setValue(isOnline));
const countStoredTiles = async ({ packFiles }: TestServices) =>
  (await packFiles.listDirectory('virgin-islands')).fileNames.length;

/** Opens Settings and downloads the Virgin Islands from a host that stops answering at `percentDone`. */
async function launchAndDownload(percentDone: number) {
  const tileHost = createTestTileHost();
  tileHost.responseLimit = Math.ceil((TILE_COUNT * percentDone) / 100);
  const { services } = await launchApp({ services: { ...createTestServices(), tileHost }, url: '/settings' });
  await pressButton('Download Virgin Islands');
  return { services, tileHost };
}

describe('size estimates', () => {
  it('do not delay the opening of Settings', async () => {
    await launchApp();
    fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
    expect(screen.getAllByLabelText(/Built in, detailed map$/)).toHaveLength(16);
  });

  it('appear for every region afterwards', async () => {
    await launchApp({ url: '/settings' });
    await advanceTime(1000);
    expect(screen.getAllByLabelText(/detailed map about \d+ MB$/)).toHaveLength(16);
  });
});

describe('a download', () => {
  it('shows its progress and size', async () => {
    await launchAndDownload(40);
    expect(getRow()).toHaveAccessibleName('Virgin Islands, Built in, downloading 40%, 1 MB');
  });

  it('is announced when it is ready', async () => {
    const { services } = await launchAndDownload(100);
    expect(services.screenReader.announceText).toHaveBeenLastCalledWith('Virgin Islands, Detailed map ready, 1 MB');
  });

  it('can be paused', async () => {
    await launchAndDownload(40);
    await pressButton('Pause Virgin Islands');
    expect(getRow()).toHaveTextContent(/download paused at 40%/);
  });

  it('waits behind a running one', async () => {
    await launchAndDownload(40);
    await pressButton('Download Abacos');
    expect(getRow('Abacos')).toHaveTextContent(/waiting to download/);
  });

  it('can be cancelled while it waits', async () => {
    await launchAndDownload(40);
    await pressButton('Download Abacos');
    await pressButton('Cancel Abacos');
    expect(screen.getByLabelText('Download Abacos')).toBeOnTheScreen();
  });

  it('fails with "Not enough space" on a full disk', async () => {
    const { services } = await launchApp({ url: '/settings' });
    services.packFiles.freeBytes = 0;
    await pressButton('Download Virgin Islands');
    expect(getRow()).toHaveTextContent(/Not enough space/);
  });

  it('fails with "No connection" when it is requested offline', async () => {
    const { services } = await launchApp({ url: '/settings' });
    await setOnline(services, false);
    await pressButton('Download Virgin Islands');
    expect(getRow()).toHaveTextContent(/No connection/);
  });
});

describe('airplane mode at 40%', () => {
  async function interruptDownload() {
    const { services, tileHost } = await launchAndDownload(40);
    await setOnline(services, false);
    await setOnline(services, true);
    return tileHost;
  }

  it('shows the cause and the progress', async () => {
    await interruptDownload();
    expect(getRow()).toHaveTextContent(/Went offline at 40%/);
  });

  it('continues from 40% on Retry', async () => {
    await interruptDownload();
    await pressButton('Retry Virgin Islands');
    expect(getRow()).toHaveTextContent(/downloading 40%/);
  });

  it('completes on Retry with no finished tile requested twice', async () => {
    const tileHost = await interruptDownload();
    tileHost.responseLimit = Infinity;
    await pressButton('Retry Virgin Islands');
    expect(getRow()).toHaveTextContent(/Detailed map ready/);
    expect(tileHost.answeredUrls).toHaveLength(TILE_COUNT);
  });
});

describe('a download in the background', () => {
  it('requests nothing', async () => {
    const { tileHost } = await launchAndDownload(40);
    const fetchSpy = jest.spyOn(tileHost, 'fetch');
    await changeAppState('background');
    await advanceTime(15_000);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('resumes on return to the foreground', async () => {
    const { tileHost } = await launchAndDownload(40);
    await changeAppState('background');
    tileHost.responseLimit = Infinity;
    await changeAppState('active');
    await advanceTime(0);
    expect(getRow()).toHaveTextContent(/Detailed map ready/);
  });
});

describe('deleting a pack', () => {
  it.each([
    ['Delete', 0],
    ['Cancel', TILE_COUNT],
  ])('asks first, and %s leaves %i tiles', async (buttonLabel, expectedTileCount) => {
    const { services } = await launchAndDownload(100);
    await pressButton('Delete Virgin Islands');
    await pressAlertButton(buttonLabel);
    expect(await countStoredTiles(services)).toBe(expectedTileCount);
  });

  it('is offered in the menu of a paused pack', async () => {
    const { services } = await launchAndDownload(40);
    await pressButton('Pause Virgin Islands');
    await pressButton(/^Virgin Islands, /);
    await chooseMenuItem('Delete download');
    await pressAlertButton('Delete');
    expect(await countStoredTiles(services)).toBe(0);
  });

  it('reports a failure and keeps the pack', async () => {
    const { services } = await launchAndDownload(100);
    services.packFiles.deleteDirectory = () => Promise.reject(new Error('Permission denied'));
    await pressButton('Delete Virgin Islands');
    await pressAlertButton('Delete');
    expect(screen.getByText("Couldn't delete the detailed map. Try again.")).toBeOnTheScreen();
    expect(getRow()).toHaveTextContent(/Detailed map ready/);
  });
});

describe('the packs of an earlier build, in a build with no tile host', () => {
  async function launchWithOldPack() {
    const services = { ...createTestServices(), tileHost: null };
    await services.packFiles.writeFile('virgin-islands/8-82-114', createTilePng());
    await launchApp({ services, url: '/settings' });
    await advanceTime(0);
    return services;
  }

  async function deleteOldMaps() {
    await pressButton('Delete old maps');
    await pressAlertButton('Delete');
  }

  it('can be deleted', async () => {
    const services = await launchWithOldPack();
    await deleteOldMaps();
    expect(await countStoredTiles(services)).toBe(0);
  });

  it('are no longer listed after their deletion', async () => {
    await launchWithOldPack();
    await deleteOldMaps();
    expect(screen.queryByText('Delete old maps')).toBeNull();
  });

  it('are reported when they cannot be deleted', async () => {
    const services = await launchWithOldPack();
    services.packFiles.deleteDirectory = () => Promise.reject(new Error('Permission denied'));
    await deleteOldMaps();
    expect(screen.getByText("Couldn't delete the old maps. Try again.")).toBeOnTheScreen();
  });
});
