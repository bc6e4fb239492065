import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { UnitSystem } from '../domain/format';
import type { Camera } from '../domain/geo';
import { Text } from '../ui/Text';
import { createStyles, radii, spacing } from '../ui/theme';
import { ScaleBar } from './ScaleBar';

type ChartLegendProps = { camera: Camera; unit: UnitSystem; credits: readonly string[]; style?: StyleProp<ViewStyle> };

/** The scale bar over "Not for navigation" and the credits of the data on screen. */
export function ChartLegend({ camera, unit, credits, style }: ChartLegendProps) {
  const styles = useStyles();
  return (
    <View style={[styles.legend, style]}>
      <ScaleBar camera={camera} unit={unit} />
      <View style={styles.credit}>
        <Text variant="chartCredit" color="textSecondary" allowFontScaling={false}>
          {['Not for navigation', ...new Set(credits)].join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  legend: { justifyContent: 'flex-end', alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'none' },
  credit: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.chip,
    backgroundColor: colors.opaqueToolbarFill,
  },
}));
