import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useTheme } from '../../ui/theme';
import type { NameLabel } from './ChartLabel';
import { NAME_LABEL_METRICS } from './labelMetrics';

/** Text has no stroke, so the halo is four shifted copies. */
const HALO_TRANSFORMS = [-1, 1].flatMap((translateX) => [-1, 1].map((translateY) => [{ translateX }, { translateY }]));
/** The width of a label is an estimate. A wider text box keeps a name that exceeds it from wrapping. */
const TEXT_BOX_WIDTH_RATIO = 1.5;
const ALIGN_ITEMS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export function NameLabelView({ label }: { label: NameLabel }) {
  const { colors } = useTheme();
  const { text, width, height, fontSize, textAlign, isSelected } = label;
  const textStyle: TextStyle = {
    width: width * TEXT_BOX_WIDTH_RATIO,
    fontSize,
    lineHeight: fontSize * NAME_LABEL_METRICS.lineHeightRatio,
    fontWeight: isSelected ? '700' : '600',
    textAlign,
    color: colors.textPrimary,
  };
  const haloStyle = { color: colors.legLabelSecondaryFill };
  return (
    <View testID="name-label" style={{ width, height, alignItems: ALIGN_ITEMS[textAlign] }}>
      {HALO_TRANSFORMS.map((transform, index) => (
        <Text key={index} allowFontScaling={false} style={[styles.layer, textStyle, haloStyle, { transform }]}>
          {text}
        </Text>
      ))}
      <Text allowFontScaling={false} style={[styles.layer, textStyle]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
