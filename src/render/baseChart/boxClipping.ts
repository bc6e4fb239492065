import type { BoundingBox, Coordinate } from '../../domain/geo';

export function areBoxesOverlapping(first: BoundingBox, second: BoundingBox): boolean {
  return first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3];
}

function subtractBox(box: BoundingBox, hole: BoundingBox): BoundingBox[] {
  if (!areBoxesOverlapping(box, hole)) return [box];
  const [west, south, east, north] = box;
  const [holeWest, holeSouth, holeEast, holeNorth] = hole;
  const middleSouth = Math.max(south, holeSouth);
  const middleNorth = Math.min(north, holeNorth);
  const parts: BoundingBox[] = [
    [west, south, east, middleSouth],
    [west, middleNorth, east, north],
    [west, middleSouth, holeWest, middleNorth],
    [holeEast, middleSouth, east, middleNorth],
  ];
  return parts.filter((part) => part[0] < part[2] && part[1] < part[3]);
}

/** Returns disjoint boxes that cover the part of `box` outside every hole. */
export function subtractBoxes(box: BoundingBox, holes: readonly BoundingBox[]): BoundingBox[] {
  return holes.reduce((parts, hole) => parts.flatMap((part) => subtractBox(part, hole)), [box]);
}

/** Keeps the part of `ring` where `axis` is at least `limit` (`side` 1) or at most `limit` (`side` -1). */
function clipToHalfPlane(
  ring: readonly Coordinate[],
  axis: keyof Coordinate,
  limit: number,
  side: 1 | -1,
): Coordinate[] {
  const isInside = (vertex: Coordinate) => (vertex[axis] - limit) * side >= 0;
  if (ring.every(isInside)) return [...ring];
  const clippedRing: Coordinate[] = [];
  ring.forEach((to, index) => {
    const from = ring.at(index - 1) ?? to;
    if (isInside(from) !== isInside(to)) {
      const fraction = (limit - from[axis]) / (to[axis] - from[axis]);
      const lat = from.lat + (to.lat - from.lat) * fraction;
      const lon = from.lon + (to.lon - from.lon) * fraction;
      clippedRing.push({ lat, lon, [axis]: limit });
    }
    if (isInside(to)) clippedRing.push(to);
  });
  return clippedRing;
}

/** Sutherland-Hodgman clipping. A vertex that it adds equals the box's value exactly. */
export function clipRing(ring: readonly Coordinate[], [west, south, east, north]: BoundingBox): Coordinate[] {
  const withinLongitudes = clipToHalfPlane(clipToHalfPlane(ring, 'lon', west, 1), 'lon', east, -1);
  return clipToHalfPlane(clipToHalfPlane(withinLongitudes, 'lat', south, 1), 'lat', north, -1);
}
