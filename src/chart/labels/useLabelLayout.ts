import { useDeferredValue, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createViewport, type Camera, type Insets } from '../../domain/geo';
import type { ChartViewProps } from '../ChartViewProps';
import { useChartFontScale } from '../useChartFontScale';
import { layoutLabels, type LabelLayout } from './layoutLabels';

type LayoutProps = Pick<ChartViewProps, 'scene' | 'size' | 'coveredInsets' | 'controlRects'>;

function mergeInsets(first: Insets, second: Insets): Insets {
  return {
    top: Math.max(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
    left: Math.max(first.left, second.left),
  };
}

export function useLabelLayout(
  { scene, size, coveredInsets, controlRects }: LayoutProps,
  settledCamera: Camera,
): LabelLayout {
  const fontScale = useChartFontScale();
  const safeArea = useSafeAreaInsets();
  // An edit shows its pin and line first, and its labels in a background render. Labels follow an active pin at once,
  // because a drag would keep interrupting that render.
  const deferredScene = useDeferredValue(scene);
  const labelledScene = scene.pins.some((pin) => pin.isActive) ? scene : deferredScene;
  return useMemo(() => {
    const viewport = createViewport(settledCamera, size);
    return layoutLabels(labelledScene, {
      viewport,
      coveredInsets: mergeInsets(coveredInsets, safeArea),
      controlRects,
      fontScale,
    });
  }, [labelledScene, settledCamera, size, coveredInsets, safeArea, controlRects, fontScale]);
}
