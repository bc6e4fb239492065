import { act, render, screen } from '@testing-library/react-native';
import { createRef, type ComponentType } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { ChartViewHandle, ChartViewProps } from '../../src/chart/ChartViewProps';
import { PinView } from '../../src/chart/pins/PinView';
import { createUniformInsets, type Camera, type Point } from '../../src/domain/geo';
import { loadTypefaces, TypefacesContext } from '../../src/render/typefaces';
import { DEFAULT_DISPLAY_SETTINGS, DisplaySettingsContext } from '../../src/ui/displaySettings';
import { ColorSchemeContext, type ColorScheme } from '../../src/ui/theme';
import { buildScene, CHART_SIZE, OPEN_SEA_CAMERA } from './chartScenes';
import { readTestAssetBytes } from './readTestAssetBytes';

export type ChartEnvironment = { scheme?: ColorScheme; isMotionReduced?: boolean };

function createChartProps() {
  return {
    ref: createRef<ChartViewHandle>(),
    scene: buildScene([[]]),
    size: CHART_SIZE,
    initialCamera: OPEN_SEA_CAMERA,
    coveredInsets: createUniformInsets(0),
    controlRects: [],
    onPress: jest.fn(),
    onPinPress: jest.fn(),
    onPinDragStart: jest.fn(),
    onPinDrag: jest.fn(),
    onPinDragEnd: jest.fn(),
    onCameraSettle: jest.fn(),
  };
}

/** Renders one chart component outside the planner, with a mock for each callback. Turns fake timers on. */
export async function renderChart<OwnProps extends object>(
  Chart: ComponentType<ChartViewProps & OwnProps>,
  initialProps: OwnProps & Partial<ChartViewProps>,
  { scheme = 'light', isMotionReduced = false }: ChartEnvironment = {},
) {
  const typefaces = await loadTypefaces(readTestAssetBytes);
  jest.useFakeTimers();
  Dimensions.set({ window: { ...CHART_SIZE, scale: 1, fontScale: 1 } });
  const props = createChartProps();
  const displaySettings = { ...DEFAULT_DISPLAY_SETTINGS, isMotionReduced };
  render(<Chart {...props} {...initialProps} />, {
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <SafeAreaInsetsContext value={props.coveredInsets}>
          <ColorSchemeContext value={scheme}>
            <DisplaySettingsContext value={displaySettings}>
              <TypefacesContext value={typefaces}>{children}</TypefacesContext>
            </DisplaySettingsContext>
          </ColorSchemeContext>
        </SafeAreaInsetsContext>
      </GestureHandlerRootView>
    ),
  });
  return {
    ...props,
    updateProps: (changedProps: Partial<ChartViewProps & OwnProps>) =>
      screen.rerender(<Chart {...props} {...initialProps} {...changedProps} />),
    moveCamera: (camera: Camera, durationMs: number) => act(() => props.ref.current?.moveCamera(camera, durationMs)),
    zoomCamera: (zoomDelta: number, focalPoint: Point, durationMs: number) =>
      act(() => props.ref.current?.zoomCamera(zoomDelta, focalPoint, durationMs)),
  };
}

/** Returns the numbers of the pins that render during `runUpdate`. Each render gives a pin a new props object. */
export function listRenderedPinNumbers(runUpdate: () => void): number[] {
  const listPinProps = () => screen.UNSAFE_getAllByType(PinView).map((pinView) => pinView.props);
  const previousProps = listPinProps();
  runUpdate();
  return listPinProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.pin.pinNumber);
}
