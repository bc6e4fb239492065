/** Returns each item with its successor: [a, b, c] gives [[a, b], [b, c]]. */
export function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Like `items[index]`, for an index that must be in range. */
export function getItemAt<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be from 0 to ${items.length - 1}; received ${index}`);
  return item;
}

/** A `Map` or a `WeakMap`. */
type Cache<Key, Value> = { get: (key: Key) => Value | undefined; set: (key: Key, value: Value) => unknown };

/** Returns the value of `key` in `cache`, after storing the result of `createValue` if there is none. */
export function getOrCreate<Key, Value>(cache: Cache<Key, Value>, key: Key, createValue: () => Value): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}
