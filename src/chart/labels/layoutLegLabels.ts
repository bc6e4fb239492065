import { sumBy } from '../../domain/collections';
import { convertScreenToCoordinate, type Size } from '../../domain/geo';
import type { SceneLeg } from '../scene/buildChartScene';
import { measureSegment, type Segment } from '../scene/segments';
import type { LegLabel } from './ChartLabel';
import { estimateTextWidth, LEG_LABEL_METRICS } from './labelMetrics';
import { reserveBestCandidate, type LabelSpace } from './labelSpace';
import { listCandidatesBesideLine, listCandidatesOnLine } from './legLabelCandidates';

/** In screen points. A shorter line is hidden under its pins. */
const MIN_SELECTED_LEG_LENGTH = 16;
/** In screen points. A shorter line has a label only on the selected day. */
const MIN_OTHER_LEG_LENGTH = 110;
/** On a narrower chart, another day's label is centred on its leg or dropped. */
const MIN_WIDE_CHART_WIDTH = 600;
const DETOUR_SEGMENT_CANDIDATE_COUNT = 2;

type LegLabelContent = Pick<LegLabel, 'text' | 'isSelected' | 'crossesLand' | 'pennantDayNumber'>;

function measureLegLabel(content: LegLabelContent, fontScale: number): Size & { fontSize: number } {
  const { selected, other, horizontalPadding, gap, iconSize, pennantWidth } = LEG_LABEL_METRICS;
  const metrics = content.isSelected ? selected : other;
  const fontSize = metrics.fontSize * fontScale;
  const width =
    estimateTextWidth(content.text, fontSize) +
    2 * horizontalPadding +
    (content.crossesLand ? iconSize + gap : 0) +
    (content.pennantDayNumber === null ? 0 : pennantWidth + gap);
  return { width, height: Math.ceil(metrics.height * fontScale), fontSize };
}

/** A direct leg is one line. A detour offers its longest segments, each as a line of its own. */
function listLabelLines(leg: SceneLeg, segments: Segment[]): Segment[][] {
  if (!leg.isDetour) return [segments];
  return [...segments]
    .sort((first, second) => measureSegment(second) - measureSegment(first))
    .slice(0, DETOUR_SEGMENT_CANDIDATE_COUNT)
    .map((segment) => [segment]);
}

function layoutLegLabel(leg: SceneLeg, pennantDayNumber: number | null, space: LabelSpace): LegLabel | null {
  const isSelected = leg.emphasis === 'selected';
  const segments = space.routeSegments.filter((segment) => segment.leg === leg);
  const minLength = isSelected ? MIN_SELECTED_LEG_LENGTH : MIN_OTHER_LEG_LENGTH;
  const lines = listLabelLines(leg, segments).filter((line) => sumBy(line, measureSegment) > minLength);
  if (lines.length === 0) return null;

  const content = { text: leg.labelText, isSelected, crossesLand: leg.landSpans.length > 0, pennantDayNumber };
  const metrics = measureLegLabel(content, space.fontScale);
  const mayCoverLine = !(isSelected && content.crossesLand);
  const mayLeaveLine = isSelected || space.viewport.width >= MIN_WIDE_CHART_WIDTH;
  const candidates = lines.flatMap((line) => [
    ...(mayCoverLine ? listCandidatesOnLine(line, metrics) : []),
    ...(mayLeaveLine ? listCandidatesBesideLine(line, metrics) : []),
  ]);
  const candidate = reserveBestCandidate(candidates, isSelected, space);
  if (!candidate) return null;
  return {
    kind: 'leg',
    id: `leg-${leg.toWaypointId}`,
    ...content,
    ...metrics,
    ...convertScreenToCoordinate(candidate.anchor, space.viewport),
    offsetX: candidate.offset.x,
    offsetY: candidate.offset.y,
  };
}

/** Labels each of `legs` that has room. The first label of each day but the selected one carries the day's pennant. */
export function layoutLegLabels(legs: readonly SceneLeg[], space: LabelSpace): LegLabel[] {
  const labels: LegLabel[] = [];
  for (const leg of legs) {
    const hasPennant = leg.emphasis !== 'selected' && labels.every((label) => label.pennantDayNumber !== leg.dayNumber);
    const label = layoutLegLabel(leg, hasPennant ? leg.dayNumber : null, space);
    if (label) labels.push(label);
  }
  return labels;
}
