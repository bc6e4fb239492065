import { getCoastlineBbox, loadRegionCoastline, loadWorldCoastline, REGIONS, type CoastlineSheet } from '../../catalog';
import { getOrCreate } from '../../domain/collections';
import type { BoundingBox } from '../../domain/geo';
import { areBoxesOverlapping, clipRing, subtractBoxes } from './boxClipping';
import { createWorldRing, type WorldRing } from './worldRing';

/** Below this zoom the world coastline looks the same as a region's, and a view of a continent decodes no region. */
const MIN_REGION_ZOOM = 6;
const MIN_COARSE_ZOOM = 4.5;
const MIN_FINE_ZOOM = 7.5;

export const REGION_BOXES: readonly BoundingBox[] = REGIONS.map(getCoastlineBbox);

/** The inner key is the `regionCount` of `getSheetRings`. */
const ringCache = new WeakMap<CoastlineSheet, Map<number, WorldRing[]>>();

function clipSheet(sheet: CoastlineSheet, holes: readonly BoundingBox[]): WorldRing[] {
  return subtractBoxes(sheet.bbox, holes).flatMap((box) => {
    const rings = box === sheet.bbox ? sheet.rings : sheet.rings.map((ring) => clipRing(ring, box));
    return rings.filter((ring) => ring.length >= 3).map((ring) => createWorldRing(ring, box));
  });
}

/** Returns the land of `sheet` that lies outside the first `regionCount` regions. */
function getSheetRings(sheet: CoastlineSheet, regionCount: number): WorldRing[] {
  const ringsByRegionCount = getOrCreate(ringCache, sheet, () => new Map<number, WorldRing[]>());
  return getOrCreate(ringsByRegionCount, regionCount, () => clipSheet(sheet, REGION_BOXES.slice(0, regionCount)));
}

function selectWorldDetail(zoom: number) {
  if (zoom < MIN_COARSE_ZOOM) return 'overview';
  return zoom < MIN_FINE_ZOOM ? 'coarse' : 'fine';
}

/**
 * Returns the rings of each sheet that touches `bbox`. No two sheets cover the same position: an earlier region
 * replaces a later one, and every region replaces the world coastline.
 */
export function loadSheetRings(bbox: BoundingBox, zoom: number, hasWorldCoastline: boolean): WorldRing[][] {
  const regions = zoom >= MIN_REGION_ZOOM || !hasWorldCoastline ? REGIONS : [];
  const regionRings = regions
    .filter((region) => areBoxesOverlapping(bbox, getCoastlineBbox(region)))
    .map((region) => getSheetRings(loadRegionCoastline(region.id), regions.indexOf(region)));
  const isWithinRegions = subtractBoxes(bbox, REGION_BOXES.slice(0, regions.length)).length === 0;
  const worldSheets = hasWorldCoastline && !isWithinRegions ? loadWorldCoastline(bbox, selectWorldDetail(zoom)) : [];
  return [...regionRings, ...worldSheets.map((sheet) => getSheetRings(sheet, regions.length))];
}
