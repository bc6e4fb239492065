import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildScene, getCoordinateAt, matchNumbers } from '../../../test/support/chartScenes';
import { renderChart } from '../../../test/support/renderChart';
import { pickCoordinate } from '../../domain/geo';
import { recordPicture } from '../canvas/chartPicture';
import { drawFrame } from '../canvas/drawFrame';
import type { BuiltInChartProps } from '../ChartViewProps';
import { CoastlineChart } from '../CoastlineChart';

const base = { ...getCoordinateAt(100, 100), id: 'base' };
const cove = { ...getCoordinateAt(400, 300), id: 'cove' };
const loop = [[base, cove], [{ ...base, id: 'return' }]];

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderBuiltInChart(props: Partial<BuiltInChartProps> = {}) {
  const chart = await renderChart(CoastlineChart, { isOnline: true, loadRasterTile: null, ...props });
  await advanceTime(300);
  return chart;
}

function tapChart(x: number, y: number) {
  fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.END, x, y }]);
}

function pressAndHold(x: number, y: number) {
  fireGestureHandler(getByGestureTestId('chart-long-press'), [{ state: State.ACTIVE, x, y }]);
}

function panChart(update: object, endState: State = State.END) {
  fireGestureHandler(getByGestureTestId('chart-pan'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    update,
    { ...update, state: endState },
  ]);
}

/** The pan recognizer begins and fails. `fireGestureHandler` cannot express this, since it always activates. */
function touchWithoutPanning() {
  const { handlerTag } = getByGestureTestId('chart-pan');
  DeviceEventEmitter.emit('onGestureHandlerStateChange', {
    handlerTag,
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState: State.BEGAN, state: State.FAILED });
}

describe('tap', () => {
  it('reports two quick taps far apart as two presses', async () => {
    const { onPress } = await renderBuiltInChart();
    tapChart(50, 50);
    tapChart(300, 200);
    await advanceTime(300);
    expect(onPress.mock.calls).toEqual([
      [matchNumbers(getCoordinateAt(50, 50))],
      [matchNumbers(getCoordinateAt(300, 200))],
    ]);
  });

  it('zooms in on a double tap, without a press', async () => {
    const { onPress, onCameraSettle } = await renderBuiltInChart();
    tapChart(122, 40);
    tapChart(120, 40);
    await advanceTime(600);
    expect(onCameraSettle).toHaveBeenCalledWith(matchNumbers({ ...getCoordinateAt(220, 140), zoom: 11 }));
    expect(onPress).not.toHaveBeenCalled();
  });

  it("reports a tap within a pin's 44-point target as a pin press alone", async () => {
    const { onPress, onPinPress } = await renderBuiltInChart({ scene: buildScene(loop) });
    tapChart(420, 300);
    await advanceTime(300);
    expect(onPinPress).toHaveBeenCalledWith('cove');
    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'base'],
    [2, 'return'],
  ])("presses the pin of selected day %d at a loop's base", async (selectedDayNumber, expectedId) => {
    const { onPinPress } = await renderBuiltInChart({ scene: buildScene(loop, { selectedDayNumber }) });
    tapChart(100, 100);
    await advanceTime(300);
    expect(onPinPress).toHaveBeenCalledWith(expectedId);
  });

  it('ignores a tap that stops a moving chart', async () => {
    const { onPress } = await renderBuiltInChart();
    panChart({ velocityX: 1000 });
    await advanceTime(100);
    touchWithoutPanning();
    tapChart(50, 50);
    await advanceTime(300);
    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports no camera after a touch that moved nothing', async () => {
    const { onCameraSettle } = await renderBuiltInChart();
    touchWithoutPanning();
    await advanceTime(300);
    expect(onCameraSettle).not.toHaveBeenCalled();
  });
});

