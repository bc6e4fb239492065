import type { CanvasKit } from 'canvaskit-wasm';

/**
 * CanvasKit runs outside Jest's sandbox, so its `instanceof Array` check rejects the colours of a gradient that is
 * made inside. This copies them into a typed array of CanvasKit's own realm. The gradient is still drawn by Skia.
 */
export function enableSkiaGradients(): void {
  const { Shader, BLACK }: CanvasKit = Reflect.get(globalThis, 'CanvasKit');
  const ColorArray = BLACK.constructor as Float32ArrayConstructor;
  const makeGradient = Shader.MakeLinearGradient;
  Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    makeGradient(start, end, ColorArray.from((colors as Float32Array[]).flatMap((color) => [...color])), ...options);
}
