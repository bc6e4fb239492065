import { AccessibilityInfo } from 'react-native';
import { createObservable, type Observable } from '../domain/observable';
import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from '../ui/displaySettings';

export function observeDisplaySettings(): Observable<DisplaySettings> {
  const settings = createObservable(DEFAULT_DISPLAY_SETTINGS);
  const setMotion = (isMotionReduced: boolean) => settings.setValue({ ...settings.getValue(), isMotionReduced });
  const setTransparency = (isTransparencyReduced: boolean) =>
    settings.setValue({ ...settings.getValue(), isTransparencyReduced });

  AccessibilityInfo.addEventListener('reduceMotionChanged', setMotion);
  AccessibilityInfo.addEventListener('reduceTransparencyChanged', setTransparency);
  void AccessibilityInfo.isReduceMotionEnabled().then(setMotion);
  void AccessibilityInfo.isReduceTransparencyEnabled().then(setTransparency);
  return settings;
}
