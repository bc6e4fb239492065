import { listAdjacentPairs } from '../../domain/collections';
import { isSameCoordinate, pickCoordinate } from '../../domain/geo';
import { findLandSpans } from '../../domain/routing';
import { buildRoute, createVoyage, refreshDetours } from '../../domain/voyage';
import { loadCoastIndex } from '../coastline/landQueries';
import { isWaterPlace, loadPlaces } from '../gazetteer';
import { getRegion } from '../regions';
import { createVoyageDays, loadItineraries, type ItineraryStop } from '.';

describe.each(loadItineraries())('itinerary $id', (itinerary) => {
  const route = buildRoute(createVoyageDays(itinerary));
  const stops = itinerary.days.flatMap((day) => day.stops);
  const waterPlaces = loadPlaces(itinerary.regionId).filter(isWaterPlace);

  it('numbers its days from 1 to 7', () => {
    expect(itinerary.days.map(({ index }) => index)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('starts at a charter base', () => {
    expect(getRegion(itinerary.regionId).bases.map(({ name }) => name)).toContain(stops[0]?.name);
  });

  it('ends where it starts', () => {
    const coordinates = stops.map(pickCoordinate);
    expect(coordinates.at(-1)).toEqual(coordinates[0]);
  });

  it('stops only at anchorages and harbours of the gazetteer', () => {
    const isInGazetteer = (stop: ItineraryStop) =>
      waterPlaces.some((place) => place.name === stop.name && isSameCoordinate(place, stop));
    expect(stops.filter((stop) => !isInGazetteer(stop))).toEqual([]);
  });

  it('lies in a region with at least 40 anchorages and harbours', () => {
    expect(waterPlaces.length).toBeGreaterThanOrEqual(40);
  });

  it('has no leg or detour segment that crosses land', () => {
    const coast = loadCoastIndex(itinerary.regionId);
    const segments = route.legs.flatMap(({ path }) => listAdjacentPairs(path));
    expect(segments.flatMap(([from, to]) => findLandSpans(coast, from, to))).toEqual([]);
  });

  it('has no day over 35 nm', () => {
    expect(Math.max(...route.days.map(({ distanceNm }) => distanceNm))).toBeLessThanOrEqual(35);
  });

  it.each([1, 7])('keeps day %i under 20 nm', (dayNumber) => {
    expect(route.days[dayNumber - 1]?.distanceNm).toBeLessThan(20);
  });

  it('needs no routing once copied', () => {
    const findDetour = jest.fn();
    refreshDetours(createVoyage({ days: createVoyageDays(itinerary) }), findDetour);
    expect(findDetour).not.toHaveBeenCalled();
  });
});
