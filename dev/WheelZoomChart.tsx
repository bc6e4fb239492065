import { useImperativeHandle, useRef, type WheelEvent } from 'react';
import type { BuiltInChartProps, ChartViewHandle } from '../src/chart/ChartViewProps';
import { CoastlineChart } from '../src/chart/CoastlineChart';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const WHEEL_ZOOM_DURATION_MS = 60;

/** Stands the mouse wheel in for a pinch. */
export function WheelZoomChart({ ref, ...props }: BuiltInChartProps) {
  const chartRef = useRef<ChartViewHandle>(null);
  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (...args) => chartRef.current?.moveCamera(...args),
      zoomCamera: (...args) => chartRef.current?.zoomCamera(...args),
    }),
    [],
  );

  function handleWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const focalPoint = { x: clientX - left, y: clientY - top };
    chartRef.current?.zoomCamera(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, focalPoint, WHEEL_ZOOM_DURATION_MS);
  }

  return (
    <div style={{ position: 'absolute', inset: 0 }} onWheel={handleWheel}>
      <CoastlineChart ref={chartRef} {...props} />
    </div>
  );
}
