import type { SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Backup, VoyageStorage } from '../store/VoyageStorage';

export const STORE_FILE_NAME = 'voyages.db';
// A separate file, so that the backup survives damage to the store's file.
const BACKUP_FILE_NAME = 'voyages-backup.db';
const STORE_TABLE_NAME = 'tinybase';

/** The directory that holds the database files. */
export type DatabaseDirectory = {
  /** Creates the file when it does not exist. */
  openDatabase: (fileName: string) => Promise<SQLiteDatabase>;
  readFile: (fileName: string) => Promise<Uint8Array>;
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
};

// TinyBase's save() resolves after a failed write unless its error callback throws.
function rethrowError(error: unknown): never {
  throw error;
}

async function readFirstRow<Row>(database: SQLiteDatabase, tableName: string): Promise<Row | null> {
  const tables = await database.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table' AND name = ?", [
    tableName,
  ]);
  if (tables.length === 0) return null;
  const [row] = await database.getAllAsync<Row>(`SELECT * FROM ${tableName}`, []);
  return row ?? null;
}

export function createSqliteStorage(directory: DatabaseDirectory): VoyageStorage {
  // No connection outlives its operation, so a file is always closed when it is renamed or exported.
  async function runWithDatabase<Result>(
    fileName: string,
    runOperation: (database: SQLiteDatabase) => Promise<Result>,
  ) {
    const database = await directory.openDatabase(fileName);
    try {
      return await runOperation(database);
    } finally {
      await database.closeAsync();
    }
  }

  return {
    readStoreJson: () =>
      runWithDatabase(STORE_FILE_NAME, async (database) => {
        const row = await readFirstRow<{ store: unknown }>(database, STORE_TABLE_NAME);
        // A row whose column is missing or NULL is unreadable data, not an absence of data.
        return row && String(row.store);
      }),
    saveStore: (store) =>
      runWithDatabase(STORE_FILE_NAME, async (database) => {
        const persister = createExpoSqlitePersister(store, database, STORE_TABLE_NAME, undefined, rethrowError);
        await persister.save().finally(persister.destroy);
      }),
    readBackup: () => runWithDatabase(BACKUP_FILE_NAME, (database) => readFirstRow<Backup>(database, 'backup')),
    writeBackup: ({ savedAt, json }) =>
      runWithDatabase(BACKUP_FILE_NAME, async (database) => {
        await database.getAllAsync('CREATE TABLE IF NOT EXISTS backup (savedAt TEXT NOT NULL, json TEXT NOT NULL)', []);
        await database.getAllAsync('REPLACE INTO backup (rowid, savedAt, json) VALUES (1, ?, ?)', [savedAt, json]);
      }),
    archiveStoredData: () => directory.renameFile(STORE_FILE_NAME, `voyages-damaged-${Date.now()}.db`),
    exportStoredData: async () => ({ fileName: STORE_FILE_NAME, contents: await directory.readFile(STORE_FILE_NAME) }),
  };
}
