import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';
import type { OnlineMapProps } from '../../chart/ChartViewProps';
import type { ChartLabel } from '../../chart/labels/ChartLabel';
import { useLabelLayout } from '../../chart/labels/useLabelLayout';
import { useActiveDraggedPin } from '../../chart/pins/useActiveDraggedPin';
import { useDeferredPinNumbers } from '../../chart/pins/useDeferredPinNumbers';
import type { ScenePin } from '../../chart/scene/buildChartScene';
import { pickCoordinate, type Coordinate } from '../../domain/geo';
import { CHART_THEMES } from '../../render/chartThemes';
import { sizes, spacing, useTheme } from '../../ui/theme';
import { useStableCallback } from '../../ui/useStableCallback';
import { LabelMarker } from './LabelMarker';
import { PinMarker } from './PinMarker';
import { RouteOverlays } from './RouteOverlays';
import { useMapCamera } from './useMapCamera';
import { useMapFrame } from './useMapFrame';
import { useMapPress } from './useMapPress';

const MAP_TYPES = { map: 'mutedStandard', satellite: 'hybrid' } as const;
const FIXED_MAP_PROPS: MapViewProps = {
  // A region gives the zoom only while the map is north up and flat.
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  // In metres. An omitted bound would reach MapKit as 0.
  cameraZoomRange: { minCenterCoordinateDistance: 200, maxCenterCoordinateDistance: 60_000_000 },
  pointsOfInterestFilter: ['marina', 'beach'],
};

export function AppleMap(parentProps: OnlineMapProps) {
  const props = useActiveDraggedPin(parentProps);
  const { scene, size, coveredInsets, mapStyle, onPress, onPinPress, onPinDragStart, onPinDrag, onPinDragEnd } = props;
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const frame = useMapFrame(size, coveredInsets);
  const { initialRegion, settledCamera, handleMapReady, handleRegionChangeComplete } = useMapCamera(
    mapRef,
    frame,
    props,
  );
  const { labels, space } = useLabelLayout(props, settledCamera);
  const pins = useDeferredPinNumbers(scene.pins);
  const { recordMarkerTouch, handleMapPress } = useMapPress(space.viewport, onPress);

  const pinHandlers = {
    onPress: useStableCallback((pin: ScenePin) => {
      recordMarkerTouch(pin, sizes.minTouchTarget);
      onPinPress(pin.waypointId);
    }),
    onDragStart: useStableCallback(onPinDragStart),
    onDrag: useStableCallback(onPinDrag),
    onDragEnd: useStableCallback((waypointId: string, coordinate: Coordinate) => {
      recordMarkerTouch(coordinate, sizes.minTouchTarget);
      onPinDragEnd(waypointId, coordinate);
    }),
  };

  const handleLabelPress = useStableCallback((label: ChartLabel) => {
    recordMarkerTouch(label, Math.hypot(label.offsetX, label.offsetY) + Math.hypot(label.width, label.height) / 2);
    if (label.kind === 'leg') onPress(pickCoordinate(label));
    else onPinPress(label.waypointId);
  });

  // The background shows behind the sheet's corners, and below the map while the sheet is dragged down.
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: CHART_THEMES[scheme].sea }]}>
      <MapView
        {...FIXED_MAP_PROPS}
        ref={mapRef}
        testID="apple-map"
        style={{ height: frame.mapHeight }}
        mapType={MAP_TYPES[mapStyle]}
        userInterfaceStyle={scheme}
        // An inset of 0 keeps MapKit's own position. The logo is at the bottom left, which the panel never covers.
        legalLabelInsets={{ top: 0, bottom: 0, left: 0, right: coveredInsets.right + spacing.md }}
        initialRegion={initialRegion}
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={handleMapPress}
      >
        <RouteOverlays legs={scene.legs} />
        {labels.map((label) => (
          <LabelMarker key={label.id} {...label} onPress={handleLabelPress} />
        ))}
        {pins.map((pin) => (
          <PinMarker key={pin.waypointId} {...pin} {...pinHandlers} fontScale={space.fontScale} />
        ))}
      </MapView>
    </View>
  );
}
