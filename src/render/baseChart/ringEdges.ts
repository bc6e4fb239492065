import { listAdjacentPairs } from '../../domain/collections';
import type { ScreenVertex } from './visibleLand';

function isClipEdge(from: ScreenVertex, to: ScreenVertex): boolean {
  return (from.clipSides & to.clipSides) !== 0;
}

export function listClipEdges(rings: readonly ScreenVertex[][]): [ScreenVertex, ScreenVertex][] {
  return rings.flatMap(listAdjacentPairs).filter(([from, to]) => isClipEdge(from, to));
}

/** Returns `rings` as polylines, without their clip edges and without coast that exceeds `maxDensityRatio`. */
export function listCoasts(rings: readonly ScreenVertex[][], maxDensityRatio = Infinity): ScreenVertex[][] {
  const coasts: ScreenVertex[][] = [];
  for (const ring of rings) {
    ring.forEach((to, index) => {
      const from = ring[index - 1];
      const isCoast = from && !isClipEdge(from, to) && Math.min(from.densityRatio, to.densityRatio) <= maxDensityRatio;
      if (isCoast) coasts.at(-1)?.push(to);
      else coasts.push([to]);
    });
  }
  return coasts.filter((coast) => coast.length > 1);
}
