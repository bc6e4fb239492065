import { createContext, use, useEffect } from 'react';
import type { View } from 'react-native';

export type ScreenReader = {
  /** Moves the cursor to `view`, or to the first element inside it. */
  focusView: (view: View) => void;
  /** Speaks `text` after anything that is being spoken. */
  announceText: (text: string) => void;
};

/** The actions of a control with the role "adjustable". */
export const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const ScreenReaderContext = createContext<ScreenReader>({
  focusView: () => undefined,
  announceText: () => undefined,
});

export function useScreenReader(): ScreenReader {
  return use(ScreenReaderContext);
}

/** Speaks `message` each time it changes to a non-empty text. */
export function useAnnouncement(message: string | null | undefined): void {
  const { announceText } = useScreenReader();
  useEffect(() => {
    if (message) announceText(message);
  }, [announceText, message]);
}
