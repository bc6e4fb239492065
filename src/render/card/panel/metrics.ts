import { getItemAt } from '../../../domain/collections';
import { measureText, type PositionedText, type TextRun } from '../../text';
import { getContentWidth, type CardDesign } from '../cardDesign';
import { createLabelRun, distributeItems, SECONDARY_OPACITY, type Section } from './section';

/** A figure over its label. */
type Metric = { valueRuns: TextRun[]; labelRun: TextRun; width: number };

const METRIC_FONT_SIZES = { post: { value: 24, label: 8.5 }, story: { value: 34, label: 9.5 } };
const UNIT_SIZE_RATIO = 0.6;
const LABEL_OFFSET_RATIO = 1.8;

function createMetric(value: string, label: string, design: CardDesign): Metric {
  const fontSizes = METRIC_FONT_SIZES[design.format];
  const color = design.theme.panel.textColor;
  const figureStyle = { fontFamily: 'SerifSemiBold', fontSize: fontSizes.value, color } as const;
  const unitStyle = {
    fontFamily: 'SerifMediumItalic',
    fontSize: fontSizes.value * UNIT_SIZE_RATIO,
    color,
    opacity: SECONDARY_OPACITY,
  } as const;
  // Each run is one word with its leading space.
  const valueRuns = (value.match(/\s?\S+/g) ?? []).map((text) => ({
    text,
    ...(/\d/.test(text) ? figureStyle : unitStyle),
  }));
  const labelRun = createLabelRun(label, fontSizes.label, design);
  const widths = [valueRuns, [labelRun]].map((runs) => measureText(design.typefaces, { runs }).width);
  return { valueRuns, labelRun, width: Math.max(...widths) };
}

export function createSailingMetrics(design: CardDesign): [distance: Metric, duration: Metric] {
  const { distance, duration } = design.content;
  return [createMetric(distance, 'Distance', design), createMetric(duration, 'On the water', design)];
}

export function positionMetric(
  { valueRuns, labelRun }: Metric,
  position: Pick<PositionedText, 'x' | 'y' | 'align'>,
): PositionedText[] {
  return [
    { ...position, runs: valueRuns },
    { ...position, runs: [labelRun], y: position.y + labelRun.fontSize * LABEL_OFFSET_RATIO },
  ];
}

export function layoutStoryMetrics(design: CardDesign): Section {
  const { waypointCount } = design.content;
  const waypoints = createMetric(String(waypointCount), waypointCount === 1 ? 'Waypoint' : 'Waypoints', design);
  const metrics = [...createSailingMetrics(design), waypoints];
  const lefts = distributeItems(
    metrics.map((metric) => metric.width),
    getContentWidth(design),
  );
  return {
    height: 53,
    texts: metrics.flatMap((metric, index) => positionMetric(metric, { x: getItemAt(lefts, index), y: 30 })),
  };
}
