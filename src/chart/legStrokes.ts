import { getOrCreate } from '../domain/collections';
import { CHART_THEMES } from '../render/chartThemes';
import { blendColors } from '../render/paint';
import { COLORS, getDayColor, type ColorScheme } from '../ui/theme';
import type { SceneLeg } from './scene/buildChartScene';

/** Lengths are in screen points. `color` is opaque, because a translucent line darkens where its segments overlap. */
export type Stroke = { color: string; width: number; cap: 'round' | 'butt'; dash?: Dash };
export type Dash = [length: number, gap: number];

type LegAppearance = Pick<SceneLeg, 'dayNumber' | 'emphasis' | 'isDetour'>;
type LineMetrics = { width: number; casingWidth: number; landBandWidth: number; opacity: number; dash: Dash };

const LINE_METRICS: Record<SceneLeg['emphasis'], LineMetrics> = {
  selected: { width: 4, casingWidth: 7.5, landBandWidth: 13, opacity: 1, dash: [14, 9] },
  normal: { width: 2.75, casingWidth: 5.25, landBandWidth: 9, opacity: 1, dash: [10, 6.5] },
  muted: { width: 2.25, casingWidth: 4.75, landBandWidth: 7, opacity: 0.78, dash: [10, 6.5] },
};
const OUTLINE_WIDTH = 0.5;
const DETOUR_UNDERLAY_OPACITY = 0.18;
const HATCH_DASH: Dash = [2, 4];

function createLegStrokes({ dayNumber, emphasis, isDetour }: LegAppearance, scheme: ColorScheme): Stroke[] {
  const { width, casingWidth, opacity, dash } = LINE_METRICS[emphasis];
  const { fill, outline } = getDayColor(dayNumber, scheme);
  const casingColor = blendColors(CHART_THEMES[scheme].sea, COLORS[scheme].routeCasing, opacity);
  const line = { width, cap: 'round', dash: isDetour ? dash : undefined } as const;

  const strokes: Stroke[] = [{ color: casingColor, width: casingWidth, cap: 'round' }];
  if (isDetour) strokes.push({ color: blendColors(casingColor, fill, DETOUR_UNDERLAY_OPACITY), width, cap: 'round' });
  if (outline)
    strokes.push({ ...line, color: blendColors(casingColor, outline, opacity), width: width + 2 * OUTLINE_WIDTH });
  return [...strokes, { ...line, color: blendColors(casingColor, fill, opacity) }];
}

const strokesByAppearance = new Map<string, Stroke[]>();

/** Returns the strokes of a leg's line, bottom first. */
export function listLegStrokes(appearance: LegAppearance, scheme: ColorScheme): Stroke[] {
  const key = `${appearance.dayNumber} ${appearance.emphasis} ${appearance.isDetour} ${scheme}`;
  return getOrCreate(strokesByAppearance, key, () => createLegStrokes(appearance, scheme));
}

/** Returns the strokes of the hatched band on the part of a leg that lies over land, bottom first. */
export function listLandSpanStrokes({ emphasis }: LegAppearance, scheme: ColorScheme): Stroke[] {
  const band = { width: LINE_METRICS[emphasis].landBandWidth, cap: 'butt' } as const;
  return [
    { ...band, color: COLORS[scheme].landCrossingFill },
    { ...band, color: COLORS[scheme].warning, dash: HATCH_DASH },
  ];
}

export function sortLegsBottomToTop(legs: readonly SceneLeg[]): SceneLeg[] {
  return [...legs.filter((leg) => leg.emphasis !== 'selected'), ...legs.filter((leg) => leg.emphasis === 'selected')];
}
