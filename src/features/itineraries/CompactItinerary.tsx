import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChartThumbnail } from '../../chart/thumbnail/ChartThumbnail';
import { listRouteCoordinates, type VoyageRoute } from '../../domain/voyage';
import { buildThumbnailOverlay } from '../../render/renderThumbnail';
import { Text } from '../../ui/Text';
import { createStyles, radii, shadows, sizes, spacing, useTheme } from '../../ui/theme';
import { BackToListButton } from './BackToListButton';
import { ItineraryDescription } from './ItineraryDescription';
import type { ItineraryPreview } from './itineraryPreview';
import { StartingPlanFooter } from './StartingPlanFooter';

const CHART_HEIGHT_RATIO = 0.49;
/** Keeps the route clear of the status bar above it and the sheet below it. */
const ROUTE_PADDING_RATIO = 0.18;
const NAVIGATION_BAR_HEIGHT = sizes.minTouchTarget + 2 * spacing.sm;
const SHEET_PADDING = 20;

function OverviewChart({ route, height }: { route: VoyageRoute; height: number }) {
  const { scheme } = useTheme();
  const subject = useMemo(
    () => ({
      coordinates: listRouteCoordinates(route),
      paddingRatio: ROUTE_PADDING_RATIO,
      overlay: buildThumbnailOverlay(route, scheme),
    }),
    [route, scheme],
  );
  return <ChartThumbnail subject={subject} style={{ height }} />;
}

/** The chart scrolls away with the text, which leaves a phone's whole height for reading. */
export function CompactItinerary({ preview }: { preview: ItineraryPreview }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const chartHeight = Math.round(useWindowDimensions().height * CHART_HEIGHT_RATIO);
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const opaqueBarScrollOffset = chartHeight - radii.sheet - safeArea.top - NAVIGATION_BAR_HEIGHT;
  return (
    <View style={styles.screen}>
      <View style={[styles.navigationBar, isBarOpaque && styles.opaqueBar, { paddingTop: safeArea.top + spacing.sm }]}>
        <BackToListButton />
        {isBarOpaque && (
          <Text aria-hidden variant="title2" numberOfLines={1} style={styles.barTitle}>
            {preview.itinerary.destination}
          </Text>
        )}
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsBarOpaque(nativeEvent.contentOffset.y > opaqueBarScrollOffset)}
      >
        <OverviewChart route={preview.route} height={chartHeight} />
        <View style={styles.sheet}>
          <ItineraryDescription preview={preview} />
        </View>
      </ScrollView>
      <StartingPlanFooter
        itinerary={preview.itinerary}
        style={{ paddingHorizontal: SHEET_PADDING, paddingBottom: Math.max(safeArea.bottom, spacing.md) }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  navigationBar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaqueBar: { backgroundColor: colors.surface, boxShadow: shadows.card },
  barTitle: { flex: 1 },
  sheet: {
    marginTop: -radii.sheet,
    padding: SHEET_PADDING,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
}));
