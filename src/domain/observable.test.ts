import { createObservable, deriveObservable } from './observable';

function createDoubledObservable() {
  const source = createObservable(1);
  const calculateValue = jest.fn(() => 2 * source.getValue());
  return { source, calculateValue, doubled: deriveObservable([source], calculateValue) };
}

it('does not notify when the value is unchanged', () => {
  const observable = createObservable(1);
  const listener = jest.fn();
  observable.subscribe(listener);
  observable.setValue(1);
  expect(listener).not.toHaveBeenCalled();
});

describe('a derived observable', () => {
  it('is current without listeners', () => {
    const { source, doubled } = createDoubledObservable();
    source.setValue(5);
    expect(doubled.getValue()).toBe(10);
  });

  it('calculates once per change for all listeners', () => {
    const { source, calculateValue, doubled } = createDoubledObservable();
    doubled.subscribe(() => doubled.getValue());
    doubled.subscribe(() => doubled.getValue());
    calculateValue.mockClear();
    source.setValue(5);
    expect(calculateValue).toHaveBeenCalledTimes(1);
  });

  it('stops following its sources with its last listener', () => {
    const { source, calculateValue, doubled } = createDoubledObservable();
    const unsubscribe = doubled.subscribe(jest.fn());
    unsubscribe();
    calculateValue.mockClear();
    source.setValue(5);
    expect(calculateValue).not.toHaveBeenCalled();
  });
});
