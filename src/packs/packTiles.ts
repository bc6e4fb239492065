import { loadRegionCoastline, type CoastlineSheet } from '../catalog/coastline';
import { getRegion } from '../catalog/regions';
import { projectCoordinate, type BoundingBox, type Coordinate, type Point } from '../domain/geo';
import { isClipEdge } from '../domain/routing';
import type { TileId } from '../render/RasterTile';

export const MIN_PACK_ZOOM = 8;
export const MAX_PACK_ZOOM = 14;
/** From this zoom on, a pack holds only the tiles that touch a coast. */
const MIN_COAST_ONLY_ZOOM = 12;

type TileRange = { minX: number; maxX: number; minY: number; maxY: number };

export function formatTileName({ z, x, y }: TileId): string {
  return `${z}-${x}-${y}`;
}

/** Requires `z <= tile.z`. */
export function getAncestorTile(tile: TileId, z: number): TileId {
  return { z, x: tile.x >> (tile.z - z), y: tile.y >> (tile.z - z) };
}

/** The integer parts of the result are the column and row of the tile that contains `coordinate`. */
function projectToTileGrid(coordinate: Coordinate, z: number): Point {
  const { x, y } = projectCoordinate(coordinate);
  return { x: x * 2 ** z, y: y * 2 ** z };
}

function isPointInTile(point: Point, tile: TileId): boolean {
  return Math.floor(point.x) === tile.x && Math.floor(point.y) === tile.y;
}

function getTileRange([west, south, east, north]: BoundingBox, z: number): TileRange {
  const min = projectToTileGrid({ lat: north, lon: west }, z);
  const max = projectToTileGrid({ lat: south, lon: east }, z);
  return { minX: Math.floor(min.x), maxX: Math.floor(max.x), minY: Math.floor(min.y), maxY: Math.floor(max.y) };
}

export function isTileInBbox({ z, x, y }: TileId, bbox: BoundingBox): boolean {
  const { minX, maxX, minY, maxY } = getTileRange(bbox, z);
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

function listRangeTiles({ minX, maxX, minY, maxY }: TileRange, z: number): TileId[] {
  const tiles: TileId[] = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) tiles.push({ z, x, y });
  }
  return tiles;
}

/** Lists the tiles that a segment passes through, column by column. Its ends are on the grid of `MAX_PACK_ZOOM`. */
function listSegmentTiles(start: Point, end: Point): TileId[] {
  const [left, right] = start.x <= end.x ? [start, end] : [end, start];
  const slope = (right.y - left.y) / (right.x - left.x);
  const tiles: TileId[] = [];
  let entryRow = Math.floor(left.y);
  for (let x = Math.floor(left.x); x <= right.x; x += 1) {
    const exitRow = Math.floor(right.x < x + 1 ? right.y : left.y + slope * (x + 1 - left.x));
    const range = { minX: x, maxX: x, minY: Math.min(entryRow, exitRow), maxY: Math.max(entryRow, exitRow) };
    tiles.push(...listRangeTiles(range, MAX_PACK_ZOOM));
    entryRow = exitRow;
  }
  return tiles;
}

/** Requires `tiles` of one zoom. */
function removeDuplicateTiles(tiles: TileId[]): TileId[] {
  const tilesByIndex = new Map<number, TileId>();
  for (const tile of tiles) tilesByIndex.set((tile.x << tile.z) + tile.y, tile);
  return [...tilesByIndex.values()];
}

function listRingTiles(ring: Coordinate[], clipBbox: BoundingBox): TileId[] {
  const points = ring.map((coordinate) => projectToTileGrid(coordinate, MAX_PACK_ZOOM));
  const tiles: TileId[] = [];
  points.forEach((start, index) => {
    const endIndex = (index + 1) % ring.length;
    const end = points[endIndex] as Point;
    // Most edges lie within the tile that was added last.
    const lastTile = tiles.at(-1);
    if (lastTile && isPointInTile(start, lastTile) && isPointInTile(end, lastTile)) return;
    if (isClipEdge(clipBbox, ring[index] as Coordinate, ring[endIndex] as Coordinate)) return;
    tiles.push(...listSegmentTiles(start, end));
  });
  return tiles;
}

/** Lists the tiles that cover `bbox`, lowest zoom first, so that each tile is downloaded after its ancestors. */
export function listTiles(bbox: BoundingBox, coastline: CoastlineSheet): TileId[] {
  const ringTiles = coastline.rings.flatMap((ring) => listRingTiles(ring, coastline.bbox));
  const coastTiles = removeDuplicateTiles(ringTiles).filter((tile) => isTileInBbox(tile, bbox));
  const zooms = Array.from({ length: MAX_PACK_ZOOM - MIN_PACK_ZOOM + 1 }, (_, index) => MIN_PACK_ZOOM + index);
  return zooms.flatMap((z) =>
    z < MIN_COAST_ONLY_ZOOM
      ? listRangeTiles(getTileRange(bbox, z), z)
      : removeDuplicateTiles(coastTiles.map((tile) => getAncestorTile(tile, z))),
  );
}

/** Decodes the coastline of the region. */
export function listPackTiles(regionId: string): TileId[] {
  return listTiles(getRegion(regionId).bbox, loadRegionCoastline(regionId));
}
