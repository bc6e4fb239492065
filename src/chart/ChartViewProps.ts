import type { Ref } from 'react';
import type { Camera, Coordinate, Insets, Point, Rect, Size } from '../domain/geo';
import type { RasterTileLoader } from '../render/RasterTile';
import type { ChartScene } from './scene/buildChartScene';

export type ChartViewHandle = {
  /** A `durationMs` of 0 jumps. A command that arrives before the chart is ready runs once it is. */
  moveCamera: (camera: Camera, durationMs: number) => void;
  /** Zooms by `zoomDelta` levels and keeps the position under the screen point `focalPoint` fixed. */
  zoomCamera: (zoomDelta: number, focalPoint: Point, durationMs: number) => void;
};

/**
 * The props that both chart components take. A chart fills its parent, which measures `size`. Every camera, point and
 * rectangle refers to that whole area, also where the panel or the sheet covers it.
 */
export type ChartViewProps = {
  ref?: Ref<ChartViewHandle>;
  scene: ChartScene;
  size: Size;
  /** Read once, on mount. */
  initialCamera: Camera;
  /** The edges that the panel or the sheet covers. Labels and attribution stay inside them. */
  coveredInsets: Insets;
  /** The frames of the floating controls, which labels avoid. */
  controlRects: readonly Rect[];
  onPress: (coordinate: Coordinate) => void;
  onPinPress: (waypointId: string) => void;
  onPinDragStart: (waypointId: string) => void;
  onPinDrag: (waypointId: string, coordinate: Coordinate) => void;
  /** Follows every `onPinDragStart`, also when the system cancels the gesture. */
  onPinDragEnd: (waypointId: string, coordinate: Coordinate) => void;
  /** Called when a gesture or a camera command comes to rest. */
  onCameraSettle: (camera: Camera) => void;
};

export type OnlineMapProps = ChartViewProps & { mapStyle: 'map' | 'satellite'; onReady: () => void };

export type BuiltInChartProps = ChartViewProps & {
  /** Offline, the area outside the regions is a blank sea grid, except at world scale. */
  isOnline: boolean;
  /** Draws stored map tiles over the engraved chart. A new reference redraws every tile. */
  loadRasterTile: RasterTileLoader | null;
  /** The pins ignore taps and long presses. */
  isReadOnly?: boolean;
};
