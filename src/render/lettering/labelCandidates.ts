import { createCenteredRect, interpolatePoint, type Point, type Rect } from '../../domain/geo';
import { isRectClear, isRectCovered, type Mask } from '../mask';
import { createAdjacentRect, createSquare, expandRect, LABEL_DIRECTIONS, movePoint } from '../rects';
import type { Font } from '../text';
import { estimateTextSize, listLineBreaks } from './labelText';

/** `rect` bounds the ink in screen points, and `lines` are centred in it. */
export type PlaceLabel = {
  name: string;
  kind: 'island' | 'bay';
  lines: string[];
  font: Font;
  rect: Rect;
  isOnLand: boolean;
};

const SMALL_ISLAND_FONT: Font = { fontFamily: 'SerifSemiBold', fontSize: 9.5, letterSpacing: 1.1 };
const ISLAND_FONTS: Font[] = [
  { fontFamily: 'SerifSemiBold', fontSize: 14, letterSpacing: 4 },
  { fontFamily: 'SerifSemiBold', fontSize: 11.5, letterSpacing: 2.4 },
  SMALL_ISLAND_FONT,
];
const STILL_IMAGE_ISLAND_FONTS: Font[] = [
  ...ISLAND_FONTS,
  { fontFamily: 'SerifSemiBold', fontSize: 8, letterSpacing: 0.8 },
];
const BAY_FONT: Font = { fontFamily: 'SerifMediumItalic', fontSize: 11.5, letterSpacing: 0 };

const ON_LAND_SHIFTS = [4, 8, 12, 17, 23, 30];
const SHORE_SEARCH_DISTANCES = [3, 6, 10, 14, 19, 25, 32];
const SHORE_GAPS = [7, 13];
const BAY_GAPS = [3, 9, 15];
const COAST_CLEARANCE = 4;

function* listOnLandLabels(name: string, point: Point, land: Mask, fonts: Font[]): Generator<PlaceLabel> {
  const shiftedPoints = ON_LAND_SHIFTS.flatMap((shift) =>
    LABEL_DIRECTIONS.map((direction) => movePoint(point, direction, shift)),
  );
  // A shift must not carry the name across water, onto another island.
  const centers = [point, ...shiftedPoints].filter((center) =>
    [0.25, 0.5, 0.75, 1].every((fraction) =>
      isRectCovered(land, createSquare(interpolatePoint(point, center, fraction), 1)),
    ),
  );
  if (centers.length === 0) return;
  for (const font of fonts) {
    for (const lines of listLineBreaks(name.toUpperCase())) {
      const size = estimateTextSize(lines, font);
      for (const center of centers) {
        const rect = createCenteredRect(center, size);
        const paddedRect = createCenteredRect(center, { ...size, width: size.width + COAST_CLEARANCE });
        if (isRectCovered(land, paddedRect)) yield { name, kind: 'island', lines, font, rect, isOnLand: true };
      }
    }
  }
}

function* listOffshoreLabels(name: string, lines: string[], point: Point, land: Mask): Generator<PlaceLabel> {
  const size = estimateTextSize(lines, SMALL_ISLAND_FONT);
  for (const gap of SHORE_GAPS) {
    for (const direction of LABEL_DIRECTIONS) {
      const shoreDistance = SHORE_SEARCH_DISTANCES.find((distance) =>
        isRectClear(land, createSquare(movePoint(point, direction, distance), 0.5)),
      );
      if (shoreDistance === undefined) continue;
      const rect = createAdjacentRect(point, direction, shoreDistance + gap, size);
      if (!isRectClear(land, expandRect(rect, COAST_CLEARANCE))) continue;
      yield { name, kind: 'island', lines, font: SMALL_ISLAND_FONT, rect, isOnLand: false };
    }
  }
}

/** Yields the labels that suit the land, best first: as large as fits on the island, then in the water beside it. */
export function* listIslandLabels(
  name: string,
  point: Point,
  land: Mask,
  isStillImage: boolean,
): Generator<PlaceLabel> {
  yield* listOnLandLabels(name, point, land, isStillImage ? STILL_IMAGE_ISLAND_FONTS : ISLAND_FONTS);
  for (const lines of listLineBreaks(name.toUpperCase())) yield* listOffshoreLabels(name, lines, point, land);
}

/** Yields the labels in clear water, nearest to `point` first. */
export function* listBayLabels(name: string, point: Point, land: Mask): Generator<PlaceLabel> {
  const size = estimateTextSize([name], BAY_FONT);
  for (const gap of BAY_GAPS) {
    for (const direction of LABEL_DIRECTIONS) {
      const rect = createAdjacentRect(point, direction, gap, size);
      if (!isRectClear(land, expandRect(rect, COAST_CLEARANCE))) continue;
      yield { name, kind: 'bay', lines: [name], font: BAY_FONT, rect, isOnLand: false };
    }
  }
}
