import type { ComponentType } from 'react';
import type { PlaceNamer } from '../catalog';
import type { BuiltInChartProps, OnlineMapProps } from '../chart/ChartViewProps';
import type { Observable } from '../domain/observable';
import type { PackServices } from '../packs/PackServices';
import type { Settings } from '../store/schemas';
import type { VoyageStorage } from '../store/VoyageStorage';
import type { DisplaySettings } from '../ui/displaySettings';
import type { ScreenReader } from '../ui/screenReader';
import type { Anchor } from '../ui/Touchable';

export type MenuItem = { label: string; isDestructive?: boolean; isDisabled?: boolean; onSelect: () => void };
export type Menu = { title?: string; items: MenuItem[]; anchor: Anchor };
export type Confirmation = { title: string; message: string; confirmLabel: string };

export type Dialogs = {
  showMenu: (menu: Menu) => void;
  /** Asks before a destructive action. Resolves to `false` on Cancel. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
};

/** Both methods resolve when the share sheet closes, whether or not the user shared anything. */
export type Sharing = {
  /** The extension of `fileName` gives the file's type. */
  shareFile: (file: { fileName: string; contents: Uint8Array | string }, anchor: Anchor) => Promise<void>;
  /** Prints `html` on A4 pages. It must inline its images and fonts. */
  sharePdf: (document: { fileName: string; html: string }, anchor: Anchor) => Promise<void>;
};

export type ImportedFile = {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
  /** Deletes the app's temporary copy, never the user's original. */
  deleteCopy: () => void;
};

export type FileImport = {
  /** Resolves to the URI of the chosen file, or `null` on Cancel. */
  pickFile: () => Promise<string | null>;
  /** `uri` comes from `pickFile` or from "Open in". Throws when there is no such file. */
  openFile: (uri: string) => ImportedFile;
};

export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'warning';
export type DatePickerProps = { isoDate: string; onChange: (isoDate: string) => void };
export type TimePickerProps = { minuteOfDay: number; onChange: (minuteOfDay: number) => void };

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = PackServices & {
  storage: VoyageStorage;
  isOnline: Observable<boolean>;
  displaySettings: Observable<DisplaySettings>;
  dialogs: Dialogs;
  sharing: Sharing;
  fileImport: FileImport;
  placeNamer: PlaceNamer;
  playHaptic: (kind: HapticKind) => void;
  screenReader: ScreenReader;
  /** Applies the appearance setting to system views: alerts, menus, pickers and the keyboard. */
  setSystemAppearance: (appearance: Settings['appearance']) => void;
  /** `asset` is an imported font or image. */
  readAssetBytes: (asset: number) => Promise<Uint8Array>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  BuiltInChart: ComponentType<BuiltInChartProps>;
  /** `null` where Apple's map does not exist. */
  OnlineMap: ComponentType<OnlineMapProps> | null;
};
