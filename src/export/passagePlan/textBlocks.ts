import { formatDistance, formatDuration, type UnitSystem } from '../../domain/format';
import { buildMarkup, type Markup } from './markup';
import { CONTENT_WIDTH, estimateTextHeight, type Block } from './pageLayout';
import { TEXT_METRICS } from './styleSheet';

const PARAGRAPH_GAP = 8;
const HEADING_GAP = 12;
/** What the distance and duration leave of a title's line. */
const TITLE_WIDTH = 330;

const WARNING_ICON = buildMarkup`<svg
  viewBox="0 0 24 24"
  fill="none"
  stroke="currentColor"
  stroke-width="2.4"
  stroke-linecap="round"
  stroke-linejoin="round"
>
  <path d="M12 3L22 21H2ZM12 10v4M12 17.5h.01" />
</svg>`;

export function renderWarning(text: string): Markup {
  return buildMarkup`<div class="warning">${WARNING_ICON} ${text}</div>`;
}

/** Sets the unit symbols of a text such as "2 h 24 m" in italics. */
function renderMetric(text: string): Markup {
  const words = text.split(' ').map((word) => (/\d/.test(word) ? buildMarkup` ${word}` : buildMarkup`<i> ${word}</i>`));
  return buildMarkup`<div class="metric">${words}</div>`;
}

type Heading = { overline: string; title: string; distanceNm: number; underwayMinutes: number; unit: UnitSystem };

export function buildHeadingBlock({ overline, title, distanceNm, underwayMinutes, unit }: Heading): Block {
  const metrics = distanceNm > 0 ? [formatDistance(distanceNm, unit), formatDuration(underwayMinutes)] : [];
  return {
    height: TEXT_METRICS.overline.lineHeight + estimateTextHeight(title, TEXT_METRICS.title, TITLE_WIDTH) + HEADING_GAP,
    markup: buildMarkup`<header style="padding-bottom: ${HEADING_GAP}pt">
      <p class="overline">${overline}</p>
      <div class="titleRow">
        <h1>${title}</h1>
        ${metrics.map(renderMetric)}
      </div>
    </header>`,
  };
}

export function buildContinuationBlock(overline: string): Block {
  return {
    height: TEXT_METRICS.overline.lineHeight,
    markup: buildMarkup`<p class="overline">${overline} · continued</p>`,
  };
}

export function buildChartBlock(dataUri: string, height: number): Block {
  return { height, markup: buildMarkup`<img alt="Chart" src="${dataUri}" style="width: 100%; height: ${height}pt" />` };
}

export function buildWarningBlock(text: string): Block {
  return {
    height: PARAGRAPH_GAP + estimateTextHeight(text, TEXT_METRICS.warning, CONTENT_WIDTH),
    markup: buildMarkup`<div style="padding-top: ${PARAGRAPH_GAP}pt">${renderWarning(text)}</div>`,
  };
}

/** Returns one block per line of `text`, so that a long note can continue on the next page. */
export function buildParagraphBlocks(text: string, variant: 'footnote' | 'note'): Block[] {
  const lines = text === '' ? [] : text.split('\n');
  return lines.map((line, index) => {
    const gap = index === 0 ? PARAGRAPH_GAP : 0;
    return {
      height: gap + estimateTextHeight(line, TEXT_METRICS[variant], CONTENT_WIDTH),
      markup: buildMarkup`<p class="${variant}" style="margin-top: ${gap}pt">${line}</p>`,
    };
  });
}
