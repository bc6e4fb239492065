import type { PlaceNamer } from '../../src/catalog';
import { CoastlineChart } from '../../src/chart/CoastlineChart';
import { dialogs } from '../../src/device/dialogs';
import { AppleMap } from '../../src/device/map/AppleMap';
import { DatePicker, TimePicker } from '../../src/device/pickers';
import { createSqliteStorage } from '../../src/device/sqliteStorage';
import { createObservable } from '../../src/domain/observable';
import type { Services, Sharing } from '../../src/services/Services';
import { DEFAULT_DISPLAY_SETTINGS } from '../../src/ui/displaySettings';
import { createTestDatabaseDirectory } from './databaseDirectory';
import { createTestFileImport } from './fileImport';
import { createTestPackServices } from './packServices';
import { readTestAssetBytes } from './readTestAssetBytes';

/** Returns `name` for every position, or nothing without one. */
export function createFakePlaceNamer(name?: string): PlaceNamer {
  return { nameFor: () => name };
}

/** The phone's own map, dialogs, pickers and storage code, with fakes for what has no implementation under Jest. */
export function createTestServices() {
  const databaseDirectory = createTestDatabaseDirectory();
  return {
    ...createTestPackServices(),
    databaseDirectory,
    storage: createSqliteStorage(databaseDirectory),
    isOnline: createObservable(true),
    displaySettings: createObservable(DEFAULT_DISPLAY_SETTINGS),
    dialogs,
    sharing: {
      shareFile: jest.fn<Promise<void>, Parameters<Sharing['shareFile']>>(async () => undefined),
      sharePdf: jest.fn<Promise<void>, Parameters<Sharing['sharePdf']>>(async () => undefined),
    },
    fileImport: createTestFileImport(),
    placeNamer: createFakePlaceNamer(),
    playHaptic: jest.fn(),
    setSystemAppearance: jest.fn(),
    screenReader: { focusView: jest.fn(), announceText: jest.fn() },
    readAssetBytes: readTestAssetBytes,
    DatePicker,
    TimePicker,
    BuiltInChart: CoastlineChart as Services['BuiltInChart'],
    OnlineMap: AppleMap as Services['OnlineMap'],
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
