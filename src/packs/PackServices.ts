export type TileHost = {
  /** Contains `{z}` with either `{x}` and `{y}`, or `{lat}` and `{lon}`. It may hold an API key, so never log it. */
  urlTemplate: string;
  /** Empty when the host requires none. */
  attribution: string;
  /** Defaults to the global `fetch`. */
  fetch?: typeof fetch;
};

export type DirectoryListing = { fileNames: string[]; sizeBytes: number };

/** The directory that holds every pack. Paths are relative to it, and missing parent directories are created. */
export type PackFiles = {
  /** A directory that does not exist is listed as empty. */
  listDirectory: (path: string) => Promise<DirectoryListing>;
  deleteDirectory: (path: string) => Promise<void>;
  /** Resolves to `null` when the file does not exist. */
  readFile: (path: string) => Promise<Uint8Array | null>;
  /** Not atomic: a failure can leave part of `bytes` in the file. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  getFreeBytes: () => number;
};

export type PackServices = {
  /** `null` in a build that offers no packs. */
  tileHost: TileHost | null;
  packFiles: PackFiles;
};
