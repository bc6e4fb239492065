import type { Rect } from '../../../domain/geo';
import { sizes, spacing } from '../../../ui/theme';
import type { PlannerLayout } from './plannerLayout';

const BUTTON = sizes.minTouchTarget;
const GAP = spacing.sm;
const LABELLED_NAVIGATION_WIDTH = 288;
const LABELLED_SEARCH_WIDTH = 156;
const ROSE_SIZE = 68;
const LEGEND_SIZE = { width: 262, height: 44 };
const MIN_UNWRAPPED_LEGEND_WIDTH = 250;
const WRAPPED_LEGEND_HEIGHT = 58;
/** The band at the bottom of Apple's map that holds its logo and legal link. */
const MAP_ATTRIBUTION_HEIGHT = 30;
const MIN_TABLET_CHART_SIZE = { width: 380, height: 600 };
const MIN_LANDSCAPE_CHART_WIDTH = 600;

/** The distance from the top of the visible chart to below the first row of controls. */
export const TOP_CONTROLS_HEIGHT = GAP + BUTTON;

export type ControlArrangement = 'tabletLandscape' | 'tabletPortrait' | 'phone';
export type ControlFrames = Record<'navigation' | 'search' | 'history' | 'camera' | 'legend', Rect> & { rose?: Rect };
export type ControlLayout = { arrangement: ControlArrangement; frames: ControlFrames };

export function chooseArrangement({ panelFrame, visibleFrame }: PlannerLayout): ControlArrangement {
  const { width, height } = visibleFrame;
  if (!panelFrame || width < MIN_TABLET_CHART_SIZE.width || height < MIN_TABLET_CHART_SIZE.height) return 'phone';
  return width >= MIN_LANDSCAPE_CHART_WIDTH ? 'tabletLandscape' : 'tabletPortrait';
}

/** Positions the floating controls. Label placement avoids the same frames. */
export function calculateControlLayout(layout: PlannerLayout, isAppleMapShown: boolean): ControlLayout {
  const arrangement = chooseArrangement(layout);
  const { x, y, width, height } = layout.visibleFrame;
  const left = x + (arrangement === 'phone' ? spacing.lg : spacing.xl);
  const right = x + width - spacing.lg;
  const top = y + GAP;
  const bottom = y + height - GAP - (isAppleMapShown ? MAP_ATTRIBUTION_HEIGHT : 0);

  const pairSize = { width: 2 * BUTTON + GAP, height: BUTTON };
  const searchIcon = { x: right - BUTTON, y: top, width: BUTTON, height: BUTTON };
  const legendWidth = Math.min(LEGEND_SIZE.width, right - pairSize.width - spacing.xs - left);
  const legendHeight = legendWidth < MIN_UNWRAPPED_LEGEND_WIDTH ? WRAPPED_LEGEND_HEIGHT : LEGEND_SIZE.height;
  const legend = { x: left, y: bottom - legendHeight, width: legendWidth, height: legendHeight };

  if (arrangement === 'phone') {
    const navigation = { x: left, y: top, width: 3 * BUTTON + spacing.xs, height: BUTTON };
    const history = { x: searchIcon.x - GAP - pairSize.width, y: top, ...pairSize };
    const camera = { x: right - pairSize.width, y: bottom - BUTTON, ...pairSize };
    return { arrangement, frames: { navigation, search: searchIcon, history, camera, legend } };
  }

  const navigation = { x: left, y: top, width: LABELLED_NAVIGATION_WIDTH, height: BUTTON };
  const cameraHeight = 4 * BUTTON + 2 * GAP;
  const camera = { x: right - BUTTON, y: bottom - cameraHeight, width: BUTTON, height: cameraHeight };
  const rose = { x: left, y: top + BUTTON + spacing.lg, width: ROSE_SIZE, height: ROSE_SIZE };
  if (arrangement === 'tabletPortrait') {
    const history = { x: right - pairSize.width, y: top + BUTTON + GAP, ...pairSize };
    return { arrangement, frames: { navigation, search: searchIcon, history, camera, legend, rose } };
  }
  const search = { x: left + navigation.width + GAP, y: top, width: LABELLED_SEARCH_WIDTH, height: BUTTON };
  const history = { x: camera.x - GAP - pairSize.width, y: bottom - BUTTON, ...pairSize };
  return { arrangement, frames: { navigation, search, history, camera, legend, rose } };
}
