import { View } from 'react-native';
import { UNITS, type UnitSystem } from '../domain/format';
import type { Camera } from '../domain/geo';
import { Text } from '../ui/Text';
import { createStyles, radii, spacing } from '../ui/theme';
import { calculateScale } from './calculateScale';

type ScaleBarProps = { camera: Camera; unit: UnitSystem };

export function ScaleBar({ camera, unit }: ScaleBarProps) {
  const styles = useStyles();
  const { distance, width } = calculateScale(camera, unit);
  return (
    <View aria-hidden testID="scale-bar" style={styles.capsule}>
      <View style={[styles.bar, { width }]}>
        <View style={styles.filledSegment} />
        <View style={styles.filledSegment} />
      </View>
      <Text variant="scaleLabel" allowFontScaling={false}>
        {`${distance} ${UNITS[unit].distanceSymbol}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  capsule: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    height: 20,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.opaqueToolbarFill,
    pointerEvents: 'none',
  },
  bar: { flexDirection: 'row', height: 5, borderWidth: 1, borderColor: colors.textPrimary },
  filledSegment: { width: '25%', marginRight: '25%', backgroundColor: colors.textPrimary },
}));
