import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout, Marker, type MapMarker } from 'react-native-maps';
import type { ChartViewProps } from '../../chart/ChartViewProps';
import { PinView } from '../../chart/pins/PinView';
import type { ScenePin } from '../../chart/scene/buildChartScene';
import { sizes } from '../../ui/theme';
import { convertFromLatLng, convertToLatLng } from './mapRegion';
import { MARKER_LAYERS } from './markerLayers';

type PinMarkerProps = ScenePin & {
  fontScale: number;
  onPress: (pin: ScenePin) => void;
  onDragStart: ChartViewProps['onPinDragStart'];
  onDrag: ChartViewProps['onPinDrag'];
  onDragEnd: ChartViewProps['onPinDragEnd'];
};

export const PinMarker = memo(function PinMarker(props: PinMarkerProps) {
  const { fontScale, onPress, onDragStart, onDrag, onDragEnd, ...pin } = props;
  // MapKit owns the marker during a drag. A new coordinate would make it jump, and a new key would end the drag.
  const [pinAtDragStart, setPinAtDragStart] = useState<ScenePin | null>(null);
  const markerPin = pinAtDragStart ?? pin;
  const layer = markerPin.isSelected ? MARKER_LAYERS.selectedPin : MARKER_LAYERS.pin;
  const markerRef = useRef<MapMarker>(null);

  function handlePress() {
    // Even the empty callout takes the touches above the pin for as long as it is open.
    markerRef.current?.hideCallout();
    onPress(pin);
  }

  return (
    <Marker
      ref={markerRef}
      key={layer}
      testID={`pin-${pin.pinNumber}`}
      title={`Waypoint ${pin.pinNumber}, ${pin.name}`}
      coordinate={convertToLatLng(markerPin)}
      zIndex={layer}
      draggable
      isPreselected
      stopPropagation
      onPress={handlePress}
      onDragStart={() => {
        setPinAtDragStart(pin);
        onDragStart(pin.waypointId);
      }}
      onDrag={({ nativeEvent }) => onDrag(pin.waypointId, convertFromLatLng(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => {
        setPinAtDragStart(null);
        onDragEnd(pin.waypointId, convertFromLatLng(nativeEvent.coordinate));
      }}
    >
      <View collapsable={false} style={styles.root}>
        <PinView pin={pin} fontScale={fontScale} />
      </View>
      {/* `title` is for VoiceOver. An empty tooltip replaces the bubble that it would open on a tap. */}
      <Callout tooltip />
    </Marker>
  );
});

const styles = StyleSheet.create({
  // The marker takes its size from this view, and moves off its coordinate when that size changes.
  root: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
});
