import { createObservable } from '../../../domain/observable';
import { subscribeWhileOnScreen } from './subscribeWhileOnScreen';

function subscribeView({ isOffScreen }) {
  const plan = createObservable({ speedKnots: 6 });
  const sources = { plan, liveFigures: createObservable(plan.getValue()), dayListMoveCount: createObservable(0) };
  const view = { isOffScreen, shownSpeedsKnots: [] };
  subscribeWhileOnScreen(
    sources,
    (onOffScreen) => view.isOffScreen && onOffScreen(),
    () => view.shownSpeedsKnots.push(sources.liveFigures.getValue().speedKnots),
  );
  return {
    view,
    slideSpeed: (...speedsKnots) => speedsKnots.forEach((speedKnots) => sources.liveFigures.setValue({ speedKnots })),
    moveList: () => sources.dayListMoveCount.setValue(1),
    commitSpeed(speedKnots) {
      plan.setValue({ speedKnots });
      sources.liveFigures.setValue(plan.getValue());
    },
  };
}

it('gives a view on screen every step of a gesture', () => {
  const { view, slideSpeed } = subscribeView({ isOffScreen: false });
  slideSpeed(7, 8);
  expect(view.shownSpeedsKnots).toEqual([7, 8]);
});

it('gives a view off screen only the result of a gesture', () => {
  const { view, slideSpeed, commitSpeed } = subscribeView({ isOffScreen: true });
  slideSpeed(7, 8);
  commitSpeed(8);
  expect(view.shownSpeedsKnots).toEqual([8]);
});

it('updates a view that the list brings on screen during a gesture', () => {
  const { view, slideSpeed, moveList } = subscribeView({ isOffScreen: true });
  slideSpeed(7, 8);
  view.isOffScreen = false;
  moveList();
  slideSpeed(9);
  expect(view.shownSpeedsKnots).toEqual([8, 9]);
});

it('measures a view again for the next gesture', () => {
  const { view, slideSpeed, commitSpeed } = subscribeView({ isOffScreen: true });
  slideSpeed(7);
  commitSpeed(7);
  view.isOffScreen = false;
  slideSpeed(8);
  expect(view.shownSpeedsKnots).toEqual([7, 8]);
});
