export type FrameThrottle<Value> = {
  pushValue: (value: Value) => void;
  /** Discards the value that waits for the next frame. */
  cancelPendingValue: () => void;
};

/**
 * Calls `applyValue` at once for the first value, and then once per animation frame for the latest one. Input that
 * arrives faster than it can be rendered therefore builds no backlog.
 */
export function createFrameThrottle<Value extends object>(applyValue: (value: Value) => void): FrameThrottle<Value> {
  let pendingValue: Value | null = null;
  let isFrameRequested = false;

  function flushPendingValue(): void {
    const value = pendingValue;
    pendingValue = null;
    isFrameRequested = value !== null;
    if (value === null) return;
    requestAnimationFrame(flushPendingValue);
    applyValue(value);
  }

  return {
    pushValue(value) {
      pendingValue = value;
      if (!isFrameRequested) flushPendingValue();
    },
    cancelPendingValue() {
      pendingValue = null;
    },
  };
}
