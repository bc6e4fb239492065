import { Skia } from '@shopify/react-native-skia';
import { sumBy } from '../../src/domain/collections';
import { TILE_SIZE } from '../../src/domain/geo';
import type { PackFiles, TileHost } from '../../src/packs/PackServices';

export const TEST_TILE_COLOR = '#FF00FF';

type TestPackFiles = PackFiles & { contents: Map<string, Uint8Array>; freeBytes: number };

type TestTileHost = TileHost & {
  answeredUrls: string[];
  /** Once `answeredUrls` has this length, requests get no response. */
  responseLimit: number;
};

/** Returns a square PNG filled with `TEST_TILE_COLOR`. */
export function createTilePng(sizePixels = TILE_SIZE): Uint8Array<ArrayBuffer> {
  const surface = Skia.Surface.Make(sizePixels, sizePixels);
  if (!surface) throw new Error(`Skia.Surface.Make returned null for sizePixels ${sizePixels}`);
  surface.getCanvas().clear(Skia.Color(TEST_TILE_COLOR));
  return new Uint8Array(surface.makeImageSnapshot().encodeToBytes());
}

export function createTestPackFiles(contents = new Map<string, Uint8Array>()): TestPackFiles {
  const listEntries = (directoryPath: string) => [...contents].filter(([path]) => path.startsWith(`${directoryPath}/`));
  return {
    contents,
    freeBytes: Infinity,
    getFreeBytes() {
      return this.freeBytes;
    },
    listDirectory: async (directoryPath) => ({
      fileNames: listEntries(directoryPath).map(([path]) => path.slice(directoryPath.length + 1)),
      sizeBytes: sumBy(listEntries(directoryPath), ([, bytes]) => bytes.length),
    }),
    deleteDirectory: async (directoryPath) => listEntries(directoryPath).forEach(([path]) => contents.delete(path)),
    readFile: async (path) => contents.get(path) ?? null,
    writeFile: async (path, bytes) => void contents.set(path, bytes),
    async moveFile(sourcePath, destinationPath) {
      const bytes = contents.get(sourcePath);
      if (!bytes) throw new Error(`sourcePath must name a file; received "${sourcePath}"`);
      contents.set(destinationPath, bytes).delete(sourcePath);
    },
  };
}

/** Answers in the test process, with no network request. */
export function createTestTileHost(): TestTileHost {
  let tilePng: Uint8Array<ArrayBuffer> | undefined;
  const host: TestTileHost = {
    urlTemplate: 'http://localhost/tiles/{z}/{x}/{y}',
    attribution: '© Test Tiles',
    answeredUrls: [],
    responseLimit: Infinity,
    async fetch(input) {
      if (host.answeredUrls.length >= host.responseLimit) return new Promise<never>(() => undefined);
      host.answeredUrls.push(new Request(input).url);
      tilePng ??= createTilePng();
      return new Response(tilePng);
    },
  };
  return host;
}

export function createTestPackServices(): { tileHost: TileHost | null; packFiles: TestPackFiles } {
  return { tileHost: createTestTileHost(), packFiles: createTestPackFiles() };
}
