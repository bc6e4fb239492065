type ThumbnailRequest = { key: string; renderUri: () => string; onRendered: (uri: string) => void };

/** A data URI of a voyage card is about 0.2 MB. */
const MAX_CACHED_THUMBNAIL_COUNT = 60;

const urisByKey = new Map<string, string>();
const pendingRequests = new Set<ThumbnailRequest>();
let timeoutId: ReturnType<typeof setTimeout> | undefined;

export function getCachedThumbnail(key: string): string | undefined {
  return urisByKey.get(key);
}

/** A map iterates in insertion order, so its first key is the least recently used. */
function cacheThumbnail(key: string, uri: string): void {
  urisByKey.delete(key);
  urisByKey.set(key, uri);
  const [oldestKey] = urisByKey.keys();
  if (urisByKey.size > MAX_CACHED_THUMBNAIL_COUNT && oldestKey !== undefined) urisByKey.delete(oldestKey);
}

function scheduleNextRequest(): void {
  clearTimeout(timeoutId);
  const [request] = pendingRequests;
  if (request) timeoutId = setTimeout(() => fulfillRequest(request), 0);
}

function removeRequest(request: ThumbnailRequest): void {
  pendingRequests.delete(request);
  scheduleNextRequest();
}

function fulfillRequest(request: ThumbnailRequest): void {
  removeRequest(request);
  const uri = urisByKey.get(request.key) ?? request.renderUri();
  cacheThumbnail(request.key, uri);
  request.onRendered(uri);
}

/** Renders one thumbnail per macrotask, so that touches are handled in between. Returns a function that cancels. */
export function requestThumbnail(request: ThumbnailRequest): () => void {
  pendingRequests.add(request);
  scheduleNextRequest();
  return () => removeRequest(request);
}
