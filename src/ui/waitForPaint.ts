/** Resolves after the next frame is on screen. Await it between showing a busy state and starting synchronous work. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
