import { StyleSheet, Text, View } from 'react-native';
import { getDayColor, radii, shadows, useTheme } from '../../ui/theme';
import type { ScenePin } from '../scene/buildChartScene';
import { getPinMetrics } from './pinMetrics';

const ACTIVE_HALO_DIAMETER = 68;

type PinViewProps = { pin: ScenePin; fontScale: number };

/** A numbered pin. The parent centres it on the waypoint. */
export function PinView({ pin, fontScale }: PinViewProps) {
  const { scheme, colors } = useTheme();
  const { fill, numeral } = getDayColor(pin.dayNumber, scheme);
  const { diameter, discDiameter, hollowBorderWidth, fontSize } = getPinMetrics(pin, fontScale);
  const casingStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: colors.routeCasing,
    borderColor: colors.textPrimary,
  };
  const discStyle = {
    width: discDiameter,
    height: discDiameter,
    borderWidth: hollowBorderWidth,
    borderColor: fill,
    backgroundColor: pin.isHollow ? colors.routeCasing : fill,
  };
  const numeralStyle = { fontSize, color: pin.isHollow ? colors.textPrimary : numeral };
  return (
    <>
      {pin.isActive && <View style={[styles.circle, styles.activeHalo, { backgroundColor: fill }]} />}
      <View
        aria-hidden
        style={[styles.circle, pin.isSelected && styles.raised, pin.isBase && styles.ring, casingStyle]}
      >
        <View style={[styles.circle, discStyle]} />
        <Text allowFontScaling={false} style={[styles.numeral, numeralStyle]}>
          {pin.pinNumber}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
  activeHalo: { width: ACTIVE_HALO_DIAMETER, height: ACTIVE_HALO_DIAMETER, opacity: 0.16 },
  raised: { boxShadow: shadows.control },
  ring: { borderWidth: 1 },
  numeral: { fontWeight: '700', letterSpacing: -0.2 },
});
