import { COLORS } from '../../ui/theme';
import type { Markup } from './markup';
import { FOOTER_HEIGHT, PAGE_MARGIN, PAGE_SIZE, type TextMetrics } from './pageLayout';

export const TEXT_METRICS = {
  overline: { fontSize: 9, lineHeight: 13 },
  title: { fontSize: 26, lineHeight: 31 },
  sunTimes: { fontSize: 11, lineHeight: 18 },
  rowName: { fontSize: 11.5, lineHeight: 13 },
  rowFigure: { fontSize: 9.5, lineHeight: 13 },
  warning: { fontSize: 9, lineHeight: 12 },
  footnote: { fontSize: 8, lineHeight: 11 },
  note: { fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextMetrics>;

/** Data URIs of the serif's TrueType files. */
export type FontUris = { upright: string; italic: string };

const colors = COLORS.light;
const SANS_SERIF = '-apple-system, Helvetica, sans-serif';
const SERIF = 'Brygada, Georgia, serif';

function formatFontSize({ fontSize, lineHeight }: TextMetrics): string {
  return `font-size: ${fontSize}pt; line-height: ${lineHeight}pt;`;
}

// WebKit lays a 595-point page out 743 CSS pixels wide, which would enlarge every length by 7%, but it shrinks a wider
// document to fit. A body of exactly the paper's width therefore prints at its true size there, as it does in Chromium.
const PAGE_RULES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    width: ${PAGE_SIZE.width}pt; color: ${colors.textPrimary}; background: ${colors.surfaceRaised};
    font-family: ${SANS_SERIF}; font-variant-numeric: lining-nums; overflow-wrap: anywhere;
  }
  .page { position: relative; min-height: ${PAGE_SIZE.height}pt; padding: ${PAGE_MARGIN}pt; }
  .page + .page { page-break-before: always; }
  footer {
    position: absolute; left: ${PAGE_MARGIN}pt; right: ${PAGE_MARGIN}pt; bottom: 0; height: ${FOOTER_HEIGHT}pt;
    padding-top: 16pt; font-size: 7pt; line-height: 10pt; color: ${colors.textSecondary};
  }
  .pageNumber { position: absolute; top: 16pt; right: 0; }`;

const BLOCK_RULES = `
  h1, .metric, .name { font-family: ${SERIF}; font-weight: 600; }
  .metric i, .note { font-family: ${SERIF}; font-weight: 500; font-style: italic; }
  .overline, .tableHeader { font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
  .overline { ${formatFontSize(TEXT_METRICS.overline)} color: ${colors.textSecondary}; }
  .titleRow { display: flex; align-items: baseline; }
  h1 { flex: 1; ${formatFontSize(TEXT_METRICS.title)} }
  .metric { margin-left: 16pt; font-size: 20pt; line-height: 1; white-space: nowrap; }
  .metric i { font-size: 62%; color: ${colors.textSecondary}; }
  img, svg { display: block; }
  .row { display: flex; align-items: center; ${formatFontSize(TEXT_METRICS.rowFigure)} border-bottom: 0.75pt solid ${colors.separator}; }
  .tableHeader { align-items: flex-end; padding-bottom: 5pt; font-size: 7pt; border-color: ${colors.textPrimary}; }
  .cell { flex: none; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .cell.right { text-align: right; }
  .cell small { display: block; font-size: 7pt; line-height: 7pt; }
  .name { ${formatFontSize(TEXT_METRICS.rowName)} padding-right: 4pt; white-space: normal; font-variant-numeric: lining-nums; }
  .warning { ${formatFontSize(TEXT_METRICS.warning)} font-weight: 600; color: ${colors.warning}; }
  .warning svg { display: inline; width: 9pt; height: 9pt; vertical-align: -1pt; }
  .footnote { ${formatFontSize(TEXT_METRICS.footnote)} color: ${colors.textSecondary}; }
  .note { ${formatFontSize(TEXT_METRICS.note)} min-height: ${TEXT_METRICS.note.lineHeight}pt; }
  .sunTimes { display: flex; justify-content: space-between; ${formatFontSize(TEXT_METRICS.sunTimes)} color: ${colors.textSecondary}; }
  .sunTimes b { font-weight: 600; color: ${colors.textPrimary}; }`;

export function buildStyleSheet({ upright, italic }: FontUris): Markup {
  // expo-print prints as soon as the page has loaded; with `swap`, text is never left invisible while a font decodes.
  const fontRules = `
  @font-face { font-family: Brygada; font-weight: 600; font-display: swap; src: url(${upright}); }
  @font-face { font-family: Brygada; font-weight: 500; font-style: italic; font-display: swap; src: url(${italic}); }`;
  return { source: `<style>${fontRules}${PAGE_RULES}${BLOCK_RULES}</style>` };
}
