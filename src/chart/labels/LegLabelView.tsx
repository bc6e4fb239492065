import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, Text, View } from 'react-native';
import { DayBadge } from '../../ui/DayBadge';
import { Icon } from '../../ui/Icon';
import { radii, shadows, useTheme, type ColorName } from '../../ui/theme';
import type { LegLabel } from './ChartLabel';
import { LEG_LABEL_METRICS } from './labelMetrics';

function getLabelColors({ isSelected, crossesLand }: LegLabel): { fill: ColorName; text: ColorName } {
  if (isSelected) {
    return crossesLand ? { fill: 'warning', text: 'onPrimary' } : { fill: 'legLabelFill', text: 'textPrimary' };
  }
  return crossesLand
    ? { fill: 'warningFill', text: 'warning' }
    : { fill: 'legLabelSecondaryFill', text: 'textSecondary' };
}

export function LegLabelView({ label }: { label: LegLabel }) {
  const { colors } = useTheme();
  const { width, height, fontSize, isSelected, crossesLand, pennantDayNumber } = label;
  const { fill, text } = getLabelColors(label);
  const capsuleStyle = { width, height, backgroundColor: colors[fill], borderColor: colors.border };
  return (
    <View testID="leg-label" style={[styles.capsule, isSelected && styles.raised, capsuleStyle]}>
      {pennantDayNumber !== null && <DayBadge dayNumber={pennantDayNumber} width={LEG_LABEL_METRICS.pennantWidth} />}
      {crossesLand && <Icon glyph={TriangleAlert} color={text} size={LEG_LABEL_METRICS.iconSize} />}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[isSelected ? styles.selectedText : styles.otherText, { fontSize, color: colors[text] }]}
      >
        {label.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: LEG_LABEL_METRICS.gap,
    borderRadius: radii.capsule,
  },
  raised: { borderWidth: StyleSheet.hairlineWidth, boxShadow: shadows.control },
  selectedText: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  otherText: { fontWeight: '500', fontVariant: ['tabular-nums'] },
});
