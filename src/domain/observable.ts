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

/** Notifies whenever one of `sources` does. `getValue` must return the same value until a source changes. */
export function deriveObservable<Value>(
  sources: Pick<Observable<unknown>, 'subscribe'>[],
  getValue: () => Value,
): Observable<Value> {
  return {
    getValue,
    subscribe(listener) {
      const unsubscribers = sources.map((source) => source.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
