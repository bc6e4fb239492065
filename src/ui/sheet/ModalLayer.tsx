import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useScreenReader } from '../screenReader';
import type { Anchor } from '../Touchable';

type ModalLayerProps = PropsWithChildren<{ anchor?: Anchor; onDismiss: () => void }>;

/**
 * Covers the window and keeps touches and the screen reader inside `children`. A tap outside them calls `onDismiss`.
 * The layer takes the screen reader's focus on mount and returns it to `anchor` on unmount.
 */
export function ModalLayer({ anchor = null, onDismiss, children }: ModalLayerProps) {
  const { focusView } = useScreenReader();
  const layerRef = useRef<View>(null);

  useEffect(() => {
    if (layerRef.current) focusView(layerRef.current);
    return () => {
      if (anchor) focusView(anchor);
    };
  }, [anchor, focusView]);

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
