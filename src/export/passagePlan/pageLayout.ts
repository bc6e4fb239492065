import { sumBy } from '../../domain/collections';
import { countCodePoints } from '../../domain/voyage';
import type { Markup } from './markup';

// WebKit repeats neither table headers nor fixed elements when it prints, and has no page counter, so the pages are
// filled here. Every length is in points, 72 to the inch.

/** A4 is 842 high. The slack keeps WebKit's rounding to whole pixels from adding a blank page after each one. */
export const PAGE_SIZE = { width: 595, height: 838 };
export const PAGE_MARGIN = 40;
export const FOOTER_HEIGHT = 60;
export const CONTENT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
const CONTENT_HEIGHT = PAGE_SIZE.height - PAGE_MARGIN - FOOTER_HEIGHT;
const MIN_CHART_HEIGHT = 260;
const MAX_CHART_HEIGHT = 456;
/** Wider than the average of either font, so that an estimated line count errs on the high side. */
const CHARACTER_WIDTH_EM = 0.55;

/** A part of a page that is never split. */
export type Block = {
  markup: Markup;
  height: number;
  /** Precedes this block when it is the first of a page: the header of its table. */
  continuationHeader?: Block;
};

export type TextMetrics = { fontSize: number; lineHeight: number };

export function estimateTextHeight(text: string, { fontSize, lineHeight }: TextMetrics, width: number): number {
  return Math.max(Math.ceil((countCodePoints(text) * fontSize * CHARACTER_WIDTH_EM) / width), 1) * lineHeight;
}

function calculateFreeHeight(blocks: Block[]): number {
  return CONTENT_HEIGHT - sumBy(blocks, ({ height }) => height);
}

/** The chart shrinks to keep `otherBlocks` on its page. If they need a second page anyway, it has its full height. */
export function calculateChartHeight(otherBlocks: Block[]): number {
  const freeHeight = calculateFreeHeight(otherBlocks);
  return freeHeight < MIN_CHART_HEIGHT ? MAX_CHART_HEIGHT : Math.min(freeHeight, MAX_CHART_HEIGHT);
}

/** Returns the blocks of each page. Every page after the first starts with `continuationTitle`. */
export function paginateBlocks(blocks: Block[], continuationTitle: Block): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const block of blocks) {
    if (block.height > calculateFreeHeight(page)) {
      page = block.continuationHeader ? [continuationTitle, block.continuationHeader] : [continuationTitle];
      pages.push(page);
    }
    page.push(block);
  }
  return pages;
}
