import { getOrCreate } from '../../domain/collections';
import type { BoundingBox } from '../../domain/geo';
import type { CoastlineSheet } from '../../domain/routing';
import { WORLD_FILES } from './dataFiles';
import { decodeSheet, encodedSheetSchema, type EncodedSheet } from './encodedSheet';

/** `overview` suits zoom levels below 4.5, `coarse` those below 7.5, and `fine` the rest. */
type WorldDetail = keyof typeof WORLD_FILES;

// scripts/coastline/world.py declares the same values.
const PRECISION_BY_DETAIL: Record<WorldDetail, number> = { overview: 2, coarse: 2, fine: 3 };

const cellsByFile = new Map<() => unknown, EncodedSheet[]>();
const sheetsByCell = new Map<EncodedSheet, CoastlineSheet>();

function areBoxesTouching(first: BoundingBox, second: BoundingBox): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}

function getBandBbox(bandIndex: number, bandCount: number): BoundingBox {
  const widthDeg = 360 / bandCount;
  const west = -180 + bandIndex * widthDeg;
  return [west, -90, west + widthDeg, 90];
}

/**
 * Returns the grid cells that touch `bbox` and hold land, as the same objects on every call. `bbox` must not cross the
 * antimeridian. Only the files of those cells are evaluated, and only those cells are decoded.
 */
export function loadWorldCoastline(bbox: BoundingBox, detail: WorldDetail): CoastlineSheet[] {
  const files = WORLD_FILES[detail];
  return files
    .filter((_, bandIndex) => areBoxesTouching(getBandBbox(bandIndex, files.length), bbox))
    .map((readFile) => getOrCreate(cellsByFile, readFile, () => encodedSheetSchema.array().assert(readFile())))
    .flatMap((cells) => cells.filter((cell) => areBoxesTouching(cell.bbox, bbox)))
    .map((cell) => getOrCreate(sheetsByCell, cell, () => decodeSheet(cell, PRECISION_BY_DETAIL[detail])));
}
