import { findRegionAt, type Region } from '../../../catalog';
import type { ChartViewHandle } from '../../../chart/ChartViewProps';
import {
  areRectsOverlapping,
  centerCamera,
  containsPoint,
  convertCoordinateToScreen,
  createCenteredRect,
  createViewport,
  getRectCenter,
  type Camera,
  type Coordinate,
  type Rect,
} from '../../../domain/geo';
import { createObservable } from '../../../domain/observable';
import { buildRoute, listRouteCoordinates, type DayRoute, type VoyageRoute } from '../../../domain/voyage';
import { updateSettings, updateViewState, type AppStore } from '../../../store/appStore';
import { getActiveVoyage } from '../../../store/voyageList';
import type { PlannerLayout } from '../layout/plannerLayout';
import { chooseLaunchCamera, fitCoordinates, fitRegion, getVisibleCenter } from './cameraTargets';
import { findUncoveredInsets } from './uncoveredInsets';

const MOVE_DURATION_MS = 600;
const ZOOM_DURATION_MS = 250;
const FLY_IN_DURATION_MS = 1200;
const FLY_IN_ZOOM_DELTA = 2;
const PLACE_ZOOM = 12;
/** A single stop keeps the current zoom down to this one, at which about a day's sail shows around it. */
const MIN_SINGLE_STOP_ZOOM = 9;
const ACTIVE_PIN_SIZE = { width: 68, height: 68 };

export type CameraEnvironment = { layout: PlannerLayout; isMotionReduced: boolean };

/** Owns the camera across both chart components, and saves it beside the active voyage. */
export function createCameraController(store: AppStore, initialEnvironment: CameraEnvironment) {
  let { layout, isMotionReduced } = initialEnvironment;
  let chart: ChartViewHandle | null = null;
  const voyageId = getActiveVoyage(store).id;
  const launchCamera = chooseLaunchCamera(store, layout);
  const flyInStartZoom = isMotionReduced ? launchCamera.zoom : Math.max(launchCamera.zoom - FLY_IN_ZOOM_DELTA, 0);
  const camera = createObservable({ ...launchCamera, zoom: flyInStartZoom });

  function moveCamera(target: Camera, durationMs = MOVE_DURATION_MS): void {
    camera.setValue(target);
    chart?.moveCamera(target, isMotionReduced ? 0 : durationMs);
  }

  function showCoordinate(coordinate: Coordinate, minZoom: number, insets = layout.visibleInsets): void {
    moveCamera(centerCamera(coordinate, Math.max(camera.getValue().zoom, minZoom), insets));
  }

  function fitRoute(route: DayRoute | VoyageRoute | undefined, popoverFrame?: Rect): void {
    const firstStop = route?.stops[0];
    if (!firstStop) return;
    const insets = popoverFrame ? findUncoveredInsets(layout, popoverFrame) : layout.visibleInsets;
    if (route.legs.length === 0) showCoordinate(firstStop.waypoint, MIN_SINGLE_STOP_ZOOM, insets);
    else moveCamera(fitCoordinates(listRouteCoordinates(route), { ...layout, visibleInsets: insets }));
  }

  const getViewport = () => createViewport(camera.getValue(), layout.size);
  const getPinFrame = (coordinate: Coordinate) =>
    createCenteredRect(convertCoordinateToScreen(coordinate, getViewport()), ACTIVE_PIN_SIZE);
  const buildActiveRoute = () => buildRoute(getActiveVoyage(store).days);
  const findDayRoute = (dayId: string) => buildActiveRoute().days.find(({ day }) => day.id === dayId);

  return {
    /** The camera at rest, or the target of the move in progress. */
    camera,
    getViewport,
    getPinFrame,
    getVisibleCenter: () => getVisibleCenter(camera.getValue(), layout),
    flyIn: () => moveCamera(launchCamera, FLY_IN_DURATION_MS),
    fitVoyage: () => fitRoute(buildActiveRoute()),
    /** The fit stays clear of `popoverFrame` too. */
    fitDay: (dayId: string, popoverFrame?: Rect) => fitRoute(findDayRoute(dayId), popoverFrame),
    showPlace: (coordinate: Coordinate) => showCoordinate(coordinate, PLACE_ZOOM),
    showRegion(region: Region) {
      updateSettings(store, { lastLaunchRegion: region.id });
      moveCamera(fitRegion(region, layout));
    },
    zoomCamera(zoomDelta: number) {
      chart?.zoomCamera(zoomDelta, getRectCenter(layout.visibleFrame), isMotionReduced ? 0 : ZOOM_DURATION_MS);
    },
    /** Pans only when the pin at `coordinate` is off the visible chart or under `coveringFrame`. */
    uncoverPin(coordinate: Coordinate, coveringFrame: Rect) {
      const pinFrame = getPinFrame(coordinate);
      const isOnChart = containsPoint(layout.visibleFrame, getRectCenter(pinFrame));
      if (isOnChart && !areRectsOverlapping(pinFrame, coveringFrame)) return;
      moveCamera(centerCamera(coordinate, camera.getValue().zoom, findUncoveredInsets(layout, coveringFrame)));
    },
    recordSettledCamera(settledCamera: Camera) {
      const { lat, lon, zoom } = settledCamera;
      camera.setValue(settledCamera);
      updateViewState(store, voyageId, { lastCameraLat: lat, lastCameraLon: lon, lastCameraZoom: zoom });
      const region = findRegionAt(getVisibleCenter(settledCamera, layout));
      if (region) updateSettings(store, { lastLaunchRegion: region.id });
    },
    attachChart(handle: ChartViewHandle | null) {
      chart = handle;
    },
    /** After a rotation or a resize, the same position is at the centre of the uncovered chart. */
    updateEnvironment(environment: CameraEnvironment) {
      const previousLayout = layout;
      ({ layout, isMotionReduced } = environment);
      if (layout.size.width === previousLayout.size.width && layout.size.height === previousLayout.size.height) return;
      const center = getVisibleCenter(camera.getValue(), previousLayout);
      moveCamera(centerCamera(center, camera.getValue().zoom, layout.visibleInsets), 0);
    },
  };
}

export type CameraController = ReturnType<typeof createCameraController>;
