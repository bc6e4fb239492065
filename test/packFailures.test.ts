import { HttpResponse } from 'msw';
import { listAdjacentPairs } from '../src/domain/collections';
import { RESERVED_BYTES } from '../src/packs/downloadPack';
import { STATE_FILE_PATH } from '../src/packs/packStore';
import { createTilePng } from './support/packServices';
import {
  INITIAL_TILE_COUNT,
  launchPacks,
  pendingResponders,
  setUpTileServer,
  startDownload,
  TILE_PNG,
  tileRequests,
  withholdResponse,
  type Responder,
} from './support/tileServer';

setUpTileServer();

const createStatusResponder =
  (status: number, headers?: HeadersInit): Responder =>
  () =>
    new HttpResponse(null, { status, headers });
const respondWithStalledBody: Responder = () =>
  new HttpResponse(new ReadableStream({ start: (controller) => controller.enqueue(TILE_PNG.slice(0, 100)) }));
const respondWithLoginPage: Responder = () => HttpResponse.html('<!doctype html><title>Marina Wi-Fi</title>');

/** Returns the delays between the requests for the first tile that got a scripted response. */
function listRetryDelaysMs(): number[] {
  const attempts = tileRequests.filter(({ url }) => url === tileRequests[INITIAL_TILE_COUNT]?.url);
  return listAdjacentPairs(attempts).map(([previous, next]) => next.timeMs - previous.timeMs);
}

describe('a transient failure', () => {
  it.each([
    ['a timeout', withholdResponse, 11_000],
    ['a stalled body', respondWithStalledBody, 11_000],
    ['a network error', () => HttpResponse.error(), 1000],
    ['status 500', createStatusResponder(500), 1000],
    ['status 429 with Retry-After in seconds', createStatusResponder(429, { 'Retry-After': '7' }), 7000],
    ['status 429 with a Retry-After of one day', createStatusResponder(429, { 'Retry-After': '86400' }), 60_000],
    ['status 429 with an unreadable Retry-After', createStatusResponder(429, { 'Retry-After': 'soon' }), 1000],
  ])('completes the pack after %s', async (_name, responder, expectedDelayMs) => {
    const { readPack } = await startDownload([responder]);
    await jest.runAllTimersAsync();
    expect(listRetryDelaysMs()).toEqual([expectedDelayMs]);
    expect(readPack()).toMatchObject({ state: 'ready', bytesDone: readPack().tilesTotal * TILE_PNG.length });
  });

  it('waits until the date in Retry-After', async () => {
    await startDownload([createStatusResponder(503, { 'Retry-After': new Date(30_000).toUTCString() })]);
    await jest.runAllTimersAsync();
    expect(tileRequests[INITIAL_TILE_COUNT + 1]?.timeMs).toBe(30_000);
  });

  it('is retried 3 times with backoff', async () => {
    await startDownload(Array(10).fill(createStatusResponder(500)));
    await jest.runAllTimersAsync();
    expect(listRetryDelaysMs()).toEqual([1000, 2000, 4000]);
  });
});

it.each([
  ['4 timeouts', Array(4).fill(withholdResponse), 'requestFailed'],
  ['4 stalled bodies', Array(4).fill(respondWithStalledBody), 'requestFailed'],
  ['4 responses with status 500', Array(4).fill(createStatusResponder(500)), 'requestFailed'],
  ['status 400', [createStatusResponder(400)], 'requestFailed'],
  ['status 401', [createStatusResponder(401)], 'accessRefused'],
  ["a captive portal's HTML with status 200", [respondWithLoginPage], 'notImage'],
  ['an image of 1 pixel', [() => new HttpResponse(createTilePng(1))], 'notImage'],
])('fails after %s and keeps the finished tiles', async (_name, responders, expectedError) => {
  const { readPack, countStoredTiles } = await startDownload(responders);
  await jest.runAllTimersAsync();
  expect(readPack()).toMatchObject({ state: 'failed', error: expectedError, tilesDone: INITIAL_TILE_COUNT });
  expect(await countStoredTiles()).toBe(INITIAL_TILE_COUNT);
});

it('stores no part of the URL with a failure', async () => {
  const { files } = await startDownload([createStatusResponder(401)]);
  const stateJson = new TextDecoder().decode(files.contents.get(STATE_FILE_PATH));
  expect(stateJson).toContain('accessRefused');
  expect(stateJson).not.toMatch(/localhost|secret/);
});

describe('status 404', () => {
  it('completes the pack without that tile', async () => {
    const { readPack } = await startDownload([createStatusResponder(404)]);
    expect(readPack()).toMatchObject({ state: 'ready', bytesDone: (readPack().tilesTotal - 1) * TILE_PNG.length });
  });

  it('is not requested again on Retry', async () => {
    const { requestPack, readPack } = await startDownload([createStatusResponder(404), createStatusResponder(401)]);
    await requestPack();
    expect(readPack().state).toBe('ready');
    expect(listRetryDelaysMs()).toEqual([]);
  });

  it('fails the pack at the lowest zoom, where a tile has no ancestor', async () => {
    pendingResponders.push(createStatusResponder(404));
    const { requestPack, readPack } = await launchPacks();
    await requestPack();
    expect(readPack()).toMatchObject({ state: 'failed', error: 'requestFailed' });
  });
});

describe('low storage', () => {
  it('requests nothing when the pack would not leave the reserve for voyages', async () => {
    const { files, requestPack, readPack } = await launchPacks();
    files.freeBytes = RESERVED_BYTES + TILE_PNG.length;
    await requestPack();
    expect(readPack()).toMatchObject({ state: 'failed', error: 'storageFull' });
    expect(tileRequests).toEqual([]);
  });

  it('keeps the finished tiles, and no partial one, when the disk fills during a write', async () => {
    const { files, readPack, countStoredTiles } = await startDownload([withholdResponse]);
    files.writeFile = async (path, bytes) => {
      files.contents.set(path, bytes.slice(0, 10));
      files.freeBytes = 0;
      throw new Error('The volume is out of space');
    };
    await jest.runAllTimersAsync();
    expect(readPack()).toMatchObject({ state: 'failed', error: 'storageFull', tilesDone: INITIAL_TILE_COUNT });
    expect(await countStoredTiles()).toBe(INITIAL_TILE_COUNT);
  });

  it('is not reported for a write that fails with space left', async () => {
    const { files, readPack } = await startDownload([withholdResponse]);
    files.writeFile = () => Promise.reject(new Error('Permission denied'));
    await jest.runAllTimersAsync();
    expect(readPack().error).toBe('storageFailed');
  });
});
