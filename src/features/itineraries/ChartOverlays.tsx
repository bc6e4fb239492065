import { View } from 'react-native';
import { ScaleBar } from '../../chart/ScaleBar';
import { COASTLINE_CREDIT } from '../../domain/disclaimer';
import type { Camera, Insets, Rect, Size } from '../../domain/geo';
import { CHART_THEMES } from '../../render/chartThemes';
import { useSetting } from '../../store/hooks';
import { CompassRose } from '../../ui/compassRose/CompassRose';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing, useTheme } from '../../ui/theme';
import { BackToListButton } from './BackToListButton';

const ROSE_RADIUS = 28;
const ROSE_OPACITY = { light: 0.58, dark: 0.8 };
const TOP_CORNER_SIZE = { width: 150, height: 145 };
const BOTTOM_CORNER_SIZE = { width: 310, height: 56 };

/** Returns the two corners that `ChartOverlays` occupies, for labels to avoid. */
export function listOverlayRects(chartSize: Size, { top, left, bottom }: Insets): Rect[] {
  return [
    { x: left, y: top, ...TOP_CORNER_SIZE },
    { x: left, y: chartSize.height - bottom - BOTTOM_CORNER_SIZE.height, ...BOTTOM_CORNER_SIZE },
  ];
}

export function ChartOverlays({ camera, insets }: { camera: Camera; insets: Insets }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const unit = useSetting('unit');
  return (
    <View style={[styles.overlays, insets]}>
      <BackToListButton />
      <View style={[styles.rose, { opacity: ROSE_OPACITY[scheme] }]}>
        <CompassRose radius={ROSE_RADIUS} color={CHART_THEMES[scheme].waterLabel} />
      </View>
      <ScaleBar camera={camera} unit={unit} />
      <View style={styles.notice}>
        <Text variant="chartCredit" color="textSecondary" allowFontScaling={false}>
          {`Not for navigation · ${COASTLINE_CREDIT}`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlays: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  rose: { flex: 1, paddingTop: spacing.sm, pointerEvents: 'none' },
  notice: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.chip,
    backgroundColor: colors.opaqueToolbarFill,
    pointerEvents: 'none',
  },
}));
