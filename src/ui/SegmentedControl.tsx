import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStyles, radii, shadows, sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

export type Segment<Value> = { value: Value; label: string; accessibilityLabel?: string; icon?: IconGlyph };

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, isTextLarge && styles.wrapping]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={segment.label}
            accessibilityRole="radio"
            accessibilityLabel={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {segment.icon && <Icon glyph={segment.icon} color={color} size={sizes.smallIcon} />}
              <Text variant={isSelected ? 'bodyStrong' : 'bodyMedium'} color={color}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.popover, backgroundColor: colors.controlFill },
  wrapping: { flexWrap: 'wrap' },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
  selectedSegment: { backgroundColor: colors.selectedSegmentFill, boxShadow: shadows.control },
}));
