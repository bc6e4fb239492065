import { useMemo, useState } from 'react';
import type { Coordinate } from '../../domain/geo';
import type { ChartViewProps } from '../ChartViewProps';

/** Returns `props` with a scene in which the pin being dragged is active, and so enlarged. */
export function useActiveDraggedPin<Props extends ChartViewProps>(props: Props): Props {
  const [draggedWaypointId, setDraggedWaypointId] = useState<string | null>(null);
  const scene = useMemo(() => {
    const pins = props.scene.pins.map((pin) =>
      pin.waypointId === draggedWaypointId ? { ...pin, isActive: true } : pin,
    );
    return { ...props.scene, pins };
  }, [props.scene, draggedWaypointId]);
  return {
    ...props,
    scene,
    onPinDragStart(waypointId: string) {
      setDraggedWaypointId(waypointId);
      props.onPinDragStart(waypointId);
    },
    onPinDragEnd(waypointId: string, coordinate: Coordinate) {
      setDraggedWaypointId(null);
      props.onPinDragEnd(waypointId, coordinate);
    },
  };
}
