import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Appearance } from 'react-native';
import { gazetteerPlaceNamer } from '../catalog';
import { CoastlineChart } from '../chart/CoastlineChart';
import type { Services } from '../services/Services';
import { observeConnectivity } from './connectivity';
import { databaseDirectory } from './databaseDirectory';
import { dialogs } from './dialogs';
import { observeDisplaySettings } from './displaySettings';
import { fileImport } from './fileImport';
import { playHaptic } from './haptics';
import { AppleMap } from './map/AppleMap';
import { createDevicePackServices } from './packServices';
import { DatePicker, TimePicker } from './pickers';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { createSqliteStorage } from './sqliteStorage';

async function readAssetBytes(asset: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}

export function createDeviceServices(): Services {
  return {
    ...createDevicePackServices(),
    storage: createSqliteStorage(databaseDirectory),
    isOnline: observeConnectivity(),
    displaySettings: observeDisplaySettings(),
    dialogs,
    sharing,
    fileImport,
    placeNamer: gazetteerPlaceNamer,
    playHaptic,
    screenReader,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    readAssetBytes,
    DatePicker,
    TimePicker,
    BuiltInChart: CoastlineChart,
    OnlineMap: AppleMap,
  };
}
