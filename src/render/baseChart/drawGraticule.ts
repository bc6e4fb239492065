import type { SkCanvas } from '@shopify/react-native-skia';
import {
  convertScreenToWorld,
  convertWorldToScreen,
  getWorldSize,
  projectCoordinate,
  unprojectPoint,
  type Viewport,
} from '../../domain/geo';
import type { ChartTheme } from '../chartThemes';
import { withPaint, type PaintOptions } from '../paint';

const STEPS_ARC_MINUTES = [1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200];
const MAX_STEP_ARC_MINUTES = 1800;
const MIN_LINE_SPACING = 150;
const LINE_WIDTH = 0.6;
const SEA_GRID_SUBDIVISION_COUNT = 5;

function selectStepDeg(zoom: number): number {
  const pointsPerMinute = getWorldSize(zoom) / 360 / 60;
  return (STEPS_ARC_MINUTES.find((step) => step * pointsPerMinute >= MIN_LINE_SPACING) ?? MAX_STEP_ARC_MINUTES) / 60;
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

function drawGrid(canvas: SkCanvas, viewport: Viewport, stepDeg: number, options: PaintOptions): void {
  const { width, height } = viewport;
  const topLeft = convertScreenToWorld({ x: -LINE_WIDTH, y: -LINE_WIDTH }, viewport);
  const bottomRight = convertScreenToWorld({ x: width + LINE_WIDTH, y: height + LINE_WIDTH }, viewport);
  withPaint(options, (paint) => {
    // These longitudes are not normalized, so they ascend across the antimeridian.
    for (const lon of listMultiples(stepDeg, (topLeft.x - 0.5) * 360, (bottomRight.x - 0.5) * 360)) {
      const { x } = convertWorldToScreen(projectCoordinate({ lat: 0, lon }), viewport);
      canvas.drawRect({ x: x - LINE_WIDTH / 2, y: 0, width: LINE_WIDTH, height }, paint);
    }
    for (const lat of listMultiples(stepDeg, unprojectPoint(bottomRight).lat, unprojectPoint(topLeft).lat)) {
      const { y } = convertWorldToScreen(projectCoordinate({ lat, lon: 0 }), viewport);
      canvas.drawRect({ x: 0, y: y - LINE_WIDTH / 2, width, height: LINE_WIDTH }, paint);
    }
  });
}

export function drawGraticule(canvas: SkCanvas, viewport: Viewport, theme: ChartTheme): void {
  drawGrid(canvas, viewport, selectStepDeg(viewport.zoom), { color: theme.waterLabel, opacity: 0.15 });
}

/** Subdivides the graticule, to mark an area that has no coastline data. */
export function drawSeaGrid(canvas: SkCanvas, viewport: Viewport, theme: ChartTheme): void {
  const stepDeg = selectStepDeg(viewport.zoom) / SEA_GRID_SUBDIVISION_COUNT;
  drawGrid(canvas, viewport, stepDeg, { color: theme.waterLabel, opacity: 0.1 });
}
