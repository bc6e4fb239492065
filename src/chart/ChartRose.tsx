import { memo } from 'react';
import { View } from 'react-native';
import { CHART_THEMES } from '../render/chartThemes';
import { CompassRose } from '../ui/compassRose/CompassRose';
import { useTheme } from '../ui/theme';

const RADIUS = 28;
const OPACITY = { light: 0.58, dark: 0.8 };

/** The small compass rose in the corner of a live chart. */
export const ChartRose = memo(function ChartRose() {
  const { scheme } = useTheme();
  return (
    <View style={{ opacity: OPACITY[scheme] }}>
      <CompassRose radius={RADIUS} color={CHART_THEMES[scheme].waterLabel} />
    </View>
  );
});
