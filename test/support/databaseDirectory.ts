import type { SQLiteDatabase } from 'expo-sqlite';
import { Database, type BindValues } from 'node-sqlite3-wasm';
import { mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { STORE_FILE_NAME, type DatabaseDirectory } from '../../src/device/sqliteStorage';

export type TestDatabaseDirectory = DatabaseDirectory & {
  path: string;
  /** While true, SQLite rejects every write. */
  isReadOnly: boolean;
  /** Replaces the stored TinyBase content with `json`, valid or not. */
  writeStoreJson: (json: string) => void;
};

const createdPaths: string[] = [];
afterAll(() => createdPaths.forEach((path) => rmSync(path, { recursive: true, force: true })));

/** A temporary directory of real SQLite files, behind the two expo-sqlite methods that the app calls. */
export function createTestDatabaseDirectory(): TestDatabaseDirectory {
  const path = mkdtempSync(join(tmpdir(), 'voyage-planner-'));
  createdPaths.push(path);
  return {
    path,
    isReadOnly: false,
    async openDatabase(fileName) {
      const database = new Database(join(path, fileName));
      if (this.isReadOnly) database.exec('PRAGMA query_only = ON');
      const connection = {
        getAllAsync: async (sql: string, parameters: BindValues) => database.all(sql, parameters),
        closeAsync: async () => database.close(),
      };
      return connection as unknown as SQLiteDatabase;
    },
    readFile: async (fileName) => new Uint8Array(readFileSync(join(path, fileName))),
    renameFile: async (fileName, newFileName) => renameSync(join(path, fileName), join(path, newFileName)),
    writeStoreJson(json) {
      const database = new Database(join(path, STORE_FILE_NAME));
      database.exec('CREATE TABLE IF NOT EXISTS tinybase (_id PRIMARY KEY, store)');
      database.run("REPLACE INTO tinybase VALUES ('_', ?)", [json]);
      database.close();
    },
  };
}
