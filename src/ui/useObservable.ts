import { useSyncExternalStore } from 'react';
import type { Observable } from '../domain/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders only when the result of `selectPart` changes, so that result must be a primitive or keep its identity. */
export function useSelector<Value, Part>(observable: Observable<Value>, selectPart: (value: Value) => Part): Part {
  return useSyncExternalStore(observable.subscribe, () => selectPart(observable.getValue()));
}
