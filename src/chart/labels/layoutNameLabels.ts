import {
  containsPoint,
  convertCoordinateToScreen,
  createCenteredRect,
  pickCoordinate,
  type Point,
} from '../../domain/geo';
import { listLineBreaks } from '../../render/lettering/labelText';
import { measureRectDistance } from '../../render/rects';
import { getPinMetrics } from '../pins/pinMetrics';
import type { ScenePin } from '../scene/buildChartScene';
import type { NameLabel } from './ChartLabel';
import { estimateTextWidth, NAME_LABEL_METRICS } from './labelMetrics';
import { reserveBestCandidate, type LabelSpace } from './labelSpace';

const PIN_CLEARANCE = 4;
/** A shorter name, such as "WP 100", stays on one line. */
const MIN_BREAKABLE_NAME_LENGTH = 7;
/** A longer name tries two lines before one. */
const MAX_PREFERRED_LINE_LENGTH = 17;

/** In order of preference. 1 or -1 on an axis puts the label clear of the pin on that side. */
const SIDES: (Point & Pick<NameLabel, 'textAlign'>)[] = [
  { x: 1, y: 0, textAlign: 'left' },
  { x: -1, y: 0, textAlign: 'right' },
  { x: 0, y: -1, textAlign: 'center' },
  { x: 0, y: 1, textAlign: 'center' },
  { x: 1, y: 0.6, textAlign: 'left' },
  { x: 1, y: -0.6, textAlign: 'left' },
  { x: -1, y: 0.6, textAlign: 'right' },
  { x: -1, y: -0.6, textAlign: 'right' },
  { x: 0.6, y: 1, textAlign: 'left' },
  { x: 0.6, y: -1, textAlign: 'left' },
  { x: -0.6, y: 1, textAlign: 'right' },
  { x: -0.6, y: -1, textAlign: 'right' },
];

function listPreferredLineBreaks(name: string): string[][] {
  if (name.length < MIN_BREAKABLE_NAME_LENGTH) return [[name]];
  return name.length > MAX_PREFERRED_LINE_LENGTH ? listLineBreaks(name).reverse() : listLineBreaks(name);
}

function listCandidates(name: string, fontSize: number, pinCenter: Point, pinRadius: number) {
  return listPreferredLineBreaks(name).flatMap((lines) => {
    const text = lines.join('\n');
    const width = Math.max(...lines.map((line) => estimateTextWidth(line, fontSize)));
    const height = Math.ceil(lines.length * fontSize * NAME_LABEL_METRICS.lineHeightRatio);
    return SIDES.map(({ x, y, textAlign }) => {
      const offsetX = x * (pinRadius + PIN_CLEARANCE + width / 2);
      const offsetY = y * (pinRadius + PIN_CLEARANCE / 2 + height / 2);
      const rect = createCenteredRect({ x: pinCenter.x + offsetX, y: pinCenter.y + offsetY }, { width, height });
      return { rect, fields: { text, textAlign, width, height, offsetX, offsetY } };
    });
  });
}

function layoutNameLabel(pin: ScenePin, space: LabelSpace): NameLabel | null {
  const { waypointId, name, isSelected } = pin;
  const pinCenter = convertCoordinateToScreen(pin, space.viewport);
  if (!containsPoint(space.bounds, pinCenter)) return null;

  const { selectedFontSize, otherFontSize } = NAME_LABEL_METRICS;
  const fontSize = (isSelected ? selectedFontSize : otherFontSize) * space.fontScale;
  const candidates = listCandidates(name, fontSize, pinCenter, getPinMetrics(pin, space.fontScale).diameter / 2);
  const candidate = reserveBestCandidate(candidates, isSelected, space, (rect) => {
    const ownDistance = measureRectDistance(rect, pinCenter);
    return space.pinCenters.every((otherCenter) => measureRectDistance(rect, otherCenter) >= ownDistance);
  });
  if (!candidate) return null;
  const id = `name-${waypointId}`;
  return { kind: 'name', id, waypointId, isSelected, fontSize, ...pickCoordinate(pin), ...candidate.fields };
}

/** Labels each of `pins` that has room, nearer to it than to any other pin. No name is printed twice. */
export function layoutNameLabels(pins: readonly ScenePin[], space: LabelSpace): NameLabel[] {
  const labelsByName = new Map<string, NameLabel>();
  for (const pin of pins) {
    const label = labelsByName.has(pin.name) ? null : layoutNameLabel(pin, space);
    if (label) labelsByName.set(pin.name, label);
  }
  return [...labelsByName.values()];
}
