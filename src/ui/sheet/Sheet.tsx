import { Pressable, StyleSheet, View } from 'react-native';
import { useLayout } from '../useLayout';
import { BottomSheetFrame } from './BottomSheetFrame';
import { PopoverFrame, type SheetFrameProps } from './PopoverFrame';

export type SheetProps = SheetFrameProps & {
  /** Called on a tap outside, a swipe down and the screen reader's escape gesture. */
  onDismiss: () => void;
};

/** A modal surface: a popover beside `anchor` in a wide window, else a bottom sheet. Render it last in a screen's root. */
export function Sheet({ onDismiss, ...frameProps }: SheetProps) {
  const { isWide } = useLayout();
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable testID="sheet-backdrop" accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {isWide ? <PopoverFrame {...frameProps} /> : <BottomSheetFrame {...frameProps} onSwipeDown={onDismiss} />}
    </View>
  );
}
