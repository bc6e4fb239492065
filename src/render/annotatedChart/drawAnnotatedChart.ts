import type { SkCanvas } from '@shopify/react-native-skia';
import { getRectCenter } from '../../domain/geo';
import { drawBaseChart } from '../baseChart/drawBaseChart';
import { getSeaColor, type ChartTheme } from '../chartThemes';
import { drawLettering } from '../lettering/drawLettering';
import { drawCartouche, drawIllustration } from '../ornament/drawIllustration';
import { drawRhumbLines, drawRose } from '../ornament/drawRose';
import { drawRoundedRect } from '../paint';
import { drawPinDiscs, drawPinSymbols, drawRouteLines } from '../route/drawRoute';
import { centerLines, drawText } from '../text';
import type { Typefaces } from '../typefaces';
import type { AnnotatedChart } from './layoutAnnotatedChart';

type AnnotatedChartStyle = {
  theme: ChartTheme;
  typefaces: Typefaces;
  pixelRatio: number;
  /** For the illustration, the rose and the rhumb lines. */
  ornamentColor: string;
  /** For the names of stops that lie on water. */
  nameColor: string;
  hasRhumbLines: boolean;
  illustrationBytes: Uint8Array | null;
};

function drawOrnament(
  canvas: SkCanvas,
  { viewport, rose, illustration }: AnnotatedChart,
  style: AnnotatedChartStyle,
): void {
  const { theme, ornamentColor, illustrationBytes } = style;
  if (rose && style.hasRhumbLines) drawRhumbLines(canvas, rose, viewport, ornamentColor);
  if (rose) drawRose(canvas, rose, ornamentColor, style.typefaces);
  if (!illustration || !illustrationBytes) return;
  const { square, isOnOpenWater } = illustration;
  if (!isOnOpenWater) drawCartouche(canvas, square, getSeaColor(theme, square.y / viewport.height), ornamentColor);
  drawIllustration(canvas, illustrationBytes, square, ornamentColor);
}

function drawRouteLabels(
  canvas: SkCanvas,
  chart: AnnotatedChart,
  { theme, typefaces, nameColor }: AnnotatedChartStyle,
): void {
  for (const { lines, font, rect, isOnLand } of chart.stopLabels) {
    const center = getRectCenter(rect);
    const text = centerLines(lines, { ...font, color: isOnLand ? theme.landLabel : nameColor }, center);
    const haloColor = isOnLand ? theme.land : getSeaColor(theme, center.y / chart.viewport.height);
    drawText(canvas, typefaces, { ...text, haloColor });
  }
  for (const { lines, font, rect } of chart.legLabels) {
    drawRoundedRect(canvas, rect, rect.height / 2, { color: chart.overlay.casingColor });
    drawText(canvas, typefaces, centerLines(lines, { ...font, color: nameColor }, getRectCenter(rect)));
  }
}

export function drawAnnotatedChart(canvas: SkCanvas, chart: AnnotatedChart, style: AnnotatedChartStyle): void {
  const { viewport, overlay, pins } = chart;
  const { theme, typefaces, pixelRatio } = style;
  drawBaseChart(canvas, { viewport, theme, pixelRatio, isStillImage: true });
  drawOrnament(canvas, chart, style);
  drawLettering(canvas, chart.placeLabels, { theme, typefaces, viewport });
  drawRouteLines(canvas, overlay, viewport);
  drawRouteLabels(canvas, chart, style);
  drawPinDiscs(canvas, pins, overlay);
  drawPinSymbols(canvas, pins, overlay.pinRadius, typefaces);
}
