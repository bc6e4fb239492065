import type { Coordinate } from '../../src/domain/geo';

type PointFields = Coordinate & { name?: string };

export function buildGpx(...elements: string[]): string {
  const openingTag = '<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">';
  return ['<?xml version="1.0" encoding="UTF-8"?>', openingTag, ...elements, '</gpx>\n'].join('\n');
}

export function buildRouteElement(name: string, points: PointFields[]): string {
  const pointElements = points.map(
    (point) => `<rtept lat="${point.lat}" lon="${point.lon}">${point.name ? `<name>${point.name}</name>` : ''}</rtept>`,
  );
  return [`<rte><name>${name}</name>`, ...pointElements, '</rte>'].join('\n');
}

/** Returns `pointCount` positions on a wavy line from `from` to `to`. Requires `pointCount` >= 2. */
export function buildWavyPath(from: Coordinate, to: Coordinate, pointCount: number): Coordinate[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    const offsetDeg = 0.004 * Math.sin(fraction * 6 * Math.PI);
    return {
      lat: from.lat + (to.lat - from.lat) * fraction + offsetDeg,
      lon: from.lon + (to.lon - from.lon) * fraction + offsetDeg,
    };
  });
}
