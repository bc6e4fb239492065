import { createContext, use, useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Anchor } from '../Touchable';

export type FocusScreenReader = (view: View) => void;

export const FocusScreenReaderContext = createContext<FocusScreenReader>(() => undefined);

/** Moves the screen reader to `targetRef` on mount, and back to `anchor` on unmount. */
export function useScreenReaderFocus(targetRef: RefObject<View | null>, anchor: Anchor): void {
  const focusScreenReader = use(FocusScreenReaderContext);
  useEffect(() => {
    if (targetRef.current) focusScreenReader(targetRef.current);
    return () => {
      if (anchor) focusScreenReader(anchor);
    };
  }, [anchor, focusScreenReader, targetRef]);
}
