import { getItemAt } from '../../../domain/collections';
import type { Point } from '../../../domain/geo';
import { measureText, type PositionedText, type TextRun } from '../../text';
import type { LogEntry } from '../cardContent';
import { getContentWidth, type CardDesign } from '../cardDesign';
import { distributeItems, SECONDARY_OPACITY, type Section } from './section';

const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_GAP = 8;
const ROW_HEIGHT = 26;
const ROW_GAP = 5;
const NAME_BASELINE = 11.5;
const DETAIL_BASELINE = 23.5;
const DIGIT_WIDTH = 5;
const SYMBOL_GAP = 9;

function createEntryRuns({ name, detail }: LogEntry, { theme }: CardDesign): [name: TextRun, detail: TextRun] {
  const color = theme.panel.textColor;
  return [
    { text: name, fontFamily: 'SerifSemiBold', fontSize: 12.5, color },
    { text: detail, fontFamily: 'SerifMedium', fontSize: 10, color, opacity: SECONDARY_OPACITY },
  ];
}

function measureEntry(entry: LogEntry, design: CardDesign): number {
  const widths = createEntryRuns(entry, design).map((run) => measureText(design.typefaces, { runs: [run] }).width);
  return Math.ceil(Math.max(...widths)) + 1;
}

/** Narrows the widest columns to one width, until all fit in `availableWidth`. */
function limitWidths(widths: readonly number[], availableWidth: number): number[] {
  let remainingWidth = availableWidth;
  for (const [index, width] of [...widths].sort((first, second) => first - second).entries()) {
    const equalShare = remainingWidth / (widths.length - index);
    if (width > equalShare) return widths.map((columnWidth) => Math.min(columnWidth, equalShare));
    remainingWidth -= width;
  }
  return [...widths];
}

type Column = { left: number; symbolWidth: number; textWidth: number };

function layoutColumns(design: CardDesign, columnCount: number): Column[] {
  const columns = Array.from({ length: columnCount }, (_, columnIndex) =>
    design.content.logEntries.filter((_entry, index) => index % columnCount === columnIndex),
  );
  const countDigits = ({ symbol }: LogEntry) => (typeof symbol === 'number' ? String(symbol).length : 1);
  const symbolWidth = SYMBOL_GAP + DIGIT_WIDTH * Math.max(...design.content.logEntries.map(countDigits));
  const textWidths = limitWidths(
    columns.map((entries) => Math.max(...entries.map((entry) => measureEntry(entry, design)))),
    getContentWidth(design) - columnCount * symbolWidth - (columnCount - 1) * MIN_COLUMN_GAP,
  );
  const lefts = distributeItems(
    textWidths.map((width) => width + symbolWidth),
    getContentWidth(design),
  );
  return textWidths.map((textWidth, index) => ({ left: getItemAt(lefts, index), symbolWidth, textWidth }));
}

function positionEntry(
  entry: LogEntry,
  { left, symbolWidth, textWidth }: Column,
  top: number,
  design: CardDesign,
): PositionedText[] {
  const [nameRun, detailRun] = createEntryRuns(entry, design);
  const numeral = typeof entry.symbol === 'number' ? String(entry.symbol) : '';
  const numeralRun: TextRun = {
    text: numeral,
    fontFamily: 'SerifBold',
    fontSize: 11.5,
    color: design.theme.panel.accentColor,
  };
  return [
    { runs: [numeralRun], x: left, y: top + NAME_BASELINE },
    { runs: [nameRun], maxWidth: textWidth, x: left + symbolWidth, y: top + NAME_BASELINE },
    { runs: [detailRun], maxWidth: textWidth, x: left + symbolWidth, y: top + DETAIL_BASELINE },
  ].filter(({ runs }) => runs.some((run) => run.text !== ''));
}

/** Sets the entries in one or two rows of equal length. */
export function layoutLog(design: CardDesign): Section {
  const { logEntries } = design.content;
  const rowCount = Math.ceil(logEntries.length / MAX_COLUMN_COUNT);
  const columns = layoutColumns(design, Math.ceil(logEntries.length / rowCount));
  const texts: PositionedText[] = [];
  const anchorCenters: Point[] = [];
  logEntries.forEach((entry, index) => {
    const column = getItemAt(columns, index % columns.length);
    const top = Math.floor(index / columns.length) * (ROW_HEIGHT + ROW_GAP);
    texts.push(...positionEntry(entry, column, top, design));
    if (entry.symbol === 'anchor') anchorCenters.push({ x: column.left + 4, y: top + 7 });
  });
  return { height: rowCount * (ROW_HEIGHT + ROW_GAP) - ROW_GAP + 2, texts, anchorCenters };
}
