import { View } from 'react-native';
import { ScaleBar } from '../../../chart/ScaleBar';
import { COASTLINE_CREDIT } from '../../../domain/disclaimer';
import type { Rect } from '../../../domain/geo';
import { useSetting } from '../../../store/hooks';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { useObservable } from '../../../ui/useObservable';
import type { ChartSource } from '../chart/useChartSource';
import { useCommands } from '../editing/CommandsProvider';
import { createFrameStyle } from './FloatingSurface';

/** The scale bar and the credit of the chart on screen. Apple's map carries its own attribution. */
export function ChartLegend({ frame, source }: { frame: Rect; source: ChartSource }) {
  const styles = useStyles();
  const camera = useObservable(useCommands().cameraController.camera);
  const unit = useSetting('unit');
  const credits = source.mapStyle ? [] : [COASTLINE_CREDIT, source.packTiles?.attribution];
  return (
    <View style={[createFrameStyle(frame), styles.legend]}>
      <ScaleBar camera={camera} unit={unit} />
      <View style={styles.credit}>
        <Text variant="chartCredit" color="textSecondary" allowFontScaling={false}>
          {['Not for navigation', ...new Set(credits.filter(Boolean))].join(' · ')}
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
    backgroundColor: colors.toolbarFill,
  },
}));
