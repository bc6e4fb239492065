import { createContext, use } from 'react';

/** The system's accessibility settings that change how the app draws. */
export type DisplaySettings = { isMotionReduced: boolean; isTransparencyReduced: boolean };

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = { isMotionReduced: false, isTransparencyReduced: false };

export const DisplaySettingsContext = createContext(DEFAULT_DISPLAY_SETTINGS);

export function useDisplaySettings(): DisplaySettings {
  return use(DisplaySettingsContext);
}
