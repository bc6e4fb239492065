import { type } from 'arktype';
import { match, P } from 'ts-pattern';

/** An assumed average for a coastal map tile. The real size depends on the host. */
export const ESTIMATED_TILE_BYTES = 20_000;

const countSchema = type('number.integer >= 0');

export const regionPackSchema = type({
  state: "'notDownloaded' | 'downloading' | 'paused' | 'ready' | 'failed'",
  error: "'offline' | 'requestFailed' | 'accessRefused' | 'notImage' | 'storageFull' | 'storageFailed' | null",
  tilesDone: countSchema,
  /** 0 until the tiles of the pack have been listed. */
  tilesTotal: countSchema,
  bytesDone: countSchema,
  /** Of the packs in state "downloading", the one with the lowest value runs and the others wait. */
  queueIndex: countSchema,
});

export type RegionPack = typeof regionPackSchema.infer;
export type PackError = NonNullable<RegionPack['error']>;
export type PackProgress = Pick<RegionPack, 'tilesDone' | 'tilesTotal' | 'bytesDone'>;

export type PackEvent =
  | { type: 'requested'; queueIndex: number }
  | { type: 'paused' }
  | { type: 'failed'; error: PackError }
  | { type: 'tilesCounted'; progress: PackProgress }
  | { type: 'deleted' };

export const EMPTY_PACK: RegionPack = {
  state: 'notDownloaded',
  error: null,
  tilesDone: 0,
  tilesTotal: 0,
  bytesDone: 0,
  queueIndex: 0,
};

const isComplete = ({ tilesDone, tilesTotal }: PackProgress) => tilesDone === tilesTotal;

/** A pack with no stored tile has nothing to resume. */
function pausePack(pack: RegionPack): RegionPack {
  return { ...pack, state: pack.tilesDone === 0 ? 'notDownloaded' : 'paused' };
}

/** Returns `pack` itself for an event that does not apply to its state. */
export function transitionPack(pack: RegionPack, event: PackEvent): RegionPack {
  return match({ state: pack.state, ...event })
    .returnType<RegionPack>()
    .with({ type: 'requested', state: P.union('notDownloaded', 'paused', 'failed') }, ({ queueIndex }) => ({
      ...pack,
      state: 'downloading',
      error: null,
      queueIndex,
    }))
    .with({ type: 'paused', state: 'downloading' }, () => pausePack(pack))
    .with({ type: 'failed', state: 'downloading' }, ({ error }) => ({ ...pack, state: 'failed', error }))
    .with({ type: 'tilesCounted', progress: P.when(isComplete) }, ({ progress }) => ({
      ...EMPTY_PACK,
      ...progress,
      state: 'ready',
    }))
    .with({ type: 'tilesCounted', state: P.union('downloading', 'failed') }, ({ progress }) => ({
      ...pack,
      ...progress,
    }))
    .with({ type: 'tilesCounted' }, ({ progress }) => pausePack({ ...pack, ...progress }))
    .with({ type: 'deleted' }, () => ({ ...EMPTY_PACK, tilesTotal: pack.tilesTotal }))
    .otherwise(() => pack);
}

export function estimateRemainingBytes({ tilesDone, tilesTotal }: PackProgress): number {
  return (tilesTotal - tilesDone) * ESTIMATED_TILE_BYTES;
}

/** Rounds down, so that only a complete pack reads 100. */
export function calculatePercentDone({ tilesDone, tilesTotal }: PackProgress): number {
  return tilesTotal === 0 ? 0 : Math.floor((100 * tilesDone) / tilesTotal);
}

/** Whether the pack waits for Retry. */
export function isPackStopped({ state }: RegionPack): boolean {
  return state === 'paused' || state === 'failed';
}
