import { calculatePercentDone, EMPTY_PACK, transitionPack, type PackEvent, type RegionPack } from './regionPack';

function buildPack(state: RegionPack['state'], tilesDone: number): RegionPack {
  const error = state === 'failed' ? 'offline' : null;
  return { ...EMPTY_PACK, state, error, tilesDone, tilesTotal: 100, bytesDone: tilesDone * 10 };
}

function buildCountEvent(tilesDone: number): PackEvent {
  return { type: 'tilesCounted', progress: { tilesDone, tilesTotal: 100, bytesDone: tilesDone * 10 } };
}

describe('transitionPack', () => {
  it.each(['paused', 'failed'] as const)('resumes a %s pack with its progress and without an error', (state) => {
    const event: PackEvent = { type: 'requested', queueIndex: 0 };
    expect(transitionPack(buildPack(state, 40), event)).toEqual(buildPack('downloading', 40));
  });

  it.each(['downloading', 'ready'] as const)('ignores a request for a %s pack', (state) => {
    const pack = buildPack(state, 100);
    expect(transitionPack(pack, { type: 'requested', queueIndex: 3 })).toBe(pack);
  });

  it('keeps the progress of a paused pack', () => {
    expect(transitionPack(buildPack('downloading', 40), { type: 'paused' })).toEqual(buildPack('paused', 40));
  });

  it('cancels a pack that is paused before its first tile', () => {
    expect(transitionPack(buildPack('downloading', 0), { type: 'paused' }).state).toBe('notDownloaded');
  });

  it('keeps the progress of a failed pack', () => {
    const event: PackEvent = { type: 'failed', error: 'offline' };
    expect(transitionPack(buildPack('downloading', 40), event)).toEqual(buildPack('failed', 40));
  });

  it('ignores a failure that arrives after a pause', () => {
    const pack = buildPack('paused', 40);
    expect(transitionPack(pack, { type: 'failed', error: 'requestFailed' })).toBe(pack);
  });

  it.each([
    ['downloading', 99, 'downloading'],
    ['downloading', 100, 'ready'],
    ['failed', 41, 'failed'],
    ['failed', 100, 'ready'],
    ['notDownloaded', 41, 'paused'],
    ['ready', 99, 'paused'],
    ['ready', 0, 'notDownloaded'],
  ] as const)('makes a %s pack with %i of 100 tiles %s', (state, tilesDone, expectedState) => {
    expect(transitionPack(buildPack(state, 40), buildCountEvent(tilesDone))).toEqual(
      buildPack(expectedState, tilesDone),
    );
  });

  it('keeps only the tile total of a deleted pack', () => {
    expect(transitionPack(buildPack('failed', 40), { type: 'deleted' })).toEqual(buildPack('notDownloaded', 0));
  });
});

describe('calculatePercentDone', () => {
  it('stays below 100 while a tile is missing', () => {
    expect(calculatePercentDone({ tilesDone: 999, tilesTotal: 1000, bytesDone: 0 })).toBe(99);
  });

  it('is 0 before the tiles are listed', () => {
    expect(calculatePercentDone(EMPTY_PACK)).toBe(0);
  });
});
