import { router } from 'expo-router';
import Pointer from 'lucide-react-native/icons/pointer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { isChartAvailableOffline } from '../../../chart/chartCoverage';
import type { Rect } from '../../../domain/geo';
import { useAutosave, useSetting } from '../../../store/hooks';
import { spacing } from '../../../ui/theme';
import { MessagePill } from '../../../ui/toast/MessagePill';
import { useObservable } from '../../../ui/useObservable';
import type { ChartSource } from '../chart/useChartSource';
import { useCommands } from '../editing/CommandsProvider';
import type { ControlLayout } from '../layout/controlLayout';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { useHasWaypoints } from '../state/usePlan';
import { SaveFailureBanner } from './SaveFailureBanner';
import { StatusBanner } from './StatusBanner';

/** Shows the most urgent notice only. */
function TopNotice({ source }: { source: ChartSource }) {
  const { size, coveredInsets } = usePlannerLayout();
  const hasWaypoints = useHasWaypoints();
  const camera = useObservable(useCommands().cameraController.camera);
  const hasSaveFailed = useObservable(useAutosave().hasFailed);
  const hasAcceptedDisclaimer = useSetting('hasAcceptedDisclaimer');

  if (hasSaveFailed) return <SaveFailureBanner />;
  if (!source.isMapReachable && !isChartAvailableOffline(camera, size, coveredInsets)) {
    return (
      <StatusBanner
        icon={WifiOff}
        title="Chart unavailable offline here"
        detail="Waypoints and times still work."
        actionLabel="Regions"
        onAction={() => router.navigate('/settings/regions')}
      />
    );
  }
  if (!hasWaypoints && hasAcceptedDisclaimer)
    return <MessagePill icon={Pointer} text="Tap the chart to place your first waypoint" />;
  return null;
}

type ChartNoticesProps = {
  source: ChartSource;
  controlLayout: ControlLayout;
  /** Reports the strip of the chart that holds the notice, or `null` when there is none. */
  onFrameChange: (frame: Rect | null) => void;
};

/** The banner or hint under the top toolbars. */
export function ChartNotices({ source, controlLayout, onFrameChange }: ChartNoticesProps) {
  const { visibleFrame, isChartHidden } = usePlannerLayout();
  if (isChartHidden) return null;
  const { arrangement, frames } = controlLayout;
  const lowestToolbar = arrangement === 'tabletPortrait' ? frames.history : frames.navigation;
  const top = lowestToolbar.y + lowestToolbar.height + spacing.md;
  return (
    <View
      testID="chart-notices"
      onLayout={({ nativeEvent: { layout } }) => onFrameChange(layout.height > 0 ? layout : null)}
      style={[styles.notices, { left: visibleFrame.x, width: visibleFrame.width, top }]}
    >
      <TopNotice source={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
