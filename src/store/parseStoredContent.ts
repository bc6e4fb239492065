import { type } from 'arktype';
import type { Row } from 'tinybase';
import { createAppStore, STORAGE_FORMAT_VERSION, type AppStore } from './appStore';
import { parseJson } from './recordTable';

export type ParseResult = { status: 'parsed'; store: AppStore } | { status: 'unreadable' | 'newerFormat' };

const isPlainObject = (data: object) => !Array.isArray(data);
const versionedContentSchema = type(['unknown', { formatVersion: 'number.integer >= 1' }]);
const tablesSchema = type({ '[string]': type({ '[string]': 'unknown' }).narrow(isPlainObject) }).narrow(isPlainObject);
// TinyBase drops an empty row, and a string that starts with U+FFFC or U+FFFD.
const storableRowSchema = type({ json: /^(?![\uFFFC\uFFFD])/ });

/** Wraps a row that TinyBase might drop, so that the next save keeps it. */
function preserveRow(row: unknown): Row {
  return storableRowSchema.allows(row) ? row : { json: JSON.stringify({ invalidRow: row }) };
}

function mapValues<Input, Output>(record: Record<string, Input>, transformValue: (value: Input) => Output) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transformValue(value)]));
}

/**
 * Verifies `json` before TinyBase sees it: TinyBase's own `load()` resolves with an empty store after a failure, and
 * the next save would then erase every voyage. An invalid row does not fail the parse; it stays in the store unchanged.
 */
export function parseStoredContent(json: string): ParseResult {
  const content = parseJson(json);
  if (!versionedContentSchema.allows(content)) return { status: 'unreadable' };
  const [tables, values] = content;
  if (values.formatVersion > STORAGE_FORMAT_VERSION) return { status: 'newerFormat' };
  if (!tablesSchema.allows(tables)) return { status: 'unreadable' };
  return {
    status: 'parsed',
    store: createAppStore([mapValues(tables, (rows) => mapValues(rows, preserveRow)), values]),
  };
}
