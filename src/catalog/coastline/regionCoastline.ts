import { getOrCreate } from '../../domain/collections';
import type { BoundingBox } from '../../domain/geo';
import type { CoastlineSheet } from '../../domain/routing';
import type { Region } from '../regions';
import { REGION_FILES } from './dataFiles';
import { decodeSheet, encodedSheetSchema } from './encodedSheet';

// scripts/coastline/regions.py declares the same two values.
const MARGIN_DEG = 0.25;
const PRECISION = 5;

const sheetsByRegionId = new Map<string, CoastlineSheet>();

export function loadRegionCoastline(regionId: string): CoastlineSheet {
  const readFile = REGION_FILES[regionId];
  if (!readFile) throw new RangeError(`regionId must name a file in data/coastline; received "${regionId}"`);
  return getOrCreate(sheetsByRegionId, regionId, () => decodeSheet(encodedSheetSchema.assert(readFile()), PRECISION));
}

function roundToPrecision(degrees: number): number {
  return Math.round(degrees * 10 ** PRECISION) / 10 ** PRECISION;
}

/** Returns the `bbox` of the region's sheet without loading it. */
export function getCoastlineBbox({ bbox: [west, south, east, north] }: Region): BoundingBox {
  return [
    roundToPrecision(west - MARGIN_DEG),
    roundToPrecision(south - MARGIN_DEG),
    roundToPrecision(east + MARGIN_DEG),
    roundToPrecision(north + MARGIN_DEG),
  ];
}
