import { useEffect, useImperativeHandle, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { zoomViewport } from '../../chart/camera/viewportMath';
import type { OnlineMapProps } from '../../chart/ChartViewProps';
import { clampNumber, createViewport, getViewportCamera, type Camera, type Point } from '../../domain/geo';
import { useStableCallback } from '../../ui/useStableCallback';
import { convertCameraToRegion, convertRegionToCamera, type RegionFrame } from './mapRegion';

const MIN_ZOOM = 2;
const MAX_ZOOM = 18;
/** When MapKit jumps to a distant region in place of animating, react-native-maps drops the completion event. */
const COMMAND_TIMEOUT_MS = 1500;

type CameraCommand = { camera: Camera; durationMs: number };
type MapCameraProps = Pick<OnlineMapProps, 'ref' | 'initialCamera' | 'onCameraSettle' | 'onReady'>;

/** Implements `ChartViewHandle` with regions, because MapKit has no zoom level. */
export function useMapCamera(mapRef: RefObject<MapView | null>, frame: RegionFrame, props: MapCameraProps) {
  const { ref, initialCamera, onCameraSettle, onReady } = props;
  const [initialRegion] = useState(() => convertCameraToRegion(initialCamera, frame));
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const pendingCommandRef = useRef<CameraCommand | null>(null);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const settleCamera = useStableCallback((camera: Camera) => {
    clearTimeout(timeoutIdRef.current);
    pendingCommandRef.current = null;
    setSettledCamera(camera);
    onCameraSettle(camera);
  });

  const moveCamera = useStableCallback((camera: Camera, durationMs: number) => {
    pendingCommandRef.current = { camera, durationMs };
    if (!isReady) return;
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(() => settleCamera(camera), COMMAND_TIMEOUT_MS);
    mapRef.current?.animateToRegion(convertCameraToRegion(camera, frame), durationMs);
  });

  const zoomCamera = useStableCallback((zoomDelta: number, focalPoint: Point, durationMs: number) => {
    const camera = pendingCommandRef.current?.camera ?? settledCamera;
    const zoom = clampNumber(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
    moveCamera(getViewportCamera(zoomViewport(createViewport(camera, frame.size), zoom, focalPoint)), durationMs);
  });

  const restoreCamera = useStableCallback(() => {
    const { camera, durationMs } = pendingCommandRef.current ?? { camera: settledCamera, durationMs: 0 };
    moveCamera(camera, durationMs);
  });

  // Runs the queued command once the map is ready, and keeps the chart still when the map's frame changes.
  useEffect(restoreCamera, [restoreCamera, isReady, frame]);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);
  useImperativeHandle(ref, () => ({ moveCamera, zoomCamera }), [moveCamera, zoomCamera]);

  function handleMapReady() {
    setIsReady(true);
    onReady();
  }

  function handleRegionChangeComplete(region: Region) {
    // The event for `initialRegion` can arrive before React has rendered `isReady`, and must not cancel the queue.
    if (isReady && region.longitudeDelta > 0) settleCamera(convertRegionToCamera(region, frame));
  }

  return { initialRegion, settledCamera, handleMapReady, handleRegionChangeComplete };
}
