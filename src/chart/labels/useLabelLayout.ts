import { useMemo } from 'react';
import { createViewport, type Camera } from '../../domain/geo';
import type { ChartViewProps } from '../ChartViewProps';
import { useChartFontScale } from '../useChartFontScale';
import { placeLabels, type LabelLayout } from './placeLabels';

type LayoutProps = Pick<ChartViewProps, 'scene' | 'size' | 'coveredInsets' | 'controlRects'>;

export function useLabelLayout(
  { scene, size, coveredInsets, controlRects }: LayoutProps,
  settledCamera: Camera,
): LabelLayout {
  const fontScale = useChartFontScale();
  return useMemo(
    () => placeLabels(scene, { viewport: createViewport(settledCamera, size), coveredInsets, controlRects, fontScale }),
    [scene, settledCamera, size, coveredInsets, controlRects, fontScale],
  );
}
