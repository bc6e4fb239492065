import { REGIONS } from '../catalog/regions';
import { sumBy } from '../domain/collections';
import type { PackFiles } from './PackServices';
import { listStoredTiles } from './tileFiles';

export async function measureAllPackBytes(files: PackFiles): Promise<number> {
  const listings = await Promise.all(REGIONS.map(({ id }) => listStoredTiles(files, id)));
  return sumBy(listings, ({ sizeBytes }) => sizeBytes);
}

/** For a build with no `PackManager`. The next build that has one corrects the state file from the tile files. */
export async function deleteAllPackFiles(files: PackFiles): Promise<void> {
  for (const { id } of REGIONS) await files.deleteDirectory(id);
}
