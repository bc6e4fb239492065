import {
  buildScene,
  CHART_SIZE,
  getCoordinateAt,
  matchNumbers,
  OPEN_SEA_VIEWPORT,
} from '../../../test/support/chartScenes';
import { buildVoyage } from '../../../test/support/voyageBuilders';
import { createViewport, type Coordinate } from '../../domain/geo';
import { buildRoute } from '../../domain/voyage';
import { findLegAt } from './findLegAt';
import { clipSegment } from './segments';

const base = getCoordinateAt(100, 100);
const lunchStop = getCoordinateAt(300, 100);
const anchorage = getCoordinateAt(300, 300);
const twoDayLoop = [[base, lunchStop, anchorage], [base]];

describe('buildChartScene', () => {
  it('numbers the pins through the voyage', () => {
    expect(buildScene(twoDayLoop).pins.map((pin) => pin.pinNumber)).toEqual([1, 2, 3, 4]);
  });

  it("shows the inherited start as a hollow pin of the selected day's colour", () => {
    const { pins } = buildScene(twoDayLoop, { selectedDayNumber: 2 });
    expect(pins[2]).toMatchObject({ isSelected: true, isHollow: true, dayNumber: 2 });
  });

  it('fills only the overnight pins of other days', () => {
    const { pins } = buildScene(twoDayLoop, { selectedDayNumber: null });
    expect(pins.map((pin) => pin.isHollow)).toEqual([false, true, false, false]);
  });

  it('marks both ends of a loop as the base', () => {
    expect(buildScene(twoDayLoop).pins.map((pin) => pin.isBase)).toEqual([true, false, false, true]);
  });

  it.each([
    [2, ['muted', 'muted', 'selected']],
    [null, ['normal', 'normal', 'normal']],
  ])('sets the emphasis of the legs when the selected day is %s', (selectedDayNumber, expected) => {
    expect(buildScene(twoDayLoop, { selectedDayNumber }).legs.map((leg) => leg.emphasis)).toEqual(expected);
  });

  it('labels a leg in the chosen unit', () => {
    // One degree of arc is 60.04 nm, or 69.09 miles.
    const { legs } = buildScene(
      [
        [
          { lat: 0, lon: -30 },
          { lat: 0, lon: -29 },
        ],
      ],
      { unit: 'statute' },
    );
    expect(legs[0]?.labelText).toBe('69.1 mi · 090°');
  });

  it('gives a leg across Tortola a span over land', () => {
    const { legs } = buildScene([
      [
        { lat: 18.4, lon: -64.62 },
        { lat: 18.47, lon: -64.63 },
      ],
    ]);
    expect(legs[0]?.landSpans).not.toHaveLength(0);
  });
});

describe('findLegAt', () => {
  const buildLegs = (...coordinates: Coordinate[]) => buildRoute(buildVoyage([coordinates]).days).legs;
  const legs = buildLegs(base, lunchStop, anchorage);

  it('returns the point of the leg that is nearest to the tap', () => {
    const hit = findLegAt(legs, getCoordinateAt(200, 110), OPEN_SEA_VIEWPORT);
    expect(hit?.coordinate).toEqual(matchNumbers(getCoordinateAt(200, 100)));
  });

  it('chooses the nearer of two legs within the hit distance', () => {
    expect(findLegAt(legs, getCoordinateAt(290, 104), OPEN_SEA_VIEWPORT)?.leg).toBe(legs[0]);
  });

  it('returns null for a tap 30 points from the leg', () => {
    expect(findLegAt(legs, getCoordinateAt(200, 130), OPEN_SEA_VIEWPORT)).toBeNull();
  });

  it('finds a leg across the antimeridian', () => {
    const fijiLegs = buildLegs({ lat: -17, lon: 179.9 }, { lat: -17, lon: -179.8 });
    const viewport = createViewport({ lat: -17, lon: 179.95, zoom: 10 }, CHART_SIZE);
    const tap = { lat: -17, lon: -179.9 };
    expect(findLegAt(fijiLegs, tap, viewport)?.coordinate).toEqual(matchNumbers(tap));
  });
});

describe('clipSegment', () => {
  const rect = { x: 0, y: 0, width: 10, height: 10 };

  it('cuts a vertical segment at both edges', () => {
    const clipped = clipSegment({ start: { x: 5, y: -5 }, end: { x: 5, y: 15 } }, rect);
    expect(clipped).toEqual({ start: { x: 5, y: 0 }, end: { x: 5, y: 10 } });
  });

  it('rejects a horizontal segment above the rectangle', () => {
    expect(clipSegment({ start: { x: -5, y: -1 }, end: { x: 15, y: -1 } }, rect)).toBeNull();
  });

  it('rejects a diagonal segment that passes a corner', () => {
    expect(clipSegment({ start: { x: 8, y: -5 }, end: { x: 15, y: 2 } }, rect)).toBeNull();
  });
});
