import { useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect } from '../../../domain/geo';
import { ChartControls } from '../controls/ChartControls';
import { LayersPopover } from '../controls/LayersPopover';
import { calculateControlLayout } from '../layout/controlLayout';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { ChartNotices } from '../notices/ChartNotices';
import { PlannerChart } from './PlannerChart';
import { useChartSource } from './useChartSource';

/** The full-bleed chart with its controls. `children` is the panel, which lies over them and under the notices. */
export function ChartArea({ children }: PropsWithChildren) {
  const layout = usePlannerLayout();
  const source = useChartSource();
  const isAppleMapShown = source.mapStyle !== null;
  const controlLayout = useMemo(() => calculateControlLayout(layout, isAppleMapShown), [layout, isAppleMapShown]);
  const [noticeFrame, setNoticeFrame] = useState<Rect | null>(null);
  const controlRects = useMemo(() => {
    const statusBarRect = { x: 0, y: 0, width: layout.size.width, height: layout.visibleFrame.y };
    return [statusBarRect, ...Object.values(controlLayout.frames), ...(noticeFrame ? [noticeFrame] : [])];
  }, [layout, controlLayout, noticeFrame]);
  return (
    <>
      <View aria-hidden={layout.isChartHidden} style={StyleSheet.absoluteFill}>
        <PlannerChart source={source} controlRects={controlRects} />
        <ChartControls source={source} controlLayout={controlLayout} />
      </View>
      {children}
      <ChartNotices source={source} controlLayout={controlLayout} onFrameChange={setNoticeFrame} />
      <LayersPopover source={source} buttonFrame={controlLayout.frames.camera} />
    </>
  );
}
