import { readFileSync } from 'node:fs';

/** The `readAssetBytes` service for Jest. `asset` is the output of assetTransformer.js. */
export async function readTestAssetBytes(asset: unknown): Promise<Uint8Array> {
  return new Uint8Array(readFileSync((asset as { uri: string }).uri));
}
