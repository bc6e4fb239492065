import { buildVoyage, buildWaypoint } from '../../../test/support/voyageBuilders';
import { pickCoordinate } from '../geo';
import {
  buildRoute,
  deleteWaypoint,
  getBaseStatus,
  insertWaypoint,
  listWaypoints,
  moveWaypoint,
  refreshDetours,
  reverseVoyage,
} from '.';

const ONE_DEGREE_NM = 60.04; // 3440.065 nm * pi / 180
const [A, B, C] = [0, 1, 2].map((lon) => ({ lat: 0, lon }));
const buildRouteThrough = (...waypointsByDay) => buildRoute(buildVoyage(waypointsByDay).days);

describe('buildRoute', () => {
  it('makes three legs of A, B, B, C, the second without a bearing', () => {
    expect(buildRouteThrough([A, B, B, C]).legs.map(({ bearingDeg }) => bearingDeg)).toEqual([90, null, 90]);
  });

  it('starts a day at the last waypoint of the nearest earlier day that has one', () => {
    expect(buildRouteThrough([A, B], [], [C]).days[2].stops.map(({ displayName }) => displayName)).toEqual([
      'WP 2',
      'WP 3',
    ]);
  });

  it('takes only an empty day between two others for a lay day', () => {
    expect(buildRouteThrough([], [A], [], [B], []).days.map(({ isLayDay }) => isLayDay)).toEqual([
      false,
      false,
      true,
      false,
      false,
    ]);
  });

  it('sums the legs of every day', () => {
    expect(buildRouteThrough([A, B], [C]).distanceNm).toBeCloseTo(2 * ONE_DEGREE_NM);
  });
});

describe('getBaseStatus', () => {
  it('accepts a last waypoint in the same harbour as the first', () => {
    expect(getBaseStatus(buildRouteThrough([A, B], [{ lat: 0.002, lon: 0 }]))).toEqual({ status: 'endsAtBase' });
  });

  it('measures the direct distance back to the base', () => {
    expect(getBaseStatus(buildRouteThrough([A, C], [B]))).toEqual({
      status: 'endsAway',
      distanceNm: expect.closeTo(ONE_DEGREE_NM),
    });
  });
});

describe('detours', () => {
  const turningPoints = [
    { lat: 1, lon: 0 },
    { lat: 1, lon: 1 },
  ];
  const voyage = buildVoyage([
    [
      { ...A, id: 'A' },
      { ...B, id: 'B', detour: { from: A, to: B, points: turningPoints } },
    ],
  ]);
  const findFixedDetour = (from, to) => ({
    status: 'found',
    detour: { from: pickCoordinate(from), to: pickCoordinate(to), points: turningPoints },
  });
  const findNoDetour = () => ({ status: 'notFound' });

  it('replace the distance and keep the direct bearing', () => {
    expect(buildRoute(voyage.days).legs[0]).toMatchObject({
      distanceNm: expect.closeTo(3 * ONE_DEGREE_NM, 1),
      bearingDeg: 90,
    });
  });

  it('are ignored while stale', () => {
    expect(buildRoute(moveWaypoint(voyage, 'B', C).days).legs[0]).toMatchObject({
      isDetour: false,
      distanceNm: expect.closeTo(2 * ONE_DEGREE_NM),
    });
  });

  it('are recalculated when the start of the leg moves', () => {
    const { voyage: refreshedVoyage } = refreshDetours(moveWaypoint(voyage, 'A', C), findFixedDetour);
    expect(listWaypoints(refreshedVoyage)[1].detour).toEqual({ from: C, to: B, points: turningPoints });
  });

  it('are left alone while their ends are unchanged', () => {
    expect(refreshDetours(voyage, findNoDetour).voyage).toBe(voyage);
  });

  it('are removed when the recalculation fails', () => {
    const result = refreshDetours(moveWaypoint(voyage, 'B', C), findNoDetour);
    expect(listWaypoints(result.voyage)[1].detour).toBeNull();
  });

  it('report why the recalculation failed', () => {
    expect(refreshDetours(moveWaypoint(voyage, 'B', C), findNoDetour).failures).toEqual(['notFound']);
  });

  it('cover both halves of a split leg', () => {
    const splitVoyage = insertWaypoint(voyage, 'B', buildWaypoint(C)).voyage;
    expect(
      buildRoute(refreshDetours(splitVoyage, findFixedDetour).voyage.days).legs.map(({ isDetour }) => isDetour),
    ).toEqual([true, true]);
  });

  it('are dropped from a waypoint that becomes the first', () => {
    expect(listWaypoints(refreshDetours(deleteWaypoint(voyage, 'A'), findFixedDetour).voyage)[0].detour).toBeNull();
  });

  it('are reversed with the voyage', () => {
    expect(buildRoute(reverseVoyage(voyage).days).legs[0].path).toEqual([B, turningPoints[1], turningPoints[0], A]);
  });
});
