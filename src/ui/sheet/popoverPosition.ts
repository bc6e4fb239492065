import { clampNumber, type Point, type Rect, type Size } from '../../domain/geo';
import { radii } from '../theme';

const ANCHOR_GAP = 16;

/** Tries the left of `anchorFrame`, then below one near the top, then its right. Without an anchor the popover is centred. */
function findPreferredPosition(size: Size, anchorFrame: Rect | null, bounds: Rect): Point {
  if (!anchorFrame)
    return { x: bounds.x + (bounds.width - size.width) / 2, y: bounds.y + (bounds.height - size.height) / 2 };
  const leftX = anchorFrame.x - ANCHOR_GAP - size.width;
  const centeredY = anchorFrame.y + (anchorFrame.height - size.height) / 2;
  const belowY = anchorFrame.y + anchorFrame.height + ANCHOR_GAP / 2;
  if (leftX >= bounds.x) return { x: leftX, y: centeredY };
  if (belowY < bounds.y + bounds.height / 3) return { x: anchorFrame.x, y: belowY };
  return { x: anchorFrame.x + anchorFrame.width + ANCHOR_GAP, y: centeredY };
}

/** Returns the top left corner of a popover of `size` that stays inside `bounds`. */
export function calculatePopoverPosition(size: Size, anchorFrame: Rect | null, bounds: Rect): Point {
  const { x, y } = findPreferredPosition(size, anchorFrame, bounds);
  return {
    x: clampNumber(x, bounds.x, bounds.x + bounds.width - size.width),
    y: clampNumber(y, bounds.y, Math.max(bounds.y, bounds.y + bounds.height - size.height)),
  };
}

/** Returns where on its right edge the popover points at `anchorFrame`, or `null` when the anchor is not beside it. */
export function findArrowY(popoverFrame: Rect, anchorFrame: Rect | null): number | null {
  if (!anchorFrame || anchorFrame.x < popoverFrame.x + popoverFrame.width) return null;
  const arrowY = anchorFrame.y + anchorFrame.height / 2 - popoverFrame.y;
  const minDistanceFromCorner = 1.5 * radii.popover;
  return arrowY >= minDistanceFromCorner && arrowY <= popoverFrame.height - minDistanceFromCorner ? arrowY : null;
}
