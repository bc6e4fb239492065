/** A value that changes outside React. The two functions are the arguments of `useSyncExternalStore`. */
export type Observable<Value> = {
  getValue: () => Value;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: () => void) => () => void;
};

export type WritableObservable<Value> = Observable<Value> & { setValue: (value: Value) => void };

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/**
 * Follows `sources`. While it has listeners it calls `calculateValue` once per change, however many of them read it.
 * `calculateValue` must return the same value until a source changes.
 */
export function deriveObservable<Value>(
  sources: Pick<Observable<unknown>, 'subscribe'>[],
  calculateValue: () => Value,
): Observable<Value> {
  const latest = createObservable(calculateValue());
  const updateValue = () => latest.setValue(calculateValue());
  let listenerCount = 0;
  let sourceUnsubscribers: (() => void)[] = [];
  return {
    getValue: () => (listenerCount > 0 ? latest.getValue() : calculateValue()),
    subscribe(listener) {
      if (listenerCount === 0) {
        sourceUnsubscribers = sources.map((source) => source.subscribe(updateValue));
        updateValue();
      }
      listenerCount += 1;
      const removeListener = latest.subscribe(listener);
      return () => {
        removeListener();
        listenerCount -= 1;
        if (listenerCount === 0) sourceUnsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
