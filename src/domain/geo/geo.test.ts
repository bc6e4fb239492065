import geodesy from '../../../test/fixtures/geodesy.json';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  convertCoordinateToScreen,
  convertScreenToCoordinate,
  createUniformInsets,
  createViewport,
  findLongitudeInterval,
  fitCamera,
  sampleGreatCircle,
  splitAtAntimeridian,
} from '.';

const FIJI_LEG = [
  { lat: -16.8, lon: 179.9 },
  { lat: -16.7, lon: -179.85 },
];
const CHART_SIZE = { width: 1000, height: 800 };

describe('great circles', () => {
  it.each(geodesy.cases)('measures the distance: $name', ({ from, to, distanceNm }) => {
    expect(calculateDistanceNm(from, to)).toBeCloseTo(distanceNm, 3);
  });

  it.each(geodesy.cases.filter(({ bearingDeg }) => bearingDeg !== null))(
    'measures the bearing: $name',
    ({ from, to, bearingDeg }) => {
      expect(calculateBearingDeg(from, to)).toBeCloseTo(bearingDeg, 3);
    },
  );

  it('draws a day sail as one segment', () => {
    expect(sampleGreatCircle(...FIJI_LEG)).toEqual(FIJI_LEG);
  });

  it('bends an ocean passage toward the pole', () => {
    const expectedMaxLat = 54.74; // atan(tan 45° / cos 45°)
    const path = sampleGreatCircle({ lat: 45, lon: -45 }, { lat: 45, lon: 45 });
    expect(Math.max(...path.map(({ lat }) => lat))).toBeCloseTo(expectedMaxLat, 1);
  });
});

describe('the antimeridian', () => {
  it('spans the short way across 180°', () => {
    expect(findLongitudeInterval(FIJI_LEG)).toEqual({ westLon: 179.9, spanDeg: expect.closeTo(0.25, 9) });
  });

  it('splits a crossing leg into two parts that meet at ±180°', () => {
    const lat = expect.closeTo(-16.76, 9);
    expect(splitAtAntimeridian(FIJI_LEG)).toEqual([
      [FIJI_LEG[0], { lat, lon: 180 }],
      [{ lat, lon: -180 }, FIJI_LEG[1]],
    ]);
  });

  it('gives a tap east of 180° a west longitude', () => {
    const viewport = createViewport({ lat: 0, lon: 180, zoom: 2 }, CHART_SIZE);
    // At zoom 2 the world is 1024 points wide, so 256 points are 90°.
    expect(convertScreenToCoordinate({ x: 756, y: 400 }, viewport).lon).toBeCloseTo(-90);
  });
});

describe('fitCamera', () => {
  it('puts the ends of a leg on the edges of the inset area', () => {
    const camera = fitCamera(FIJI_LEG, CHART_SIZE, { top: 50, right: 400, bottom: 50, left: 50 });
    const screenXs = FIJI_LEG.map(
      (coordinate) => convertCoordinateToScreen(coordinate, createViewport(camera, CHART_SIZE)).x,
    );
    expect(screenXs).toEqual([expect.closeTo(50), expect.closeTo(600)]);
  });

  it('stops at the maximum zoom for one position', () => {
    expect(fitCamera([FIJI_LEG[0]], CHART_SIZE, createUniformInsets(50), 12).zoom).toBe(12);
  });
});