describe('pan and pinch', () => {
  it('moves the chart with the finger', async () => {
    const { onCameraSettle } = await renderBuiltInChart();
    panChart({ translationX: 120, translationY: -60 });
    await advanceTime(50);
    expect(onCameraSettle.mock.calls).toEqual([[matchNumbers({ ...getCoordinateAt(200, 300), zoom: 10 })]]);
  });

  it('continues a fast pan after release', async () => {
    const { onCameraSettle } = await renderBuiltInChart();
    panChart({ translationX: 120, velocityX: 800 });
    await advanceTime(1200);
    expect(onCameraSettle.mock.lastCall[0].lon).toBeLessThan(getCoordinateAt(100, 240).lon);
  });

  it('pans across the antimeridian', async () => {
    // At zoom 8, 256 points are 360 / 256 degrees.
    const { onCameraSettle } = await renderBuiltInChart({ initialCamera: { lat: 30, lon: 179.5, zoom: 8 } });
    panChart({ translationX: -256 });
    await advanceTime(50);
    expect(onCameraSettle).toHaveBeenCalledWith(matchNumbers({ lat: 30, lon: -179.09375, zoom: 8 }));
  });

  it('keeps the focal point fixed when a pinch exceeds the maximum zoom', async () => {
    const { onCameraSettle } = await renderBuiltInChart();
    fireGestureHandler(
      getByGestureTestId('chart-pinch'),
      [1, 1, 2, 64].map((scale) => ({ scale, focalX: 0, focalY: 0 })),
    );
    await advanceTime(50);
    expect(onCameraSettle).toHaveBeenCalledWith(matchNumbers({ ...getCoordinateAt(320 / 16, 240 / 16), zoom: 14 }));
  });
});

describe('pin drag', () => {
  async function dragCove(endState?: State) {
    const chart = await renderBuiltInChart({ scene: buildScene(loop) });
    pressAndHold(405, 310);
    panChart({ x: 205, y: 410 }, endState);
    await advanceTime(300);
    return chart;
  }

  it("moves the pin by the finger's translation", async () => {
    const { onPinDrag } = await dragCove();
    expect(onPinDrag).toHaveBeenLastCalledWith('cove', matchNumbers(getCoordinateAt(200, 400)));
  });

  it.each([
    ['is released', State.END],
    ['is cancelled', State.CANCELLED],
  ])('ends once when the touch %s', async (_title, endState) => {
    const { onPinDragEnd } = await dragCove(endState);
    expect(onPinDragEnd.mock.calls).toEqual([['cove', matchNumbers(getCoordinateAt(200, 400))]]);
  });

  it('leaves the camera still', async () => {
    const { onCameraSettle } = await dragCove();
    expect(onCameraSettle).not.toHaveBeenCalled();
  });

  it('does not start on a read-only chart', async () => {
    const { onPinDragStart } = await renderBuiltInChart({ scene: buildScene(loop), isReadOnly: true });
    pressAndHold(405, 310);
    await advanceTime(50);
    expect(onPinDragStart).not.toHaveBeenCalled();
  });

  it('ends at exactly the same position when the finger has not moved', async () => {
    const { onPinDragEnd } = await renderBuiltInChart({ scene: buildScene(loop) });
    pressAndHold(405, 310);
    touchWithoutPanning();
    await advanceTime(50);
    expect(onPinDragEnd).toHaveBeenCalledWith('cove', pickCoordinate(cove));
  });
});

// Jest and the browser run worklets on the JavaScript thread, where a missing directive raises no error.
describe('worklet directives', () => {
  const LIBRARY_FUNCTION_NAMES = ['scheduleOnRN', 'withTiming'];

  /** Returns the names of the functions without a directive that `closure` captures, directly or indirectly. */
  function listPlainFunctionNames(closure: object): string[] {
    const names = Object.entries(closure).flatMap(([name, value]) => {
      if (typeof value !== 'function' || LIBRARY_FUNCTION_NAMES.includes(name)) return [];
      return value.__closure ? listPlainFunctionNames(value.__closure) : [name];
    });
    return [...new Set(names)].sort();
  }

  it('draws a frame with worklets alone', () => {
    expect(listPlainFunctionNames({ drawFrame, recordPicture })).toEqual([]);
  });

  it.each([
    ['chart-tap', ['onPinPress', 'onPress', 'onSettle']],
    ['chart-pan', ['onPinDrag', 'onPinDragEnd', 'onSettle']],
    ['chart-pinch', ['onSettle']],
    ['chart-long-press', ['onPinDragStart']],
  ])('%s captures only worklets and the callbacks that it schedules', async (testId, expectedNames) => {
    await renderBuiltInChart();
    expect(listPlainFunctionNames(getByGestureTestId(testId).handlers)).toEqual(expectedNames);
  });
});
