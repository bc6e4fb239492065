import { createContext, use, useEffect, useRef, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Anchor } from '../Touchable';

/** Moves the screen reader to `view`, or to the first element inside it. */
export type FocusScreenReader = (view: View) => void;

export const FocusScreenReaderContext = createContext<FocusScreenReader>(() => undefined);

type ModalLayerProps = PropsWithChildren<{ anchor?: Anchor; onDismiss: () => void }>;

/**
 * Covers the window and keeps touches and the screen reader inside `children`. A tap outside them calls `onDismiss`.
 * The layer takes the screen reader's focus on mount and returns it to `anchor` on unmount.
 */
export function ModalLayer({ anchor = null, onDismiss, children }: ModalLayerProps) {
  const focusScreenReader = use(FocusScreenReaderContext);
  const layerRef = useRef<View>(null);

  useEffect(() => {
    if (layerRef.current) focusScreenReader(layerRef.current);
    return () => {
      if (anchor) focusScreenReader(anchor);
    };
  }, [anchor, focusScreenReader]);

  return (
    <View
      ref={layerRef}
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable testID="modal-backdrop" accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
