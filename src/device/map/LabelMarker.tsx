import { memo } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { ChartLabel } from '../../chart/labels/ChartLabel';
import { LabelView } from '../../chart/labels/LabelView';
import { convertToLatLng } from './mapRegion';
import { MARKER_LAYERS } from './markerLayers';

type LabelMarkerProps = ChartLabel & { onPress: (label: ChartLabel) => void };

export const LabelMarker = memo(function LabelMarker({ onPress, ...label }: LabelMarkerProps) {
  const { width, height } = label;
  return (
    <Marker
      // A native marker never shrinks, so each size is a new marker.
      key={`${width}x${height}`}
      coordinate={convertToLatLng(label)}
      centerOffset={{ x: label.offsetX, y: label.offsetY }}
      zIndex={MARKER_LAYERS.label}
      stopPropagation
      onPress={() => onPress(label)}
    >
      <View aria-hidden collapsable={false} style={{ width, height }}>
        <LabelView label={label} />
      </View>
    </Marker>
  );
});
