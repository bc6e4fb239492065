import { listAdjacentPairs } from '../../domain/collections';
import { calculatePointDistance, interpolatePoint, type Point, type Rect } from '../../domain/geo';
import { listLineBreaks } from '../lettering/labelText';
import { coverRect, isRectClear, measureCoverage, type Mask } from '../mask';
import { containsRect, createAdjacentRect, expandRect, LABEL_DIRECTIONS, measureRectDistance } from '../rects';
import type { PositionedPin } from '../route/layoutPins';
import { LINE_HEIGHT_RATIO, measureText, type Font } from '../text';
import type { Typefaces } from '../typefaces';

export type RouteLabel = { lines: string[]; font: Font; rect: Rect };
export type StopLabel = RouteLabel & { name: string; isOnLand: boolean };

/** Each label that is positioned is added to `occupied`. */
type LabelArea = { bounds: Rect; land: Mask; occupied: Mask; typefaces: Typefaces };

const NAME_GAPS = [4, 8, 13, 19];
const LABEL_SPACING = 3;
const COAST_CLEARANCE = 2;
const LEG_FONT: Font = { fontFamily: 'SerifSemiBold', fontSize: 11.5 };
const LEG_LABEL_HEIGHT = 19;
const LEG_LABEL_GAP = 10;
const LEG_LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7];
const MIN_LABELLED_SEGMENT_LENGTH = 40;

function measureLines(lines: string[], font: Font, typefaces: Typefaces): number {
  return Math.max(...lines.map((text) => measureText(typefaces, { runs: [{ ...font, text }] }).width));
}

function isFree({ rect }: RouteLabel, { bounds, occupied }: LabelArea): boolean {
  return containsRect(bounds, rect) && isRectClear(occupied, rect);
}

function listNameCandidates(name: string, pin: PositionedPin, font: Font, typefaces: Typefaces): RouteLabel[] {
  const blocks = listLineBreaks(name).map((lines) => ({
    lines,
    width: measureLines(lines, font, typefaces),
    height: font.fontSize * (1 + (lines.length - 1) * LINE_HEIGHT_RATIO),
  }));
  return NAME_GAPS.flatMap((gap) =>
    blocks.flatMap((block) =>
      LABEL_DIRECTIONS.map((direction) => ({
        lines: block.lines,
        font,
        rect: createAdjacentRect(pin.center, direction, pin.outerRadius + gap, block),
      })),
    ),
  );
}

function isNearestToPin({ rect }: RouteLabel, pin: PositionedPin, pins: readonly PositionedPin[]): boolean {
  const distance = measureRectDistance(rect, pin.center);
  return pins.every((other) => other.symbol === undefined || measureRectDistance(rect, other.center) >= distance);
}

/** Prefers the first candidate on clear water, and otherwise the one that covers the least coast. */
function selectMostLegible(candidates: readonly RouteLabel[], land: Mask): RouteLabel | undefined {
  const onWater = candidates.find(({ rect }) => isRectClear(land, expandRect(rect, COAST_CLEARANCE)));
  if (onWater) return onWater;
  const uniformities = candidates.map(({ rect }) => Math.abs(measureCoverage(land, rect) - 0.5));
  return candidates[uniformities.indexOf(Math.max(...uniformities))];
}

/** A name with no free position is dropped, and none is printed twice. */
export function layoutStopLabels(pins: readonly PositionedPin[], font: Font, area: LabelArea): StopLabel[] {
  const labels: StopLabel[] = [];
  for (const pin of pins) {
    const { name } = pin;
    if (!name || labels.some((label) => label.name === name)) continue;
    const candidates = listNameCandidates(name, pin, font, area.typefaces).filter(
      (candidate) => isFree(candidate, area) && isNearestToPin(candidate, pin, pins),
    );
    const label = selectMostLegible(candidates, area.land);
    if (!label) continue;
    labels.push({ ...label, name, isOnLand: measureCoverage(area.land, label.rect) > 0.5 });
    coverRect(area.occupied, expandRect(label.rect, LABEL_SPACING));
  }
  return labels;
}

/** Positions a capsule beside the longest segment of `path`. */
export function layoutLegLabel(text: string, path: readonly Point[], area: LabelArea): RouteLabel | null {
  const [segment] = listAdjacentPairs(path).sort(
    (first, second) => calculatePointDistance(...second) - calculatePointDistance(...first),
  );
  if (!segment || calculatePointDistance(...segment) < MIN_LABELLED_SEGMENT_LENGTH) return null;
  const size = { width: measureLines([text], LEG_FONT, area.typefaces) + LEG_LABEL_HEIGHT, height: LEG_LABEL_HEIGHT };
  const candidates = LEG_LABEL_FRACTIONS.map((fraction) => interpolatePoint(...segment, fraction))
    .flatMap((anchor) =>
      LABEL_DIRECTIONS.map((direction) => createAdjacentRect(anchor, direction, LEG_LABEL_GAP, size)),
    )
    .map((rect) => ({ lines: [text], font: LEG_FONT, rect }))
    .filter((candidate) => isFree(candidate, area));
  const label = selectMostLegible(candidates, area.land);
  if (label) coverRect(area.occupied, expandRect(label.rect, LABEL_SPACING));
  return label ?? null;
}
