import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radii, spacing, useTheme, type ColorName } from './theme';
import { Touchable, type Anchor } from './Touchable';

const TONE_COLORS = {
  secondary: { fill: 'controlFill', text: 'accent' },
  primary: { fill: 'primaryFill', text: 'onPrimary' },
  warning: { fill: 'warning', text: 'onPrimary' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

type ChipProps = { label: string; tone: keyof typeof TONE_COLORS; onPress: (anchor: Anchor) => void };

/** A small button inside a row. Its touch target is taller than its fill. */
export const Chip = memo(function Chip({ label, tone, onPress }: ChipProps) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        <Text variant="footnoteStrong" color={text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderCurve: 'continuous',
  },
});
