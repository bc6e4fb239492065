import { spacing } from '../../../ui/theme';
import { chooseArrangement } from './controlLayout';
import { SPEED_BAR_HEIGHT, type PlannerLayout } from './plannerLayout';

/** The bottom row of chart controls, also where it sits above Apple's attribution. */
const BOTTOM_CONTROLS_HEIGHT = 84;
const CAMERA_CONTROLS_WIDTH = 56;

/** Returns where toasts and hints go: clear of the slider and, where the chart has room, of its controls. */
export function calculateMessageFrame(layout: PlannerLayout, safeAreaBottom: number) {
  const { panelFrame, detent, visibleFrame, visibleInsets } = layout;
  const { x: left, width } = visibleFrame;
  const aboveControls = visibleInsets.bottom + BOTTOM_CONTROLS_HEIGHT;
  if (!panelFrame)
    return { left, width, bottom: detent === 'collapsed' ? aboveControls : safeAreaBottom + SPEED_BAR_HEIGHT };
  if (chooseArrangement(layout) === 'phone') return { left, width, bottom: visibleInsets.bottom + spacing.xs };
  return { left, width: width - CAMERA_CONTROLS_WIDTH, bottom: aboveControls };
}
