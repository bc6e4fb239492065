import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSqliteStorage, STORE_FILE_NAME } from '../src/device/sqliteStorage';
import { renameVoyage } from '../src/domain/voyage';
import { createAutosave } from '../src/store/autosave';
import { loadStore, replaceStoredData } from '../src/store/loadStore';
import { archiveInvalidVoyages, getActiveVoyage, listSavedVoyages } from '../src/store/voyageList';
import format1Content from './fixtures/storage-format-1.json';
import { createTestDatabaseDirectory } from './support/databaseDirectory';

const [format1Tables, format1Values] = format1Content;
const FORMAT_1_JSON = JSON.stringify(format1Content);

function createStorageHolding(json) {
  const directory = createTestDatabaseDirectory();
  directory.writeStoreJson(json);
  return { directory, storage: createSqliteStorage(directory), storePath: join(directory.path, STORE_FILE_NAME) };
}

function buildJsonWithVoyageRow(row) {
  return JSON.stringify([{ ...format1Tables, voyages: { ...format1Tables.voyages, damaged: row } }, format1Values]);
}

describe('loading', () => {
  it('opens a blank voyage on the first launch', async () => {
    const { store } = await loadStore(createSqliteStorage(createTestDatabaseDirectory()));
    expect(getActiveVoyage(store)).toMatchObject({ name: 'Untitled voyage', days: [{ waypoints: [] }] });
  });

  it.each(Object.keys(format1Tables))('opens the table %s of storage format 1 whole', async (tableId) => {
    const { store } = await loadStore(createStorageHolding(FORMAT_1_JSON).storage);
    expect(store[tableId].listRecords()).toEqual(
      Object.values(format1Tables[tableId]).map(({ json }) => JSON.parse(json)),
    );
  });

  it.each([
    ['corrupt JSON', FORMAT_1_JSON.slice(0, 200), 'unreadable'],
    ['an empty string', '', 'unreadable'],
    ['JSON of another shape', '{"voyages":[]}', 'unreadable'],
    ['a table that is not a record of rows', '[{"voyages":"lost"},{"formatVersion":1}]', 'unreadable'],
    ['content without a format version', JSON.stringify([format1Tables, {}]), 'unreadable'],
    ['a newer format', JSON.stringify([format1Tables, { formatVersion: 2 }]), 'newerFormat'],
  ])('refuses %s and leaves it stored', async (_name, json, expectedStatus) => {
    const { storage } = createStorageHolding(json);
    expect((await loadStore(storage)).status).toBe(expectedStatus);
    expect(await storage.readStoreJson()).toBe(json);
  });
});

describe('an invalid voyage', () => {
  const invalidRow = { json: '{"name": "Cut off' };

  it('does not hide the others', async () => {
    const { store } = await loadStore(createStorageHolding(buildJsonWithVoyageRow(invalidRow)).storage);
    expect(listSavedVoyages(store)).toMatchObject([{ id: 'voyage-1' }]);
  });

  it('survives the next save byte for byte', async () => {
    const { storage } = createStorageHolding(buildJsonWithVoyageRow(invalidRow));
    await storage.saveStore((await loadStore(storage)).store.tinybaseStore);
    expect(JSON.parse(await storage.readStoreJson())[0].voyages.damaged).toEqual(invalidRow);
  });

  it('survives the next save when it is not a TinyBase row', async () => {
    const { storage } = createStorageHolding(buildJsonWithVoyageRow('Split to Vis'));
    await storage.saveStore((await loadStore(storage)).store.tinybaseStore);
    expect(await storage.readStoreJson()).toContain('Split to Vis');
  });

  it('is part of the next backup once it is archived', async () => {
    const { storage } = createStorageHolding(buildJsonWithVoyageRow(invalidRow));
    const { store } = await loadStore(storage);
    archiveInvalidVoyages(store);
    await storage.saveStore(store.tinybaseStore);
    await loadStore(storage);
    expect(JSON.parse((await storage.readBackup()).json)[0].archivedVoyages.damaged).toEqual(invalidRow);
  });

  it('keeps the load from replacing the backup', async () => {
    const { storage, directory } = createStorageHolding(FORMAT_1_JSON);
    await loadStore(storage);
    directory.writeStoreJson(buildJsonWithVoyageRow(invalidRow));
    await loadStore(storage);
    expect((await storage.readBackup()).json).toBe(FORMAT_1_JSON);
  });
});

describe('the backup', () => {
  const damagedBytes = 'not a database '.repeat(100);

  async function restoreAfterFileDamage() {
    const { storage, directory, storePath } = createStorageHolding(FORMAT_1_JSON);
    await loadStore(storage);
    writeFileSync(storePath, damagedBytes);
    await replaceStoredData(storage, (await loadStore(storage)).backup.store);
    return { storage, directory };
  }

  it('restores the voyages after the database file is damaged', async () => {
    const { storage } = await restoreAfterFileDamage();
    expect(getActiveVoyage((await loadStore(storage)).store).id).toBe('voyage-1');
  });

  it('keeps the damaged file when it is restored', async () => {
    const { directory } = await restoreAfterFileDamage();
    const archiveName = readdirSync(directory.path).find((fileName) => fileName.startsWith('voyages-damaged-'));
    expect(readFileSync(join(directory.path, archiveName), 'utf8')).toBe(damagedBytes);
  });

  it('is offered when the database file has disappeared', async () => {
    const { storage, storePath } = createStorageHolding(FORMAT_1_JSON);
    await loadStore(storage);
    rmSync(storePath);
    expect(await loadStore(storage)).toMatchObject({ status: 'unreadable', backup: { voyageCount: 1 } });
  });
});

describe('autosave', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startAutosave() {
    const { storage, directory } = createStorageHolding(FORMAT_1_JSON);
    const { store } = await loadStore(storage);
    const autosave = createAutosave(store.tinybaseStore, storage);
    autosave.watchChanges();
    const renameActiveVoyage = (name) => store.history.commitEdit(renameVoyage(getActiveVoyage(store), name));
    return { storage, directory, autosave, renameActiveVoyage };
  }

  it('saves 500 ms after a change', async () => {
    const { storage, renameActiveVoyage } = await startAutosave();
    renameActiveVoyage('Renamed');
    await jest.advanceTimersByTimeAsync(500);
    expect(await storage.readStoreJson()).toContain('Renamed');
  });

  it('restarts the delay at each change', async () => {
    const { storage, renameActiveVoyage } = await startAutosave();
    renameActiveVoyage('First');
    await jest.advanceTimersByTimeAsync(499);
    renameActiveVoyage('Second');
    await jest.advanceTimersByTimeAsync(499);
    expect(await storage.readStoreJson()).toBe(FORMAT_1_JSON);
  });

  it('leaves the stored data intact when a write fails', async () => {
    const { storage, directory, autosave, renameActiveVoyage } = await startAutosave();
    directory.isReadOnly = true;
    renameActiveVoyage('Renamed');
    await autosave.flushChanges();
    expect(await storage.readStoreJson()).toBe(FORMAT_1_JSON);
  });

  it('saves the change of a failed write on retry', async () => {
    const { storage, directory, autosave, renameActiveVoyage } = await startAutosave();
    directory.isReadOnly = true;
    renameActiveVoyage('Renamed');
    await autosave.flushChanges();
    directory.isReadOnly = false;
    await autosave.flushChanges();
    expect(await storage.readStoreJson()).toContain('Renamed');
  });
});
