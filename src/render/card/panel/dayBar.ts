import { getItemAt, sumBy } from '../../../domain/collections';
import { measureText, type PositionedText } from '../../text';
import { getContentWidth, type CardDesign } from '../cardDesign';
import { createLabelRun, distributeItems, type Section } from './section';

const BAR_TOP = 11;
const BAR_HEIGHT = 5;
const BAR_GAP = 2;
const LABEL_FONT_SIZE = 8.5;
const LABEL_BASELINE = 32;
const LABEL_GAP = 16;

/** One segment per day, sized by distance. A lay day is a dot. */
function layoutSegments(design: CardDesign): Section['bars'] {
  const { dayBars } = design.content;
  const { accentColor, textColor } = design.theme.panel;
  const totalNm = sumBy(dayBars, (bar) => bar.distanceNm);
  const flexibleWidth = getContentWidth(design) - dayBars.length * (BAR_HEIGHT + BAR_GAP) + BAR_GAP;
  const widths = dayBars.map(
    (bar) => BAR_HEIGHT + flexibleWidth * (totalNm > 0 ? bar.distanceNm / totalNm : 1 / dayBars.length),
  );
  const lefts = distributeItems(widths, getContentWidth(design));
  return dayBars.map(({ isHighlighted }, index) => ({
    rect: { x: getItemAt(lefts, index), y: BAR_TOP, width: getItemAt(widths, index), height: BAR_HEIGHT },
    ...(isHighlighted ? { color: accentColor, opacity: 1 } : { color: textColor, opacity: 0.25 }),
  }));
}

export function layoutDayBar(design: CardDesign): Section {
  const width = getContentWidth(design);
  const [leadingLabel, trailingLabel] = design.content.dayBarLabels;
  const createLabel = (text: string) => ({ runs: [createLabelRun(text, LABEL_FONT_SIZE, design)], y: LABEL_BASELINE });
  const trailing: PositionedText = { ...createLabel(trailingLabel), align: 'right', x: width };
  const leading = {
    ...createLabel(leadingLabel),
    x: 0,
    maxWidth: width - measureText(design.typefaces, trailing).width - LABEL_GAP,
  };
  return { height: LABEL_BASELINE + 6, bars: layoutSegments(design), texts: [leading, trailing] };
}
