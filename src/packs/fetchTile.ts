import ky from 'ky';
import { clampNumber } from '../domain/geo';
import type { TileId } from '../render/RasterTile';
import type { TileHost } from './PackServices';
import { buildTileUrl } from './tileHost';
import { readTileResponse, type AttemptResult, type TileResult } from './tileResponse';

const TIMEOUT_MS = 10_000;
const BACKOFF_DELAYS_MS = [1000, 2000, 4000];
const MAX_RETRY_AFTER_MS = 60_000;
const NO_RESPONSE: AttemptResult = { status: 'retryable', retryAfterMs: 0 };

/** Calls `onEnd` after `delayMs`, or as soon as `signal` aborts. Returns the function that cancels the timer. */
function startAbortableTimer(delayMs: number, signal: AbortSignal, onEnd: () => void): () => void {
  const timeoutId = setTimeout(endTimer, delayMs);
  function cancelTimer() {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', endTimer);
  }
  function endTimer() {
    cancelTimer();
    onEnd();
  }
  signal.addEventListener('abort', endTimer);
  return cancelTimer;
}

function requestTile(host: TileHost, tile: TileId, signal: AbortSignal): Promise<AttemptResult> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const cancelTimer = startAbortableTimer(TIMEOUT_MS, signal, () => {
      controller.abort();
      resolve(NO_RESPONSE);
    });
    void ky(buildTileUrl(host.urlTemplate, tile), {
      fetch: host.fetch,
      signal: controller.signal,
      credentials: 'omit',
      throwHttpErrors: false,
      // ky's timeout ends at the headers, and its retry calls throwIfAborted, which React Native's AbortSignal lacks.
      timeout: false,
      retry: 0,
    })
      .then(readTileResponse)
      // The error is discarded because its message can contain the URL.
      .then(resolve, () => resolve(NO_RESPONSE))
      .finally(cancelTimer);
  });
}

/** Requests `tile`, with one retry per backoff delay. Callers discard the result once `signal` has aborted. */
export async function fetchTile(host: TileHost, tile: TileId, signal: AbortSignal): Promise<TileResult> {
  let result = await requestTile(host, tile, signal);
  for (const backoffDelayMs of BACKOFF_DELAYS_MS) {
    if (result.status !== 'retryable' || signal.aborted) break;
    const delayMs = clampNumber(result.retryAfterMs, backoffDelayMs, MAX_RETRY_AFTER_MS);
    await new Promise<void>((resolve) => startAbortableTimer(delayMs, signal, resolve));
    if (!signal.aborted) result = await requestTile(host, tile, signal);
  }
  return result.status === 'retryable' ? { status: 'failed', error: 'requestFailed' } : result;
}
