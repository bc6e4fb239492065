import { RADIANS_PER_DEGREE } from '../../domain/geo';

/** The paths are SVG path data, centred on the origin, for a ring of this radius. */
export const ROSE_RADIUS = 100;
/** The "N" above the ring, in the units of the paths. */
export const NORTH_LABEL = { baselineY: -106, fontSize: 26 };

function formatPolarPoint(bearingDeg: number, radius: number): string {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return `${(radius * Math.sin(bearing)).toFixed(2)} ${(-radius * Math.cos(bearing)).toFixed(2)}`;
}

function traceRadialCopies(count: number, firstBearingDeg: number, trace: (bearingDeg: number) => string): string {
  return Array.from({ length: count }, (_, index) => trace(firstBearingDeg + (index * 360) / count)).join('');
}

function traceCircle(radius: number): string {
  return `M0 ${-radius}A${radius} ${radius} 0 1 1 0 ${radius}A${radius} ${radius} 0 1 1 0 ${-radius}Z`;
}

function traceTick(bearingDeg: number): string {
  const innerRadius = bearingDeg % 30 === 0 ? 87 : 93;
  return `M${formatPolarPoint(bearingDeg, innerRadius)}L${formatPolarPoint(bearingDeg, ROSE_RADIUS)}`;
}

/**
 * Each half of a point is a triangle of its root, its tip and a shoulder. A lesser point starts at the shoulders of
 * the greater ones, so no point overlaps another and the rose needs no background colour.
 */
const POINT_TIERS = [
  { count: 4, firstBearingDeg: 0, tipRadius: 98, rootRadius: 0, shoulderDeg: 45, shoulderRadius: 17 },
  { count: 4, firstBearingDeg: 45, tipRadius: 68, rootRadius: 17, shoulderDeg: 22.5, shoulderRadius: 26.5 },
  { count: 8, firstBearingDeg: 22.5, tipRadius: 54, rootRadius: 26.5, shoulderDeg: 7.5, shoulderRadius: 33 },
];

function traceHalfPoints(side: 1 | -1): string {
  return POINT_TIERS.map((tier) =>
    traceRadialCopies(tier.count, tier.firstBearingDeg, (bearingDeg) => {
      const shoulder = formatPolarPoint(bearingDeg + side * tier.shoulderDeg, tier.shoulderRadius);
      return `M${formatPolarPoint(bearingDeg, tier.rootRadius)}L${formatPolarPoint(bearingDeg, tier.tipRadius)}L${shoulder}Z`;
    }),
  ).join('');
}

export const ROSE_FILL_PATH = traceHalfPoints(1);

export const ROSE_STROKE_PATH = [
  ...[ROSE_RADIUS, 75, 70].map(traceCircle),
  traceRadialCopies(72, 0, traceTick),
  traceHalfPoints(1),
  traceHalfPoints(-1),
].join('');
