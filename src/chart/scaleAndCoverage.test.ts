import { createUniformInsets } from '../domain/geo';
import { calculateScale } from './calculateScale';
import { isChartAvailableOffline } from './chartCoverage';

describe('calculateScale', () => {
  // The equator is 21,615 nm long and 262,144 points wide at zoom 10: 12.13 points per nm, or 10.54 per mile.
  it.each([
    ['nautical', 0, 10, 5, 60.6],
    ['statute', 0, 10, 10, 105.4],
    ['nautical', 60, 10, 2, 48.5],
    ['nautical', 0, 15, 0.2, 77.6],
  ] as const)('in %s units at latitude %d and zoom %d shows %d over %d points', (unit, lat, zoom, distance, width) => {
    expect(calculateScale({ lat, lon: 0, zoom }, unit)).toEqual({ distance, width: expect.closeTo(width, 1) });
  });
});

describe('isChartAvailableOffline', () => {
  it.each([
    ['the Virgin Islands', true, { lat: 18.4, lon: -64.6, zoom: 11 }],
    ['Cornwall', false, { lat: 50.1, lon: -5, zoom: 10 }],
    ['Cornwall at world scale', true, { lat: 50.1, lon: -5, zoom: 4 }],
  ])('for %s is %s', (_title, expected, camera) => {
    expect(isChartAvailableOffline(camera, { width: 800, height: 600 }, createUniformInsets(0))).toBe(expected);
  });
});
