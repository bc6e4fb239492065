import { match, P } from 'ts-pattern';
import {
  calculatePercentDone,
  estimateRemainingBytes,
  type PackError,
  type RegionPack,
} from '../../../packs/regionPack';

const BYTES_PER_MEGABYTE = 1_000_000;
const NO_BREAK_SPACE = '\u00A0';

/** The parts of a status line are separated by a dot. A part with a `tone` has a colour and an icon. */
export type StatusPart = { text: string; tone?: 'success' | 'danger' };

export const BUILT_IN: StatusPart = { text: 'Built in' };
export const WAITING_STATUS: StatusPart[] = [BUILT_IN, { text: 'waiting to download' }];

const ERROR_EXPLANATIONS: Record<PackError, string> = {
  offline: 'There is no connection. Tap Retry when you are back online.',
  requestFailed: "The map provider didn't send the map. Check your connection, or try again later.",
  accessRefused: 'The map provider refused access. Try again later, or check for an app update.',
  notImage: 'The network sent something other than a map. This Wi-Fi may need you to sign in first.',
  storageFull: 'This device is nearly full. Free some space or delete another detailed map.',
  storageFailed: "The map couldn't be saved on this device.",
};

/** Rounds up, so that stored tiles never read "0 MB". */
export function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}

function formatOffer(pack: RegionPack): string {
  const size = formatMegabytes(estimateRemainingBytes(pack)).replace(' ', NO_BREAK_SPACE);
  return pack.tilesTotal > 0 ? `detailed map about ${size}` : 'detailed map';
}

function formatFailure(pack: RegionPack): string {
  const progress = pack.tilesDone > 0 ? ` at ${calculatePercentDone(pack)}%` : '';
  return match(pack.error)
    .with('offline', () => (pack.tilesDone > 0 ? `Went offline${progress}` : 'No connection'))
    .with('accessRefused', () => `Access refused${progress}`)
    .with('notImage', () => 'Check Wi-Fi sign-in')
    .with('storageFull', () => 'Not enough space')
    .with('storageFailed', () => "Couldn't save the map")
    .with('requestFailed', P.nullish, () => `Download failed${progress}`)
    .exhaustive();
}

export function formatPackStatus(pack: RegionPack): StatusPart[] {
  const storedSize = { text: formatMegabytes(pack.bytesDone) };
  const percent = `${calculatePercentDone(pack)}%`;
  return match(pack.state)
    .returnType<StatusPart[]>()
    .with('notDownloaded', () => [BUILT_IN, { text: formatOffer(pack) }])
    .with('downloading', () => [BUILT_IN, { text: `downloading ${percent}` }, storedSize])
    .with('paused', () => [BUILT_IN, { text: `download paused at ${percent}` }])
    .with('failed', () => [BUILT_IN, { text: formatFailure(pack), tone: 'danger' }])
    .with('ready', () => [{ text: 'Detailed map ready', tone: 'success' }, storedSize])
    .exhaustive();
}

export function describeRegionStatus(regionName: string, status: StatusPart[]): string {
  return [regionName, ...status.map(({ text }) => text)].join(', ');
}

/** Says how much of a paused or failed pack is stored, and why it failed. */
export function explainStoppedPack(pack: RegionPack): string {
  const totalSize = formatMegabytes(pack.bytesDone + estimateRemainingBytes(pack));
  const progress = `${formatMegabytes(pack.bytesDone)} of about ${totalSize} downloaded.`;
  return pack.error ? `${progress} ${ERROR_EXPLANATIONS[pack.error]}` : progress;
}

export function explainDeletion(sizeBytes: number): string {
  return `This frees ${formatMegabytes(sizeBytes)}. The built-in chart and your voyages stay.`;
}
