import { ClipOp, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import { drawPath } from '../paint';
import { expandRect, getSegmentBounds } from '../rects';
import { listClipEdges } from './ringEdges';
import type { ScreenVertex } from './visibleLand';

/**
 * A region's coast and the coarser world coast cross their shared edge at slightly different points, which leaves a gap
 * in the coast line. This extends `outline` by `width` along each clip edge. The land that is drawn next covers all of
 * it except the gaps. A stroke would not do, because a clipped ring also has edges of zero area across open water.
 */
export function drawCoastJoins(
  canvas: SkCanvas,
  rings: readonly ScreenVertex[][],
  outline: SkPath,
  { color, width }: { color: string; width: number },
): void {
  for (const [from, to] of listClipEdges(rings)) {
    for (const offset of [-width, width]) {
      canvas.save();
      canvas.clipRect(expandRect(getSegmentBounds(from, to), width), ClipOp.Intersect, false);
      canvas.translate(offset, offset);
      drawPath(canvas, outline, { color, isAntialiased: false });
      canvas.restore();
    }
  }
}
