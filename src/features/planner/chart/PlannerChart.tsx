import { useMemo } from 'react';
import type { ChartViewProps } from '../../../chart/ChartViewProps';
import { buildChartScene } from '../../../chart/scene/buildChartScene';
import type { Rect } from '../../../domain/geo';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../store/hooks';
import { useSelector } from '../../../ui/useObservable';
import { useCommands } from '../editing/CommandsProvider';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { getActiveWaypointId, usePlannerState } from '../state/plannerState';
import { useLiveValue, usePlanValue } from '../state/usePlan';
import { RefusedTapRing } from './RefusedTapRing';
import { useChartGestures } from './useChartGestures';
import type { ChartSource } from './useChartSource';

/** Gives the voyage's scene, camera and gestures to whichever chart component `source` selects. */
export function PlannerChart({ source, controlRects }: { source: ChartSource; controlRects: readonly Rect[] }) {
  const { OnlineMap, BuiltInChart } = useServices();
  const { cameraController } = useCommands();
  const { size, coveredInsets } = usePlannerLayout();
  const route = useLiveValue((figures) => figures.route);
  const selectedDayId = usePlanValue(({ selectedDay }) => selectedDay.day.id);
  const { gestureHandlers, refusedTap } = useChartGestures();
  const activeWaypointId = useSelector(usePlannerState().activity, getActiveWaypointId);
  const unit = useSetting('unit');
  const scene = useMemo(
    () => buildChartScene({ route, selectedDayId, activeWaypointId, unit }),
    [route, selectedDayId, activeWaypointId, unit],
  );

  const chartProps: ChartViewProps = {
    ...gestureHandlers,
    ref: cameraController.attachChart,
    initialCamera: cameraController.camera.getValue(),
    onCameraSettle: cameraController.recordSettledCamera,
    scene,
    size,
    coveredInsets,
    controlRects,
  };
  return (
    <>
      {OnlineMap && source.mapStyle ? (
        <OnlineMap {...chartProps} mapStyle={source.mapStyle} onReady={source.markMapReady} />
      ) : (
        <BuiltInChart
          {...chartProps}
          isOnline={source.isMapReachable}
          loadRasterTile={source.packTiles?.loadRasterTile ?? null}
        />
      )}
      {refusedTap && <RefusedTapRing key={refusedTap.sequenceNumber} point={refusedTap.point} />}
    </>
  );
}
