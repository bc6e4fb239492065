import type { Coordinate, Size } from '../../domain/geo';

/** The centre of the label lies `offsetX` and `offsetY` screen points from its coordinate, at every zoom. */
type LabelFrame = Coordinate & Size & { offsetX: number; offsetY: number };
type LabelFields = LabelFrame & { id: string; text: string; fontSize: number; isSelected: boolean };

/** Its coordinate lies on the leg. */
export type LegLabel = LabelFields & { kind: 'leg'; crossesLand: boolean; pennantDayNumber: number | null };

/** Its coordinate is the waypoint's. `text` holds a line break when the name takes two lines. */
export type NameLabel = LabelFields & { kind: 'name'; waypointId: string; textAlign: 'left' | 'center' | 'right' };

/** Every field is a primitive, so a memoized component that takes them as props skips an unchanged label. */
export type ChartLabel = LegLabel | NameLabel;
