import {
  getCoastlineBbox,
  loadRegionCoastline,
  loadWorldCoastline,
  REGIONS,
  type CoastlineSheet,
} from '../src/catalog';
import { projectCoordinate, unprojectPoint, type Coordinate, type Point } from '../src/domain/geo';
import { isTileInBbox } from '../src/packs/packTiles';
import type { TileId } from '../src/render/RasterTile';

/** The colours of a road map, unlike those of the built-in chart. */
export const PREVIEW_TILE_COLORS = { sea: '#8FD3F4', land: '#CDE8B5', label: '#3F7C9B' };
const TILE_SIZE_PIXELS = 512;

/** Lists the world's sheets first, so that the more detailed regional sheets cover them. */
function listSheets(tile: TileId): CoastlineSheet[] {
  const northWest = unprojectPoint({ x: tile.x / 2 ** tile.z, y: tile.y / 2 ** tile.z });
  const southEast = unprojectPoint({ x: (tile.x + 1) / 2 ** tile.z, y: (tile.y + 1) / 2 ** tile.z });
  const regions = REGIONS.filter((region) => isTileInBbox(tile, getCoastlineBbox(region)));
  return [
    ...loadWorldCoastline([northWest.lon, southEast.lat, southEast.lon, northWest.lat], 'fine'),
    ...regions.map(({ id }) => loadRegionCoastline(id)),
  ];
}

function projectToPixel(coordinate: Coordinate, tile: TileId): Point {
  const { x, y } = projectCoordinate(coordinate);
  return { x: (x * 2 ** tile.z - tile.x) * TILE_SIZE_PIXELS, y: (y * 2 ** tile.z - tile.y) * TILE_SIZE_PIXELS };
}

function drawSheet(context: OffscreenCanvasRenderingContext2D, { bbox, rings }: CoastlineSheet, tile: TileId): void {
  const [west, south, east, north] = bbox;
  const topLeft = projectToPixel({ lat: north, lon: west }, tile);
  const bottomRight = projectToPixel({ lat: south, lon: east }, tile);
  context.fillStyle = PREVIEW_TILE_COLORS.sea;
  context.fillRect(topLeft.x, topLeft.y, bottomRight.x - topLeft.x, bottomRight.y - topLeft.y);

  const land = new Path2D();
  for (const ring of rings) {
    const outline = new Path2D();
    ring.map((coordinate) => projectToPixel(coordinate, tile)).forEach(({ x, y }) => outline.lineTo(x, y));
    land.addPath(outline);
  }
  context.fillStyle = PREVIEW_TILE_COLORS.land;
  context.fill(land, 'evenodd');
}

/** Draws the bundled coastline as a PNG map tile, labelled with its address. */
export function drawPreviewTile(tile: TileId): Promise<Blob> {
  const canvas = new OffscreenCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas.getContext("2d") returned null');
  context.fillStyle = PREVIEW_TILE_COLORS.sea;
  context.fillRect(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  listSheets(tile).forEach((sheet) => drawSheet(context, sheet, tile));
  context.fillStyle = PREVIEW_TILE_COLORS.label;
  context.font = '18px sans-serif';
  context.fillText(`${tile.z}/${tile.x}/${tile.y}`, 12, 28);
  return canvas.convertToBlob();
}
