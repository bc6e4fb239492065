import { createFrameThrottle } from './createFrameThrottle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pushSteps(...steps: number[]) {
  const appliedSteps = [];
  const throttle = createFrameThrottle(({ step }) => appliedSteps.push(step));
  steps.forEach((step) => throttle.pushValue({ step }));
  return { throttle, appliedSteps };
}

it('applies the first value at once', () => {
  expect(pushSteps(1, 2, 3).appliedSteps).toEqual([1]);
});

it('applies only the latest of the other values, in the next frame', () => {
  const { appliedSteps } = pushSteps(1, 2, 3);
  jest.runAllTimers();
  expect(appliedSteps).toEqual([1, 3]);
});

it('applies a value at once after an idle frame', () => {
  const { throttle, appliedSteps } = pushSteps(1);
  jest.runAllTimers();
  throttle.pushValue({ step: 2 });
  expect(appliedSteps).toEqual([1, 2]);
});

it('does not apply a cancelled value', () => {
  const { throttle, appliedSteps } = pushSteps(1, 2);
  throttle.cancelPendingValue();
  jest.runAllTimers();
  expect(appliedSteps).toEqual([1]);
});
