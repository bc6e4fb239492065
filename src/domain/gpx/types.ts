import type { Coordinate } from '../geo';

export type GpxPoint = Coordinate & { name: string | null };

/** A `<rte>`, a `<trk>` with its segments joined, or every `<wpt>` of a file in document order. */
export type GpxRoute = { kind: 'route' | 'track' | 'waypoints'; name: string | null; points: GpxPoint[] };

/** `routes` is ordered by kind: routes, tracks, waypoints. Each has at least one point. */
export type GpxDocument = { name: string | null; routes: GpxRoute[] };

/** `pointNumber` counts from 1 within its route. The two texts are the attributes as written, or '' when absent. */
export type InvalidPoint = { routeName: string | null; pointNumber: number; latText: string; lonText: string };

export type GpxFailure =
  { status: 'notGpx' | 'truncated' | 'malformed' | 'noPoints' } | ({ status: 'invalidCoordinate' } & InvalidPoint);

export type ParseGpxResult = ({ status: 'parsed' } & GpxDocument) | GpxFailure;
