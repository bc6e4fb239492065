import { createStore, type Content, type Store } from 'tinybase';
import { DEFAULT_SPEED_KNOTS, type Voyage } from '../domain/voyage';
import { createRecordTable, type RecordTable } from './recordTable';
import {
  settingsSchema,
  shareDraftSchema,
  viewStateSchema,
  voyageSchema,
  type Settings,
  type ShareDraft,
  type VoyageViewState,
} from './schemas';
import { createUndoHistory, type UndoHistory } from './undoHistory';

export const STORAGE_FORMAT_VERSION = 1;
const SETTINGS_ROW_ID = 'app';

const DEFAULT_SETTINGS: Settings = {
  unit: 'nautical',
  defaultSpeedKnots: DEFAULT_SPEED_KNOTS,
  appearance: 'system',
  chartLayer: 'map',
  activeVoyageId: null,
  lastLaunchRegion: null,
  hasAcceptedDisclaimer: false,
};

export type AppStore = {
  /** The content that autosave persists. */
  tinybaseStore: Store;
  voyages: RecordTable<Voyage>;
  viewStates: RecordTable<VoyageViewState>;
  shareDrafts: RecordTable<ShareDraft>;
  settings: RecordTable<Settings>;
  history: UndoHistory;
};

export function createAppStore(content: Content = [{}, { formatVersion: STORAGE_FORMAT_VERSION }]): AppStore {
  const tinybaseStore = createStore().setContent(content);
  const voyages = createRecordTable<Voyage>(tinybaseStore, 'voyages', voyageSchema, ({ id }) => id);
  return {
    tinybaseStore,
    voyages,
    viewStates: createRecordTable(tinybaseStore, 'viewStates', viewStateSchema, ({ voyageId }) => voyageId),
    shareDrafts: createRecordTable(tinybaseStore, 'shareDrafts', shareDraftSchema, ({ voyageId }) => voyageId),
    settings: createRecordTable(tinybaseStore, 'settings', settingsSchema, () => SETTINGS_ROW_ID),
    history: createUndoHistory(voyages),
  };
}

export function getSettings(store: AppStore): Settings {
  return store.settings.getRecord(SETTINGS_ROW_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(store: AppStore, fields: Partial<Settings>): void {
  store.settings.setRecord({ ...getSettings(store), ...fields });
}

export function updateViewState(store: AppStore, voyageId: string, fields: Partial<VoyageViewState>): void {
  const emptyViewState = {
    voyageId,
    selectedDayId: null,
    lastCameraLat: null,
    lastCameraLon: null,
    lastCameraZoom: null,
  };
  store.viewStates.setRecord({ ...emptyViewState, ...store.viewStates.getRecord(voyageId), ...fields });
}
