import { useRef, type ReactNode, type RefObject } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { opacities, sizes } from './theme';

/** The control that a menu, popover or share sheet points at. */
export type Anchor = View | null;

export type TouchableProps = Omit<PressableProps, 'onPress' | 'style' | 'children' | 'disabled'> & {
  ref?: RefObject<View | null>;
  accessibilityLabel: string;
  onPress: (anchor: Anchor) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a label, a 44-point target, and pressed and disabled states. */
export function Touchable({ ref, onPress, isDisabled = false, style, ...props }: TouchableProps) {
  const ownRef = useRef<View>(null);
  const viewRef = ref ?? ownRef;
  return (
    <Pressable
      ref={viewRef}
      accessibilityRole="button"
      disabled={isDisabled}
      onPress={() => onPress(viewRef.current)}
      style={({ pressed }) => [styles.target, isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.minTouchTarget, minHeight: sizes.minTouchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
