import type { Page } from '@playwright/test';
import { FILE_STORE_NAME, PACK_DATABASE_NAME } from '../../dev/browserPackFiles';
import { STATE_FILE_PATH } from '../../src/packs/packStore';
import { ESTIMATED_TILE_BYTES } from '../../src/packs/regionPack';
import { buildSeededPacks, type PackSeed } from '../../test/support/seedPacks';

/** Call before `openPreview`. The tiles have a realistic size but are not images, so they suit Settings alone. */
export async function seedPreviewPacks(page: Page, seeds: PackSeed[]): Promise<void> {
  await page.addInitScript(
    ({ databaseName, storeName, statePath, stateJson, tilePaths, tileSizeBytes }) => {
      const request = indexedDB.open(databaseName);
      request.onupgradeneeded = () => {
        const files = request.result.createObjectStore(storeName);
        files.put(new TextEncoder().encode(stateJson), statePath);
        tilePaths.forEach((path) => files.put(new Uint8Array(tileSizeBytes), path));
      };
    },
    {
      ...buildSeededPacks(seeds),
      databaseName: PACK_DATABASE_NAME,
      storeName: FILE_STORE_NAME,
      statePath: STATE_FILE_PATH,
      tileSizeBytes: ESTIMATED_TILE_BYTES,
    },
  );
}
