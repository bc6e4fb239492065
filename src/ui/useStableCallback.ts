import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function whose identity never changes and which calls the latest `callback`. Not for use during render. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
