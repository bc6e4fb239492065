import { sumBy } from '../src/domain/collections';
import type { PackFiles } from '../src/packs/PackServices';

export const PACK_DATABASE_NAME = 'packs';
export const FILE_STORE_NAME = 'files';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const getDirectoryRange = (path: string) => IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);

/** Stands in for the file system with IndexedDB: one record per file, keyed by its path. */
export function createBrowserPackFiles(freeBytes: number): PackFiles {
  const openRequest = indexedDB.open(PACK_DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(FILE_STORE_NAME);
  const database = waitForResult(openRequest);

  async function runRequest<Result>(createRequest: (files: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
    const transaction = (await database).transaction(FILE_STORE_NAME, 'readwrite');
    return waitForResult(createRequest(transaction.objectStore(FILE_STORE_NAME)));
  }

  return {
    async listDirectory(path) {
      const keys = await runRequest((files) => files.getAllKeys(getDirectoryRange(path)));
      const contents = await runRequest<Uint8Array[]>((files) => files.getAll(getDirectoryRange(path)));
      return {
        fileNames: keys.map((key) => String(key).slice(path.length + 1)),
        sizeBytes: sumBy(contents, (bytes) => bytes.length),
      };
    },
    deleteDirectory: (path) => runRequest((files) => files.delete(getDirectoryRange(path))),
    readFile: async (path) => (await runRequest((files) => files.get(path))) ?? null,
    async writeFile(path, bytes) {
      await runRequest((files) => files.put(bytes, path));
    },
    async moveFile(sourcePath, destinationPath) {
      const bytes = await runRequest((files) => files.get(sourcePath));
      await runRequest((files) => files.put(bytes, destinationPath));
      await runRequest((files) => files.delete(sourcePath));
    },
    getFreeBytes: () => freeBytes,
  };
}
