import { HttpResponse } from 'msw';
import { REGIONS } from '../src/catalog';
import { createObservable } from '../src/domain/observable';
import { STATE_FILE_PATH } from '../src/packs/packStore';
import { listPackTiles } from '../src/packs/packTiles';
import {
  INITIAL_TILE_COUNT,
  launchPacks,
  REGION_ID,
  respondWithTile,
  setUpTileServer,
  startDownload,
  startPackManager,
  tileRequests,
  withholdResponse,
} from './support/tileServer';

setUpTileServer();

const TILE_COUNT = listPackTiles(REGION_ID).length;
/** Every tile once, and the tile that was in flight at the interruption a second time. */
const RESUMED_REQUEST_COUNT = TILE_COUNT + 1;

function delayOperation(runOperation, delayMs: number) {
  return (...args) => new Promise((resolve) => setTimeout(() => resolve(runOperation(...args)), delayMs));
}

describe('the download queue', () => {
  it('stores every tile of a pack with one request each', async () => {
    const { readPack, countStoredTiles } = await startDownload();
    expect(readPack().state).toBe('ready');
    expect([tileRequests.length, await countStoredTiles()]).toEqual([TILE_COUNT, TILE_COUNT]);
  });

  it('requests no tile of a second pack while the first one runs', async () => {
    const { requestPack } = await startDownload([withholdResponse]);
    await requestPack('virgin-islands');
    expect(tileRequests).toHaveLength(INITIAL_TILE_COUNT + 1);
  });

  it('continues in the order of the requests after a pack fails', async () => {
    const refuseAccess = () => new HttpResponse(null, { status: 401 });
    const { requestPack, readPack } = await startDownload([
      withholdResponse,
      refuseAccess,
      respondWithTile,
      withholdResponse,
    ]);
    await requestPack('seychelles');
    await requestPack('abacos');
    await jest.advanceTimersByTimeAsync(11_000);
    expect([readPack('seychelles').tilesDone, readPack('abacos').tilesDone]).toEqual([1, 0]);
  });

  it('requests nothing after a pause', async () => {
    const { manager, readPack } = await startDownload([withholdResponse]);
    manager.pausePack(REGION_ID);
    await jest.runAllTimersAsync();
    expect(readPack()).toMatchObject({ state: 'paused', tilesDone: INITIAL_TILE_COUNT });
    expect(tileRequests).toHaveLength(INITIAL_TILE_COUNT + 1);
  });

  it('completes a pack that is retried immediately after a pause', async () => {
    const { manager, requestPack, readPack } = await startDownload([withholdResponse]);
    manager.pausePack(REGION_ID);
    await requestPack();
    expect(readPack().state).toBe('ready');
    expect(tileRequests).toHaveLength(RESUMED_REQUEST_COUNT);
  });
});

describe('a lost connection', () => {
  it('leaves running and waiting packs for Retry when the connection returns', async () => {
    const { isOnline, requestPack, readPack } = await startDownload([withholdResponse]);
    await requestPack('abacos');
    isOnline.setValue(false);
    isOnline.setValue(true);
    await jest.runAllTimersAsync();
    expect([readPack().error, readPack('abacos').error]).toEqual(['offline', 'offline']);
    expect(tileRequests).toHaveLength(INITIAL_TILE_COUNT + 1);
  });

  it('requests no finished tile twice on Retry', async () => {
    const { isOnline, requestPack, readPack } = await startDownload([withholdResponse]);
    isOnline.setValue(false);
    isOnline.setValue(true);
    await requestPack();
    expect(readPack().state).toBe('ready');
    expect(tileRequests).toHaveLength(RESUMED_REQUEST_COUNT);
  });
});

