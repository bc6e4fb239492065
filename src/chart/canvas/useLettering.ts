import { useEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { areRectsOverlapping, type Viewport } from '../../domain/geo';
import { drawLettering } from '../../render/lettering/drawLettering';
import { layoutLettering, type PlaceLabel } from '../../render/lettering/layoutLettering';
import { useTypefaces } from '../../render/typefaces';
import { useStableCallback } from '../../ui/useStableCallback';
import { isSameView } from '../camera/viewportMath';
import { hasWorldCoastline } from '../chartCoverage';
import type { LabelLayout } from '../labels/layoutLabels';
import { loadRasterTiles } from '../tiles/rasterTiles';
import type { ChartSource } from '../tiles/renderChartTile';
import { recordPicture, useChartPicture, type ChartPicture } from './chartPicture';

/** Keeps the layout out of the render that follows an edit, and out of a drag. */
const LAYOUT_DEBOUNCE_MS = 150;

async function layoutPlaceLabels({ labels, space }: LabelLayout, source: ChartSource): Promise<PlaceLabel[]> {
  const { viewport, bounds, occupiedRects, routeSegments } = space;
  const { isOnline, loadRasterTile } = source;
  const centerTiles = loadRasterTile ? await loadRasterTiles({ ...viewport, width: 1, height: 1 }, loadRasterTile) : [];
  // Raster tiles have place names of their own.
  if (centerTiles.length > 0) return [];
  return layoutLettering({
    viewport,
    bounds,
    hasWorldCoastline: hasWorldCoastline(viewport.zoom, isOnline),
    obstacles: occupiedRects,
    routePaths: routeSegments.map(({ start, end }) => [start, end]),
    printedNames: labels.filter(({ kind }) => kind === 'name').map(({ text }) => text.replace('\n', ' ')),
  });
}

/** Keeps a picture of the island and bay names that fit between the pins, labels and controls of `layout`. */
export function useLettering(layout: LabelLayout, source: ChartSource): SharedValue<ChartPicture | null> {
  const typefaces = useTypefaces();
  const [lettering, replacePicture] = useChartPicture();
  const shownRef = useRef({ placeLabels: [] as PlaceLabel[], viewport: layout.space.viewport });

  const showPlaceLabels = useStableCallback((placeLabels: PlaceLabel[], viewport: Viewport) => {
    shownRef.current = { placeLabels, viewport };
    const style = { theme: source.theme, typefaces, viewport };
    replacePicture({ picture: recordPicture((canvas) => drawLettering(canvas, placeLabels, style)), viewport });
  });

  const removeCoveredLabels = useStableCallback(() => {
    const { placeLabels, viewport } = shownRef.current;
    if (!isSameView(viewport, layout.space.viewport)) return;
    const isClear = ({ rect }: PlaceLabel) =>
      !layout.space.occupiedRects.some((other) => areRectsOverlapping(rect, other));
    if (!placeLabels.every(isClear)) showPlaceLabels(placeLabels.filter(isClear), viewport);
  });

  // A name that an edit has covered goes at once, without waiting for the next layout.
  useEffect(() => {
    const timeoutId = setTimeout(removeCoveredLabels, 0);
    return () => clearTimeout(timeoutId);
  }, [layout, removeCoveredLabels]);

  useEffect(() => {
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const placeLabels = await layoutPlaceLabels(layout, source);
      if (isCurrent) showPlaceLabels(placeLabels, layout.space.viewport);
    }, LAYOUT_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [layout, showPlaceLabels, source]);

  return lettering;
}
