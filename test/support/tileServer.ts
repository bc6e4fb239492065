import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { createObservable } from '../../src/domain/observable';
import { createPackManager } from '../../src/packs/packManager';
import { getPack } from '../../src/packs/packStore';
import { createTestPackFiles, createTilePng } from './packServices';

export const REGION_ID = 'st-martin';
export const TILE_PNG = createTilePng();
/** The number of tiles that `startDownload` stores before the scripted responses begin. */
export const INITIAL_TILE_COUNT = 20;

const TILE_HOST = { urlTemplate: 'http://localhost/tiles/{z}/{x}/{y}?key=secret', attribution: '' };

export type Responder = () => Response | Promise<Response>;
export const respondWithTile: Responder = () => new HttpResponse(TILE_PNG);
export const withholdResponse: Responder = () => new Promise(() => undefined);

/** The requests of the current test, with the time of each on the fake clock. */
export const tileRequests: { url: string; timeMs: number }[] = [];
/** Each request takes the first responder. Once none is left, every request gets a tile. */
export const pendingResponders: Responder[] = [];

/** Registers the Jest hooks that intercept tile requests with msw and turn fake timers on. */
export function setUpTileServer(): void {
  const server = setupServer(
    http.get('http://localhost/tiles/:z/:x/:y', ({ request }) => {
      tileRequests.push({ url: request.url, timeMs: Date.now() });
      return (pendingResponders.shift() ?? respondWithTile)();
    }),
  );
  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterAll(() => server.close());
  beforeEach(() => {
    jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] });
    tileRequests.length = 0;
    pendingResponders.length = 0;
  });
}

/** Does what an app launch does for packs. Pass the `files` of an earlier launch for a relaunch. */
export function startPackManager({ files = createTestPackFiles(), isOnline = createObservable(true) } = {}) {
  const manager = createPackManager(TILE_HOST, files, isOnline);
  manager.watchConnectivity();
  return {
    restoration: manager.setForeground(true),
    manager,
    files,
    isOnline,
    readPack: (regionId = REGION_ID) => getPack(manager.store, regionId),
    countStoredTiles: async () => (await files.listDirectory(REGION_ID)).fileNames.length,
    /** Returns the files as a force-quit at this moment would leave them. */
    copyFiles: () => createTestPackFiles(new Map(files.contents)),
    /** Resolves when the download has ended or waits for a timer. */
    async requestPack(regionId = REGION_ID) {
      void manager.requestPack(regionId);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

/** Resolves once the stored packs are restored. */
export async function launchPacks(options?: Parameters<typeof startPackManager>[0]) {
  const packs = startPackManager(options);
  await Promise.all([packs.restoration, jest.advanceTimersByTimeAsync(1000)]);
  return packs;
}

/** Downloads the first tiles of a pack, and answers the requests after them with `responders`. */
export async function startDownload(responders: Responder[] = []) {
  pendingResponders.push(...Array(INITIAL_TILE_COUNT).fill(respondWithTile), ...responders);
  const packs = await launchPacks();
  await packs.requestPack();
  return packs;
}
