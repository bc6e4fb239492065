import { StyleSheet, View } from 'react-native';
import { ChartLegend } from '../../chart/ChartLegend';
import { ChartRose } from '../../chart/ChartRose';
import { COASTLINE_CREDIT } from '../../domain/disclaimer';
import type { Camera, Insets, Rect, Size } from '../../domain/geo';
import { useSetting } from '../../store/hooks';
import { spacing } from '../../ui/theme';
import { BackToListButton } from './BackToListButton';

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
  const unit = useSetting('unit');
  return (
    <View style={[styles.overlays, insets]}>
      <BackToListButton />
      <View style={styles.rose}>
        <ChartRose />
      </View>
      <ChartLegend camera={camera} unit={unit} credits={[COASTLINE_CREDIT]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  rose: { flex: 1, paddingTop: spacing.sm, pointerEvents: 'none' },
});
