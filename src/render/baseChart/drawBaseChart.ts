import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../../domain/geo';
import type { ChartTheme } from '../chartThemes';
import { projectBox } from '../rects';
import { drawGraticule, drawSeaGrid } from './drawGraticule';
import { drawLand, type LandStyle } from './drawLand';
import { drawSea, drawWaterLines } from './drawSea';
import { REGION_BOXES } from './loadSheetRings';
import { findVisibleLand, type LandOptions } from './visibleLand';

export type BaseChartOptions = LandOptions & LandStyle;

function drawSeaGridOutsideRegions(canvas: SkCanvas, viewport: Viewport, theme: ChartTheme): void {
  canvas.save();
  for (const box of REGION_BOXES) canvas.clipRect(projectBox(box, viewport), ClipOp.Difference, false);
  // The sea covers whatever was drawn along the regions' clip edges.
  drawSea(canvas, viewport, theme);
  drawSeaGrid(canvas, viewport, theme);
  canvas.restore();
}

/**
 * Draws sea, land and graticule in the screen points of `viewport`. Adjacent viewports of one zoom join without a
 * seam. It needs a CPU canvas, and is too slow to run once per frame.
 */
export function drawBaseChart(canvas: SkCanvas, options: BaseChartOptions): void {
  const { viewport, theme, hasWorldCoastline = true } = options;
  const land = findVisibleLand(options);
  drawSea(canvas, viewport, theme);
  drawWaterLines(canvas, land, options);
  drawLand(canvas, land, options);
  if (!hasWorldCoastline) drawSeaGridOutsideRegions(canvas, viewport, theme);
  drawGraticule(canvas, viewport, theme);
}
