import { Asset } from 'expo-asset';
import { gazetteerPlaceNamer } from '../src/catalog';
import { createObservable, type Observable } from '../src/domain/observable';
import type { Services } from '../src/services/Services';
import { browserStorage } from './browserStorage';
import { dialogs } from './dialogs';
import { fileImport } from './fileImport';
import { createPreviewPackServices } from './packServices';
import { DatePicker, TimePicker } from './pickers';
import { sharing } from './sharing';
import { WheelZoomChart } from './WheelZoomChart';

function observeConnectivity(): Observable<boolean> {
  const isOnline = createObservable(navigator.onLine);
  window.addEventListener('online', () => isOnline.setValue(true));
  window.addEventListener('offline', () => isOnline.setValue(false));
  return isOnline;
}

async function readAssetBytes(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function createPreviewServices(): Services {
  return {
    ...createPreviewPackServices(),
    storage: browserStorage,
    isOnline: observeConnectivity(),
    displaySettings: createObservable({
      isMotionReduced: matchMedia('(prefers-reduced-motion: reduce)').matches,
      isTransparencyReduced: matchMedia('(prefers-reduced-transparency: reduce)').matches,
    }),
    dialogs,
    sharing,
    fileImport,
    placeNamer: gazetteerPlaceNamer,
    // A browser has no haptics, no system views to theme and no VoiceOver cursor.
    playHaptic: () => undefined,
    setSystemAppearance: () => undefined,
    screenReader: { focusView: () => undefined, announceText: () => undefined },
    readAssetBytes,
    DatePicker,
    TimePicker,
    BuiltInChart: WheelZoomChart,
    OnlineMap: null,
  };
}
