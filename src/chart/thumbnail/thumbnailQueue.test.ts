import { getCachedThumbnail, requestThumbnail } from './thumbnailQueue';

function enqueueThumbnail(key: string) {
  const request = { key, renderUri: jest.fn(() => `uri of ${key}`), onRendered: jest.fn() };
  return { ...request, cancel: requestThumbnail(request) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

describe('requestThumbnail', () => {
  it('renders one thumbnail per macrotask', () => {
    const requests = ['first', 'second'].map(enqueueThumbnail);
    jest.runOnlyPendingTimers();
    expect(requests.map(({ renderUri }) => renderUri.mock.calls.length)).toEqual([1, 0]);
  });

  it('skips a cancelled request', () => {
    const { renderUri, cancel } = enqueueThumbnail('cancelled');
    cancel();
    jest.runAllTimers();
    expect(renderUri).not.toHaveBeenCalled();
  });

  it('serves a repeated key from the cache', () => {
    enqueueThumbnail('repeated');
    const { renderUri, onRendered } = enqueueThumbnail('repeated');
    jest.runAllTimers();
    expect(renderUri).not.toHaveBeenCalled();
    expect(onRendered).toHaveBeenCalledWith('uri of repeated');
  });

  it('evicts the least recently used thumbnail', () => {
    Array.from({ length: 100 }, (_, index) => enqueueThumbnail(`voyage ${index}`));
    jest.runAllTimers();
    expect(['voyage 0', 'voyage 99'].map(getCachedThumbnail)).toEqual([undefined, 'uri of voyage 99']);
  });
});
