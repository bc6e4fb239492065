import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing, useTheme, type ColorName } from './theme';
import { Touchable, type Anchor } from './Touchable';
import { useControlFill, type ControlVariant } from './useControlFill';

export type ButtonProps = {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: (anchor: Anchor) => void;
  icon?: IconGlyph;
  variant?: ControlVariant;
  /** Overrides the variant's colour for the label and icon. */
  color?: ColorName;
  size?: 'regular' | 'large';
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'secondary',
  color,
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fillStyle, contentColor } = useControlFill(variant);
  const labelColor = color ?? contentColor;
  const isLarge = size === 'large';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isLarge && styles.large, isBusy && styles.busy, fillStyle, style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon glyph={icon} color={labelColor} size={isLarge ? sizes.icon : sizes.smallIcon} />}
      <Text variant={isLarge ? 'bodyLargeStrong' : 'bodyStrong'} color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  busy: { opacity: 1 },
  label: { flexShrink: 1, textAlign: 'center', fontVariant: ['proportional-nums'] },
});
