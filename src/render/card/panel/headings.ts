import { LINE_HEIGHT_RATIO, type PositionedText, type TextBlock } from '../../text';
import { getContentWidth, isHeadingCentered, type CardDesign } from '../cardDesign';
import { fitText, listTextLimits, type TextFit } from '../fitText';
import { createSailingMetrics, positionMetric } from './metrics';
import { createCapitalsRun, type Section } from './section';

const POST_TITLE_LIMITS = listTextLimits([27, 25, 23, 21, 19], [22, 19], [17]);
const CENTERED_TITLE_LIMITS = listTextLimits([19, 17, 15], [17, 15], [14]);
const STORY_TITLE_LIMITS = listTextLimits([38, 34, 30], [28, 25, 22], [19]);
const COLUMN_GAP = 18;
const POST_BASELINE = 22;
const POST_SUBTITLE_BASELINE = 37.3;
const POST_HEIGHT = 43;
const STACKED_TITLE_HEIGHT = 30;

/** `overflowHeight` is the height of the lines after the first. */
function fitTitle(design: CardDesign, maxWidth: number, limits: readonly TextFit[]) {
  const { title } = design.content;
  const { titleStyle, textColor: color } = design.theme.panel;
  const fontFamily = titleStyle === 'italic' ? 'SerifSemiBoldItalic' : 'SerifSemiBold';
  const lettering = isHeadingCentered(design) ? { text: title.toUpperCase(), letterSpacing: 1.3 } : { text: title };
  const run = { ...lettering, fontFamily, color } as const;
  const { fontSize, lineCount } = fitText(design.typefaces, run, maxWidth, limits);
  const block: TextBlock = { runs: [{ ...run, fontSize }], maxWidth, maxLineCount: lineCount };
  return { block, fontSize, overflowHeight: Math.ceil((lineCount - 1) * fontSize * LINE_HEIGHT_RATIO) };
}

function createSubtitle({ content, theme }: CardDesign, fontSize: number, maxWidth: number): TextBlock {
  return { runs: [createCapitalsRun(content.subtitle, fontSize, theme.panel.accentColor)], maxWidth };
}

type TitleColumn = Pick<PositionedText, 'x' | 'align'> & { width: number; limits: readonly TextFit[] };

/** A title that needs more than one line of its column takes the full width, above the figures. */
function layoutPostColumns(
  design: CardDesign,
  { width, limits, ...position }: TitleColumn,
  metricTexts: PositionedText[],
): Section {
  const isStacked = fitTitle(design, width, limits).overflowHeight > 0;
  const { block, overflowHeight } = fitTitle(design, isStacked ? getContentWidth(design) : width, limits);
  const shift = isStacked ? STACKED_TITLE_HEIGHT + overflowHeight : 0;
  const subtitle = { ...createSubtitle(design, 8.5, width), ...position, y: POST_SUBTITLE_BASELINE };
  const shiftedTexts = [subtitle, ...metricTexts].map((text) => ({ ...text, y: text.y + shift }));
  return { height: POST_HEIGHT + shift, texts: [{ ...block, ...position, y: POST_BASELINE }, ...shiftedTexts] };
}

/** The title on the left, with both figures on the right. */
export function layoutPostHeading(design: CardDesign): Section {
  const [distance, duration] = createSailingMetrics(design);
  const durationLeft = getContentWidth(design) - duration.width;
  const distanceLeft = durationLeft - COLUMN_GAP - distance.width;
  return layoutPostColumns(design, { x: 0, width: distanceLeft - COLUMN_GAP, limits: POST_TITLE_LIMITS }, [
    ...positionMetric(distance, { x: distanceLeft, y: POST_BASELINE }),
    ...positionMetric(duration, { x: durationLeft, y: POST_BASELINE }),
  ]);
}

/** The title in capitals between the two figures. */
export function layoutCenteredHeading(design: CardDesign): Section {
  const contentWidth = getContentWidth(design);
  const [distance, duration] = createSailingMetrics(design);
  const width = contentWidth - 2 * (Math.max(distance.width, duration.width) + COLUMN_GAP);
  return layoutPostColumns(design, { x: contentWidth / 2, align: 'center', width, limits: CENTERED_TITLE_LIMITS }, [
    ...positionMetric(distance, { x: distance.width / 2, y: POST_BASELINE, align: 'center' }),
    ...positionMetric(duration, { x: contentWidth - duration.width / 2, y: POST_BASELINE, align: 'center' }),
  ]);
}

export function layoutStoryHeading(design: CardDesign): Section {
  const width = getContentWidth(design);
  const { block, fontSize, overflowHeight } = fitTitle(design, width, STORY_TITLE_LIMITS);
  const subtitle = { ...createSubtitle(design, 9.5, width), x: 0, y: 8 };
  const title = { ...block, x: 0, y: 14 + fontSize };
  return { height: title.y + overflowHeight + 10, texts: [subtitle, title] };
}
