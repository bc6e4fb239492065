import { sumBy } from '../../../domain/collections';
import { COASTLINE_CREDIT } from '../../../domain/disclaimer';
import type { Rect } from '../../../domain/geo';
import type { TextRun } from '../../text';
import { getCaptionHeight, type CaptionSlot } from '../caption';
import { CARD_SIZES, getContentWidth, isHeadingCentered, type CardDesign } from '../cardDesign';
import type { TextFit } from '../fitText';
import { layoutDayBar } from './dayBar';
import { layoutCenteredHeading, layoutPostHeading, layoutStoryHeading } from './headings';
import { layoutLog } from './log';
import { layoutStoryMetrics } from './metrics';
import { layoutRule, SECONDARY_OPACITY, type Section } from './section';

/** `sections` are stacked from the top of `rect`, and start at `contentLeft`. */
export type PanelLayout = { rect: Rect; contentLeft: number; sections: Section[]; captionSlot: CaptionSlot };

const createGap = (height: number): Section => ({ height });

function layoutCredit(design: CardDesign): Section {
  const { textColor: color, titleStyle } = design.theme.panel;
  const text = `Not for navigation · ${COASTLINE_CREDIT}`;
  const run: TextRun = { text, fontFamily: 'SerifMedium', fontSize: 8.5, color, opacity: SECONDARY_OPACITY };
  const width = getContentWidth(design);
  const position =
    titleStyle === 'capitals' ? ({ align: 'center', x: width / 2 } as const) : ({ align: 'right', x: width } as const);
  return { height: 26, texts: [{ runs: [run], ...position, y: 14 }] };
}

function listSections(design: CardDesign, caption: Section): Section[] {
  const rule = layoutRule(design);
  const log = layoutLog(design);
  const keepIfCaptioned = (...sections: Section[]) => (caption.height > 0 ? sections : []);
  if (design.format === 'story') {
    const heading = [layoutStoryHeading(design), ...keepIfCaptioned(createGap(3), caption, createGap(3))];
    return [createGap(24), ...heading, rule, layoutStoryMetrics(design), rule, log, layoutDayBar(design)];
  }
  if (isHeadingCentered(design)) {
    return [
      createGap(14),
      layoutCenteredHeading(design),
      ...keepIfCaptioned(createGap(10), caption, createGap(4)),
      rule,
      log,
    ];
  }
  return [createGap(16), layoutPostHeading(design), rule, log, ...keepIfCaptioned(rule, createGap(1), caption)];
}

/** The panel sits at the bottom of the card, and grows upward with its content. */
export function layoutPanel(design: CardDesign, captionFit: TextFit): PanelLayout {
  const card = CARD_SIZES[design.format];
  const { inset } = design.theme.panel;
  const caption = createGap(getCaptionHeight(captionFit));
  const sections = [...listSections(design, caption), layoutCredit(design)];
  const sumHeights = (count: number) => sumBy(sections.slice(0, count), (section) => section.height);
  const height = sumHeights(sections.length);
  const rect = { x: inset, y: card.height - inset - height, width: card.width - 2 * inset, height };
  const width = getContentWidth(design);
  const contentLeft = (card.width - width) / 2;
  const captionRect = {
    x: contentLeft,
    y: rect.y + sumHeights(sections.indexOf(caption)),
    width,
    height: caption.height,
  };
  return { rect, contentLeft, sections, captionSlot: { ...captionFit, rect: captionRect } };
}
