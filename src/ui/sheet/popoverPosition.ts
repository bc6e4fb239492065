import { clampNumber, type Point, type Rect, type Size } from '../../domain/geo';

const ANCHOR_GAP = 16;

/** Centres the popover on the left of `anchorFrame`, or else hangs it below. Without an anchor it is centred. */
function findPreferredPosition(size: Size, anchorFrame: Rect | null, bounds: Rect): Point {
  if (!anchorFrame)
    return { x: bounds.x + (bounds.width - size.width) / 2, y: bounds.y + (bounds.height - size.height) / 2 };
  const leftX = anchorFrame.x - ANCHOR_GAP - size.width;
  if (leftX >= bounds.x) return { x: leftX, y: anchorFrame.y + (anchorFrame.height - size.height) / 2 };
  return { x: anchorFrame.x, y: anchorFrame.y + anchorFrame.height + ANCHOR_GAP / 2 };
}

/** Returns the top left corner of a popover of `size` that stays inside `bounds`. */
export function calculatePopoverPosition(size: Size, anchorFrame: Rect | null, bounds: Rect): Point {
  const { x, y } = findPreferredPosition(size, anchorFrame, bounds);
  return {
    x: clampNumber(x, bounds.x, bounds.x + bounds.width - size.width),
    y: clampNumber(y, bounds.y, Math.max(bounds.y, bounds.y + bounds.height - size.height)),
  };
}
