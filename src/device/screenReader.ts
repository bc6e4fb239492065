import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../ui/screenReader';

/** VoiceOver ignores a view that is not mounted natively yet, or that is still fading in. */
const FOCUS_DELAY_MS = 300;

export const screenReader: ScreenReader = {
  focusView: (view) => setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), FOCUS_DELAY_MS),
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
