import { REGIONS, type Region } from '../../../catalog';
import { getItemAt, listAdjacentPairs } from '../../../domain/collections';
import {
  containsPoint,
  convertCoordinateToScreen,
  convertScreenToCoordinate,
  createViewport,
  findNearestSegmentPoint,
  fitCamera,
  getCorners,
  getRectCenter,
  type Camera,
  type Coordinate,
  type Insets,
} from '../../../domain/geo';
import { buildRoute, listRouteCoordinates, type VoyageRoute } from '../../../domain/voyage';
import { getSettings, type AppStore } from '../../../store/appStore';
import { getActiveVoyage } from '../../../store/voyageList';
import { TOP_CONTROLS_HEIGHT } from '../layout/controlLayout';
import type { PlannerLayout } from '../layout/plannerLayout';

const FIT_PADDING = 50;
/** The padding shrinks on a small chart, where 50 points on each side would leave little room for the route. */
const MAX_PADDING_FRACTION = 0.08;

/** Keeps a fit clear of the panel or sheet and of the rows of controls at the top and bottom. */
function calculateFitInsets({ visibleInsets, visibleFrame, panelFrame }: PlannerLayout): Insets {
  const verticalInset = TOP_CONTROLS_HEIGHT + Math.min(FIT_PADDING, visibleFrame.height * MAX_PADDING_FRACTION);
  const cameraControlsInset = panelFrame ? FIT_PADDING / 2 : 0;
  return {
    top: visibleInsets.top + verticalInset,
    right: visibleInsets.right + FIT_PADDING + cameraControlsInset,
    bottom: visibleInsets.bottom + verticalInset,
    left: visibleInsets.left + FIT_PADDING,
  };
}

export function fitCoordinates(coordinates: readonly Coordinate[], layout: PlannerLayout): Camera {
  return fitCamera(coordinates, layout.size, calculateFitInsets(layout));
}

export function fitRegion(region: Region, { size, visibleInsets }: PlannerLayout): Camera {
  return fitCamera(getCorners(region.focusBbox), size, {
    ...visibleInsets,
    top: visibleInsets.top + TOP_CONTROLS_HEIGHT,
  });
}

/** Returns the position at the centre of the uncovered chart. */
export function getVisibleCenter(camera: Camera, { size, visibleFrame }: PlannerLayout): Coordinate {
  return convertScreenToCoordinate(getRectCenter(visibleFrame), createViewport(camera, size));
}

function isRouteInView(route: VoyageRoute, camera: Camera, { size, visibleFrame }: PlannerLayout): boolean {
  const viewport = createViewport(camera, size);
  const path = [...route.stops.slice(0, 1).map((stop) => stop.waypoint), ...route.legs.flatMap((leg) => leg.path)];
  const vertices = path.map((coordinate) => convertCoordinateToScreen(coordinate, viewport));
  const center = getRectCenter(visibleFrame);
  const segmentPoints = listAdjacentPairs(vertices).map(([start, end]) => findNearestSegmentPoint(center, start, end));
  return [...vertices, ...segmentPoints].some((point) => containsPoint(visibleFrame, point));
}

function readSavedCamera(store: AppStore, voyageId: string): Camera | null {
  const {
    lastCameraLat: lat = null,
    lastCameraLon: lon = null,
    lastCameraZoom: zoom = null,
  } = store.viewStates.getRecord(voyageId) ?? {};
  return lat === null || lon === null || zoom === null ? null : { lat, lon, zoom };
}

export function findLaunchRegion(lastLaunchRegion: string | null): Region {
  return REGIONS.find(({ id }) => id === lastLaunchRegion) ?? getItemAt(REGIONS, 0);
}

/** The saved camera if it shows part of the voyage, otherwise the whole voyage, and the last region for an empty one. */
export function chooseLaunchCamera(store: AppStore, layout: PlannerLayout): Camera {
  const voyage = getActiveVoyage(store);
  const route = buildRoute(voyage.days);
  if (route.stops.length === 0) return fitRegion(findLaunchRegion(getSettings(store).lastLaunchRegion), layout);
  const savedCamera = readSavedCamera(store, voyage.id);
  return savedCamera && isRouteInView(route, savedCamera, layout)
    ? savedCamera
    : fitCoordinates(listRouteCoordinates(route), layout);
}
