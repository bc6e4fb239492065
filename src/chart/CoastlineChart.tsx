import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createViewport, type Camera } from '../domain/geo';
import { CHART_THEMES } from '../render/chartThemes';
import { useTheme } from '../ui/theme';
import { useStableCallback } from '../ui/useStableCallback';
import { useCameraCommands } from './camera/useCameraCommands';
import { useChartCamera } from './camera/useChartCamera';
import { ChartCanvas } from './canvas/ChartCanvas';
import { useLettering } from './canvas/useLettering';
import { useRouteLines } from './canvas/useRouteLines';
import type { BuiltInChartProps } from './ChartViewProps';
import { usePinTargets } from './gestures/pinTargets';
import { useChartGesture } from './gestures/useChartGesture';
import { useLabelLayout } from './labels/useLabelLayout';
import { LabelLayer } from './markers/LabelLayer';
import { PinLayer } from './markers/PinLayer';
import { sortPinsBottomToTop } from './pins/pinMetrics';
import { useActiveDraggedPin } from './pins/useActiveDraggedPin';
import type { ChartSource } from './tiles/renderChartTile';

function useChartSource({ isOnline, loadRasterTile }: BuiltInChartProps): ChartSource {
  const theme = CHART_THEMES[useTheme().scheme];
  const pixelRatio = useWindowDimensions().scale;
  return useMemo(
    () => ({ theme, pixelRatio, isOnline, loadRasterTile }),
    [theme, pixelRatio, isOnline, loadRasterTile],
  );
}

/** The built-in engraved chart. To the screen reader it is one image, because the panel offers every edit. */
export function CoastlineChart(parentProps: BuiltInChartProps) {
  const props = useActiveDraggedPin(parentProps);
  const { ref, scene, size, initialCamera, isReadOnly = false, onCameraSettle } = props;
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const handleCameraSettle = useStableCallback((nextCamera: Camera) => {
    setSettledCamera(nextCamera);
    onCameraSettle(nextCamera);
  });
  const camera = useChartCamera(createViewport(initialCamera, size), handleCameraSettle);
  useCameraCommands(camera, ref, size);

  const layout = useLabelLayout(props, settledCamera);
  const { fontScale } = layout.space;
  const stackedPins = useMemo(() => sortPinsBottomToTop(scene.pins), [scene.pins]);
  const pinTargets = usePinTargets(isReadOnly ? [] : stackedPins, fontScale);
  const { gesture, draggedPin } = useChartGesture(camera, pinTargets, props);

  const source = useChartSource(props);
  const lettering = useLettering(layout, source);
  const routeLines = useRouteLines(scene.legs);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="built-in-chart"
        accessible
        role="img"
        aria-label="Chart of the voyage"
        style={[styles.chart, { backgroundColor: source.theme.sea }]}
      >
        <ChartCanvas
          camera={camera}
          source={source}
          lettering={lettering}
          routeLines={routeLines}
          draggedPin={draggedPin}
        />
        <LabelLayer layout={layout} viewport={camera.viewport} />
        <PinLayer pins={scene.pins} fontScale={fontScale} viewport={camera.viewport} draggedPin={draggedPin} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { position: 'absolute', inset: 0, overflow: 'hidden' } });
