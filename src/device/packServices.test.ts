import { storeTile } from '../packs/tileFiles';
import { createDevicePackServices } from './packServices';

// These tests run on the in-memory file system that expo-file-system provides for Jest.
const { packFiles } = createDevicePackServices();
const tile = { z: 8, x: 82, y: 114 };
const bytes = new Uint8Array([1, 2, 3]);

it('reads a stored tile', async () => {
  await storeTile(packFiles, 'abacos', tile, bytes);
  expect(await packFiles.readFile('abacos/8-82-114')).toEqual(bytes);
});

it('lists the names and size of the stored tiles', async () => {
  await storeTile(packFiles, 'exumas', tile, bytes);
  expect(await packFiles.listDirectory('exumas')).toEqual({ fileNames: ['8-82-114'], sizeBytes: 3 });
});

it('lists a directory that does not exist as empty', async () => {
  expect(await packFiles.listDirectory('ionian')).toEqual({ fileNames: [], sizeBytes: 0 });
});

it('deletes the tiles with their directory', async () => {
  await storeTile(packFiles, 'phuket', tile, bytes);
  await packFiles.deleteDirectory('phuket');
  expect(await packFiles.readFile('phuket/8-82-114')).toBeNull();
});

it('accepts the deletion of a directory that does not exist', async () => {
  await expect(packFiles.deleteDirectory('saronic')).resolves.toBeUndefined();
});