describe('deletion', () => {
  it('leaves no file when a tile is being written', async () => {
    const { manager, files, readPack, countStoredTiles } = await startDownload([withholdResponse]);
    files.moveFile = delayOperation(files.moveFile, 500);
    await jest.advanceTimersByTimeAsync(11_000);
    await Promise.all([manager.deletePack(REGION_ID), jest.runAllTimersAsync()]);
    expect(readPack()).toMatchObject({ state: 'notDownloaded', tilesDone: 0, bytesDone: 0 });
    expect(await countStoredTiles()).toBe(0);
  });

  it('ends before a download that is requested meanwhile begins', async () => {
    const { manager, files, requestPack, countStoredTiles } = await startDownload([withholdResponse]);
    files.deleteDirectory = delayOperation(files.deleteDirectory, 500);
    await Promise.all([manager.deletePack(REGION_ID), requestPack(), jest.runAllTimersAsync()]);
    expect(await countStoredTiles()).toBe(TILE_COUNT);
  });

  it('of the running pack lets the next one complete', async () => {
    const { manager, requestPack, readPack } = await startDownload([withholdResponse]);
    await requestPack('seychelles');
    await manager.deletePack(REGION_ID);
    await jest.runAllTimersAsync();
    expect([readPack().state, readPack('seychelles').state]).toEqual(['notDownloaded', 'ready']);
  });
});

describe('a relaunch', () => {
  it('resumes a download from its first missing tile', async () => {
    const { copyFiles } = await startDownload([withholdResponse]);
    const { readPack } = await launchPacks({ files: copyFiles() });
    expect(readPack().state).toBe('ready');
    expect(tileRequests).toHaveLength(RESUMED_REQUEST_COUNT);
  });

  it('without a connection keeps the progress and waits for Retry', async () => {
    const { copyFiles } = await startDownload([withholdResponse]);
    const { readPack } = await launchPacks({ files: copyFiles(), isOnline: createObservable(false) });
    expect(readPack()).toMatchObject({ state: 'failed', error: 'offline', tilesDone: INITIAL_TILE_COUNT });
  });

  it('keeps a request that precedes the loading of the state file', async () => {
    const files = (await startDownload()).copyFiles();
    files.readFile = delayOperation(files.readFile, 5000);
    const { requestPack, readPack } = startPackManager({ files });
    await requestPack('seychelles');
    await jest.runAllTimersAsync();
    expect(readPack('seychelles').state).toBe('ready');
  });

  it('does not resume a pack that the user paused', async () => {
    const { manager, copyFiles } = await startDownload([withholdResponse]);
    manager.pausePack(REGION_ID);
    await jest.runAllTimersAsync();
    const { readPack } = await launchPacks({ files: copyFiles() });
    expect(readPack()).toMatchObject({ state: 'paused', tilesDone: INITIAL_TILE_COUNT });
  });

  it('offers the download again when the files of a ready pack are gone', async () => {
    const { files } = await startDownload();
    await files.deleteDirectory(REGION_ID);
    const { readPack } = await launchPacks({ files });
    expect(readPack()).toMatchObject({ state: 'notDownloaded', bytesDone: 0 });
  });

  it.each([
    ['empty', ''],
    ['truncated', '[{"packs":{"st-martin":{"state":"rea'],
    ['of the wrong shape', '{"packs":7}'],
    ['invalid in one row', '[{"packs":{"st-martin":{"state":"lost","tilesDone":-1}}},{}]'],
  ])('restores a ready pack from its tiles when the state file is %s', async (_name, stateJson) => {
    const { files, readPack: readOriginalPack } = await startDownload();
    files.contents.set(STATE_FILE_PATH, new TextEncoder().encode(stateJson));
    const { readPack } = await launchPacks({ files });
    expect(readPack()).toEqual({ ...readOriginalPack(), state: 'ready' });
  });

  it('lists no tiles of the packs that were never requested', async () => {
    const { files } = await startDownload();
    const { readPack } = await launchPacks({ files });
    expect(REGIONS.map(({ id }) => id).filter((id) => readPack(id).tilesTotal > 0)).toEqual([REGION_ID]);
  });
});
