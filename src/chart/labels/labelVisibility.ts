/** A label keeps its size while the chart zooms, so beyond this many zoom levels its placement no longer holds. */
const MAX_ZOOM_DIFFERENCE = 0.3;

export function isLayoutValidAtZoom(layoutZoom: number, zoom: number): boolean {
  'worklet';
  return Math.abs(zoom - layoutZoom) <= MAX_ZOOM_DIFFERENCE;
}
