import { createInsetRect, type Insets, type Rect } from '../../../domain/geo';
import { TOP_CONTROLS_HEIGHT } from '../layout/controlLayout';
import type { PlannerLayout } from '../layout/plannerLayout';

/** Returns the insets of the roomiest part of the visible chart above, below or beside `coveringFrame`. */
export function findUncoveredInsets({ size, visibleInsets }: PlannerLayout, coveringFrame: Rect): Insets {
  const insets = { ...visibleInsets, top: visibleInsets.top + TOP_CONTROLS_HEIGHT };
  const candidates = [
    { ...insets, bottom: size.height - coveringFrame.y },
    { ...insets, top: coveringFrame.y + coveringFrame.height },
    { ...insets, right: size.width - coveringFrame.x },
    { ...insets, left: coveringFrame.x + coveringFrame.width },
  ];
  const measureShorterEdge = (candidate: Insets) => {
    const { width, height } = createInsetRect(size, candidate);
    return Math.min(width, height);
  };
  return candidates.reduce((best, candidate) =>
    measureShorterEdge(candidate) > measureShorterEdge(best) ? candidate : best,
  );
}
