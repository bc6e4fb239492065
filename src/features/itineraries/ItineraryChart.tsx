import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChartViewHandle } from '../../chart/ChartViewProps';
import { buildChartScene } from '../../chart/scene/buildChartScene';
import { createInsetRect, fitCamera, type Insets, type Size } from '../../domain/geo';
import { listRouteCoordinates, type DayRoute, type VoyageRoute } from '../../domain/voyage';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/hooks';
import { useDisplaySettings } from '../../ui/displaySettings';
import { useObservable } from '../../ui/useObservable';
import { ChartOverlays, listOverlayRects } from './ChartOverlays';

type ItineraryChartProps = {
  route: VoyageRoute;
  selectedDay: DayRoute | undefined;
  /** The width of the window's right edge that the panel covers. */
  coveredWidth: number;
};

/** Of the shorter side of the uncovered chart. */
const FIT_PADDING_RATIO = 0.17;
const CAMERA_DURATION_MS = 600;

const ignoreEvent = () => undefined;
const READ_ONLY_PROPS = {
  isReadOnly: true,
  onPress: ignoreEvent,
  onPinPress: ignoreEvent,
  onPinDragStart: ignoreEvent,
  onPinDrag: ignoreEvent,
  onPinDragEnd: ignoreEvent,
};

function addFitPadding(size: Size, insets: Insets): Insets {
  const { width, height } = createInsetRect(size, insets);
  const padding = FIT_PADDING_RATIO * Math.min(width, height);
  const { top, right, bottom, left } = insets;
  return { top: top + padding, right: right + padding, bottom: bottom + padding, left: left + padding };
}

/** Fills the window with the built-in chart, framed on `selectedDay` or else on the whole route. */
export function ItineraryChart({ route, selectedDay, coveredWidth }: ItineraryChartProps) {
  const { BuiltInChart, isOnline: connectivity } = useServices();
  const isOnline = useObservable(connectivity);
  const { isMotionReduced } = useDisplaySettings();
  const unit = useSetting('unit');
  const size = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const chartRef = useRef<ChartViewHandle>(null);

  const coveredInsets = useMemo(() => ({ ...safeArea, right: coveredWidth }), [safeArea, coveredWidth]);
  const controlRects = useMemo(() => listOverlayRects(size, safeArea), [size, safeArea]);
  const scene = useMemo(
    () => buildChartScene({ route, selectedDayId: selectedDay?.day.id ?? null, activeWaypointId: null, unit }),
    [route, selectedDay, unit],
  );
  const fittedCamera = useMemo(
    () => fitCamera(listRouteCoordinates(selectedDay ?? route), size, addFitPadding(size, coveredInsets)),
    [route, selectedDay, size, coveredInsets],
  );
  const [settledCamera, setSettledCamera] = useState(fittedCamera);

  useEffect(() => {
    chartRef.current?.moveCamera(fittedCamera, isMotionReduced ? 0 : CAMERA_DURATION_MS);
  }, [fittedCamera, isMotionReduced]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <BuiltInChart
        ref={chartRef}
        scene={scene}
        size={size}
        initialCamera={fittedCamera}
        coveredInsets={coveredInsets}
        controlRects={controlRects}
        isOnline={isOnline}
        loadRasterTile={null}
        onCameraSettle={setSettledCamera}
        {...READ_ONLY_PROPS}
      />
      <ChartOverlays camera={settledCamera} insets={coveredInsets} />
    </View>
  );
}
