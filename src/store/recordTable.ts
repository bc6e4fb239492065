import type { Store } from 'tinybase';

type Schema<Value> = { allows: (data: unknown) => data is Value; assert: (data: unknown) => unknown };

/** A TinyBase table whose rows each hold one record, serialized in the cell `json`. */
export type RecordTable<Value> = {
  /** Returns the same object until the row changes. `undefined` for a row that is absent or invalid. */
  getRecord: (id: string) => Value | undefined;
  /** Throws when `record` fails the schema, so that nothing is written that would not load. */
  setRecord: (record: Value) => void;
  deleteRecord: (id: string) => void;
  listRecords: () => Value[];
  listInvalidRowIds: () => string[];
  subscribe: (listener: () => void) => () => void;
};

/** Returns `undefined` when `json` is not a string of valid JSON. */
export function parseJson(json: unknown): unknown {
  try {
    return typeof json === 'string' ? JSON.parse(json) : undefined;
  } catch {
    return undefined;
  }
}

export function createRecordTable<Value>(
  store: Store,
  tableId: string,
  schema: Schema<Value>,
  getRecordId: (record: Value) => string,
): RecordTable<Value> {
  const cache = new Map<string, { json: unknown; record: Value | undefined }>();

  function getRecord(id: string): Value | undefined {
    const json = store.getCell(tableId, id, 'json');
    const cachedEntry = cache.get(id);
    if (cachedEntry && cachedEntry.json === json) return cachedEntry.record;
    const data = parseJson(json);
    const record = schema.allows(data) && getRecordId(data) === id ? data : undefined;
    cache.set(id, { json, record });
    return record;
  }

  const listRecords = () =>
    store
      .getRowIds(tableId)
      .map(getRecord)
      .filter((record) => record !== undefined);

  return {
    getRecord,
    listRecords,
    listInvalidRowIds: () => store.getRowIds(tableId).filter((id) => getRecord(id) === undefined),
    setRecord(record) {
      schema.assert(record);
      const id = getRecordId(record);
      const json = JSON.stringify(record);
      if (json === store.getCell(tableId, id, 'json')) return;
      cache.set(id, { json, record });
      store.setRow(tableId, id, { json });
    },
    deleteRecord(id) {
      cache.delete(id);
      store.delRow(tableId, id);
    },
    subscribe(listener) {
      const listenerId = store.addTableListener(tableId, listener);
      return () => void store.delListener(listenerId);
    },
  };
}
