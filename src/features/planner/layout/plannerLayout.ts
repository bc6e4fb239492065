import { createInsetRect, type Insets, type Rect, type Size } from '../../../domain/geo';
import { spacing } from '../../../ui/theme';
import type { Detent } from '../state/plannerState';

const PANEL_WIDTH = 380;
const LARGE_TEXT_PANEL_WIDTH = 460;
const MIN_CHART_WIDTH = 320;
const PANEL_MARGIN = 14;
const COLLAPSED_CONTENT_HEIGHT = 186;
export const SPEED_BAR_HEIGHT = 68;

export type LayoutInput = { size: Size; safeArea: Insets; isWide: boolean; isTextLarge: boolean; detent: Detent };

export type PlannerLayout = {
  size: Size;
  detent: Detent;
  /** The floating panel of a wide window. `null` where the panel is a sheet. */
  panelFrame: Rect | null;
  detentHeights: Record<Detent, number>;
  /** The edges of the chart that the panel or the sheet covers. */
  coveredInsets: Insets;
  /** `coveredInsets` together with the safe area. */
  visibleInsets: Insets;
  visibleFrame: Rect;
  /** Whether the sheet is at full height. */
  isChartHidden: boolean;
};

function calculatePanelFrame({ size, safeArea, isTextLarge }: LayoutInput): Rect {
  const {
    x,
    y,
    width: availableWidth,
    height,
  } = createInsetRect(size, {
    top: safeArea.top + spacing.sm,
    right: Math.max(safeArea.right, PANEL_MARGIN),
    bottom: Math.max(safeArea.bottom, PANEL_MARGIN),
    left: safeArea.left,
  });
  const hasRoomForLargeText = availableWidth - LARGE_TEXT_PANEL_WIDTH >= MIN_CHART_WIDTH;
  const width = isTextLarge && hasRoomForLargeText ? LARGE_TEXT_PANEL_WIDTH : PANEL_WIDTH;
  return { x: x + availableWidth - width, y, width, height };
}

export function calculatePlannerLayout(input: LayoutInput): PlannerLayout {
  const { size, safeArea, isWide, detent } = input;
  const panelFrame = isWide ? calculatePanelFrame(input) : null;
  const collapsed = COLLAPSED_CONTENT_HEIGHT + safeArea.bottom;
  const full = size.height - safeArea.top - spacing.xs;
  // In a short window, half the height would be no taller than the collapsed sheet.
  const half = Math.round(Math.max(size.height / 2, collapsed + (full - collapsed) / 3));
  const detentHeights = { collapsed, half, full };

  // A full sheet hides the chart, which stays laid out for the half sheet that uncovers it again.
  const sheetHeight = Math.min(detentHeights[detent], half);
  const coveredInsets = {
    top: 0,
    left: 0,
    right: panelFrame ? size.width - panelFrame.x : 0,
    bottom: panelFrame ? 0 : sheetHeight,
  };
  const visibleInsets = {
    ...safeArea,
    right: Math.max(safeArea.right, coveredInsets.right),
    bottom: Math.max(safeArea.bottom, coveredInsets.bottom),
  };
  return {
    size,
    detent,
    panelFrame,
    detentHeights,
    coveredInsets,
    visibleInsets,
    visibleFrame: createInsetRect(size, visibleInsets),
    isChartHidden: !panelFrame && detent === 'full',
  };
}
