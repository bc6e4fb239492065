import { createInsetRect, type Insets } from '../../domain/geo';
import { layoutAnnotatedChart, type AnnotatedChart } from '../annotatedChart/layoutAnnotatedChart';
import type { RouteOverlay } from '../route/routeOverlay';
import { CARD_SIZES, type CardDesign, type CardFormat } from './cardDesign';
import type { TextFit } from './fitText';
import { layoutPanel, type PanelLayout } from './panel/layoutPanel';

export type CardLayout = { design: CardDesign; panel: PanelLayout; chart: AnnotatedChart };

/** `bottom` is measured from the top of the panel. Story apps cover the top of a story with their own controls. */
const CHART_INSETS: Record<CardFormat, { route: Insets; labels: Insets }> = {
  post: { route: { top: 56, right: 76, bottom: 38, left: 76 }, labels: { top: 24, right: 24, bottom: 8, left: 24 } },
  story: { route: { top: 140, right: 96, bottom: 72, left: 96 }, labels: { top: 60, right: 24, bottom: 32, left: 24 } },
};

/** Pins and names shrink as the pins get more numerous. */
function selectPinSizes(symbolCount: number): { pinRadius: number; nameFontSize: number } {
  if (symbolCount <= 5) return { pinRadius: 9.5, nameFontSize: 14 };
  return symbolCount <= 30 ? { pinRadius: 7.5, nameFontSize: 11.5 } : { pinRadius: 5.5, nameFontSize: 10 };
}

function buildOverlay({ content, theme }: CardDesign, pinRadius: number): RouteOverlay {
  const { routeColor: color, casingColor } = theme;
  return {
    lines: content.paths.map((path) => ({ path, color, width: 2.3 })),
    pins: content.pins.map((pin) => ({ ...pin, color, symbolColor: casingColor })),
    casingColor,
    pinRadius,
    dotRadius: 2.5,
    cornerRadius: 12,
  };
}

/** Sizes the panel first, then fits the route into the area above it. */
export function layoutCard(design: CardDesign, captionFit: TextFit): CardLayout {
  const { format, content, hasIllustration, typefaces } = design;
  const size = CARD_SIZES[format];
  const panel = layoutPanel(design, captionFit);
  const areaAbovePanel = { width: size.width, height: panel.rect.y };
  const { pinRadius, nameFontSize } = selectPinSizes(content.pins.filter((pin) => pin.symbol !== undefined).length);
  const chart = layoutAnnotatedChart({
    overlay: buildOverlay(design, pinRadius),
    size,
    routeBounds: createInsetRect(areaAbovePanel, CHART_INSETS[format].route),
    labelBounds: createInsetRect(areaAbovePanel, CHART_INSETS[format].labels),
    hasIllustration,
    nameFontSize,
    typefaces,
  });
  return { design, panel, chart };
}
