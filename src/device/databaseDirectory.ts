import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseDirectory } from './sqliteStorage';

// expo-sqlite keeps its files in Documents/SQLite.
const getDatabaseFile = (fileName: string) => new File(Paths.document, 'SQLite', fileName);

export const databaseDirectory: DatabaseDirectory = {
  openDatabase: (fileName) => openDatabaseAsync(fileName, { useNewConnection: true }),
  readFile: (fileName) => getDatabaseFile(fileName).bytes(),
  renameFile: (fileName, newFileName) => getDatabaseFile(fileName).move(getDatabaseFile(newFileName)),
};
