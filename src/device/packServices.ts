import { Directory, File, Paths } from 'expo-file-system';
import type { PackFiles, PackServices } from '../packs/PackServices';
import { parseTileHost } from '../packs/tileHost';

// Packs are in Documents, because iOS can purge Caches while the boat has no connection.
const getDirectory = (path: string) => new Directory(Paths.document, 'packs', path);
const getFile = (path: string) => new File(Paths.document, 'packs', path);

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

const packFiles: PackFiles = {
  async listDirectory(path) {
    const { files, size } = getDirectory(path).info();
    return { fileNames: files ?? [], sizeBytes: size ?? 0 };
  },
  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(path, bytes) {
    createParentDirectory(path);
    getFile(path).write(bytes);
  },
  async moveFile(sourcePath, destinationPath) {
    createParentDirectory(destinationPath);
    await getFile(sourcePath).move(getFile(destinationPath), { overwrite: true });
  },
  // iOS returns null when it cannot read the attributes of the volume.
  getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,
};

export function createDevicePackServices(): PackServices {
  return {
    tileHost: parseTileHost(process.env.EXPO_PUBLIC_TILE_URL_TEMPLATE, process.env.EXPO_PUBLIC_TILE_ATTRIBUTION),
    packFiles,
  };
}
