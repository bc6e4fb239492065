import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { createTestTileHost, createTilePng } from '../../test/support/packServices';
import { fetchTile } from './fetchTile';

function startFetch(fetchImplementation: typeof fetch) {
  const controller = new AbortController();
  const host = { ...createTestTileHost(), fetch: fetchImplementation };
  return { controller, result: fetchTile(host, { z: 8, x: 82, y: 114 }, controller.signal) };
}

const createUnresponsiveFetch = () => jest.fn().mockReturnValue(new Promise(() => undefined));
// expo/fetch reports a lost connection with a plain Error, where Node throws a TypeError.
const createFailingFetch = () => jest.fn().mockRejectedValue(new Error('fetch failed'));

describe("fetchTile with React Native's AbortSignal, Request and Response", () => {
  beforeAll(() => {
    jest.requireActual('react-native/Libraries/Core/setUpXHR');
    // These two lazy globals need native modules, and on Node 24 Jest reads every global at teardown.
    for (const name of ['FileReader', 'WebSocket']) Reflect.deleteProperty(globalThis, name);
    installAbortSignalPatch(AbortSignal);
    jest.useFakeTimers();
  });

  it('runs with a signal that lacks throwIfAborted', () => {
    expect('throwIfAborted' in new AbortController().signal).toBe(false);
  });

  it('retries after a lost connection', async () => {
    const fetchMock = jest
      .fn()
      .mockRejectedValueOnce(new Error('fetch failed'))
      .mockResolvedValue(new Response(createTilePng()));
    const { result } = startFetch(fetchMock);
    await jest.runAllTimersAsync();
    expect(await result).toEqual({ status: 'received', bytes: createTilePng() });
  });

  it('aborts each request that times out', async () => {
    const fetchMock = createUnresponsiveFetch();
    startFetch(fetchMock);
    await jest.runAllTimersAsync();
    expect(fetchMock.mock.calls.map(([request]) => request.signal.aborted)).toEqual([true, true, true, true]);
  });

  it('aborts the request in flight on cancellation', async () => {
    const fetchMock = createUnresponsiveFetch();
    const { controller, result } = startFetch(fetchMock);
    await jest.advanceTimersByTimeAsync(500);
    controller.abort();
    await result;
    expect(fetchMock.mock.calls.map(([request]) => request.signal.aborted)).toEqual([true]);
  });

  it('makes no further request after a cancellation during backoff', async () => {
    const fetchMock = createFailingFetch();
    const { controller, result } = startFetch(fetchMock);
    await jest.advanceTimersByTimeAsync(500);
    controller.abort();
    await result;
    await jest.runAllTimersAsync();
    expect(fetchMock).toHaveBeenCalledTimes(1);
  });
});
