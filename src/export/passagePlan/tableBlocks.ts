import { formatClockTime } from '../../domain/format';
import { buildMarkup, type Markup, type MarkupValue } from './markup';
import { estimateTextHeight, type Block } from './pageLayout';
import { TEXT_METRICS } from './styleSheet';
import { renderWarning } from './textBlocks';

const HEADER_HEIGHT = 30;
const MIN_ROW_HEIGHT = 25;
const ROW_PADDING = 6;

/** The widths of a table's columns add up to `CONTENT_WIDTH`. */
type Column = { title: string; width: number; align: 'left' | 'right' };
export type Columns = [number: Column, name: Column, ...figures: Column[]];
/** Each of `warnings` is one line under the name. */
export type Row = { number: MarkupValue; name: string; warnings: string[]; figures: MarkupValue[] };

function renderCells(columns: Columns, values: MarkupValue[]): Markup[] {
  return columns.map(
    ({ width, align }, index) =>
      buildMarkup`<div class="cell ${align}" style="width: ${width}pt">${values[index]}</div>`,
  );
}

function buildRowBlock(columns: Columns, { number, name, warnings, figures }: Row): Block {
  const nameHeight = estimateTextHeight(name, TEXT_METRICS.rowName, columns[1].width);
  const warningHeight = warnings.length * TEXT_METRICS.warning.lineHeight;
  const height = Math.max(nameHeight + warningHeight + ROW_PADDING, MIN_ROW_HEIGHT);
  const nameCell = [buildMarkup`<div class="name">${name}</div>`, warnings.map(renderWarning)];
  const cells = renderCells(columns, [number, nameCell, ...figures]);
  return { height, markup: buildMarkup`<div class="row" style="min-height: ${height}pt">${cells}</div>` };
}

export function buildTableBlocks(columns: Columns, rows: Row[]): Block[] {
  const titles = columns.map(({ title }) => title);
  const header = {
    height: HEADER_HEIGHT,
    markup: buildMarkup`<div class="row tableHeader" style="height: ${HEADER_HEIGHT}pt">${renderCells(columns, titles)}</div>`,
  };
  return [header, ...rows.map((row) => ({ ...buildRowBlock(columns, row), continuationHeader: header }))];
}

/** The "+1 day" of a time after midnight goes under it, so that it fits its column. */
export function renderClockTime(minuteOfDay: number): Markup {
  const [time, ...dayOffsetWords] = formatClockTime(minuteOfDay).split(' ');
  return buildMarkup`${time}${dayOffsetWords.length > 0 && buildMarkup`<small>${dayOffsetWords.join(' ')}</small>`}`;
}
