import { findRegionAt, isOnLand } from '../../catalog';
import { areRectsOverlapping, convertScreenToCoordinate, type Point, type Rect, type Viewport } from '../../domain/geo';
import { containsRect, expandRect, mergeRects } from '../../render/rects';
import type { SceneLeg } from '../scene/buildChartScene';
import { clipSegment, type Segment } from '../scene/segments';

export type RouteSegment = Segment & { leg: SceneLeg };

/** The screen as label placement sees it. Placing a label appends its frame to `occupiedRects`. */
export type LabelSpace = {
  viewport: Viewport;
  fontScale: number;
  bounds: Rect;
  occupiedRects: Rect[];
  pinCenters: Point[];
  /** Clipped to `bounds`. */
  routeSegments: RouteSegment[];
};

/** A possible frame of a label. It may touch `ownSegments` at no cost. */
export type LabelCandidate = { rect: Rect; ownSegments?: readonly Segment[] };

const LABEL_SPACING = 3;
const COSTS = { coversLand: 1, coversOtherLeg: 2, coversSelectedLeg: 4 };
/** Where along its width a label is tested for land. */
const LAND_SAMPLE_FRACTIONS = [0.2, 0.5, 0.8];

/** Keeps only the obstacles inside `area`, so that each candidate there is tested against few of them. */
function cropSpace(space: LabelSpace, area: Rect): LabelSpace {
  return {
    ...space,
    occupiedRects: space.occupiedRects.filter((rect) => areRectsOverlapping(rect, area)),
    routeSegments: space.routeSegments.filter((segment) => clipSegment(segment, area)),
  };
}

function isRectFree(rect: Rect, { bounds, occupiedRects }: LabelSpace): boolean {
  return containsRect(bounds, rect) && !occupiedRects.some((occupiedRect) => areRectsOverlapping(rect, occupiedRect));
}

function calculateRouteCost({ rect, ownSegments = [] }: LabelCandidate, { routeSegments }: LabelSpace): number {
  const coveredSegments = routeSegments.filter(
    (segment) => clipSegment(segment, rect) && !ownSegments.includes(segment),
  );
  if (coveredSegments.length === 0) return 0;
  return coveredSegments.some(({ leg }) => leg.emphasis === 'selected')
    ? COSTS.coversSelectedLeg
    : COSTS.coversOtherLeg;
}

function calculateLandCost({ rect }: LabelCandidate, { viewport }: LabelSpace): number {
  const landSamples = LAND_SAMPLE_FRACTIONS.filter((fraction) => {
    const point = { x: rect.x + rect.width * fraction, y: rect.y + rect.height / 2 };
    const coordinate = convertScreenToCoordinate(point, viewport);
    const region = findRegionAt(coordinate);
    return region !== undefined && isOnLand(region.id, coordinate);
  });
  return (COSTS.coversLand * landSamples.length) / LAND_SAMPLE_FRACTIONS.length;
}

/**
 * Reserves the free candidate that covers the least route and land, the earliest of equals. Only a label of the
 * selected day may cover another leg. Returns `undefined` when the label has no room.
 */
export function reserveBestCandidate<Candidate extends LabelCandidate>(
  candidates: readonly Candidate[],
  isSelected: boolean,
  space: LabelSpace,
  isRectAllowed: (rect: Rect) => boolean = () => true,
): Candidate | undefined {
  const nearbySpace = cropSpace(space, mergeRects(candidates.map(({ rect }) => rect)));
  let bestCandidate: Candidate | undefined;
  let bestCost = isSelected ? Infinity : COSTS.coversOtherLeg;
  for (const candidate of candidates) {
    if (bestCost === 0) break;
    if (!isRectFree(candidate.rect, nearbySpace) || !isRectAllowed(candidate.rect)) continue;
    const routeCost = calculateRouteCost(candidate, nearbySpace);
    if (routeCost >= bestCost) continue;
    const cost = routeCost + calculateLandCost(candidate, space);
    if (cost >= bestCost) continue;
    bestCandidate = candidate;
    bestCost = cost;
  }
  if (bestCandidate) space.occupiedRects.push(expandRect(bestCandidate.rect, LABEL_SPACING));
  return bestCandidate;
}
