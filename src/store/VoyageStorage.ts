import type { Store } from 'tinybase';

/** `savedAt` is an ISO 8601 timestamp and `json` is TinyBase content. */
export type Backup = { savedAt: string; json: string };

/** Where the store is persisted. Every method rejects when its read or write fails. */
export type VoyageStorage = {
  /** Returns the stored TinyBase content unparsed, or `null` when nothing has been saved. */
  readStoreJson: () => Promise<string | null>;
  saveStore: (store: Store) => Promise<void>;
  readBackup: () => Promise<Backup | null>;
  writeBackup: (backup: Backup) => Promise<void>;
  /** Renames the stored data, so that the next save starts a new file and the old one is kept. */
  archiveStoredData: () => Promise<void>;
  /** Returns the stored data byte for byte, readable or not. */
  exportStoredData: () => Promise<{ fileName: string; contents: Uint8Array | string }>;
};
