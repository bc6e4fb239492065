import { calculateDestination, calculateDistanceNm, containsCoordinate, type Coordinate } from '../../domain/geo';
import { isOnLand, measureShoreDistanceNm } from '../coastline';
import { REGIONS } from '../regions';
import { findMatchRange, gazetteerPlaceNamer, isWaterPlace, loadPlaces, searchPlaces } from '.';

const ROAD_TOWN = { lat: 18.42, lon: -64.62 };
const SPLIT = { lat: 43.5, lon: 16.43 };
const MAX_SHORE_DISTANCE_NM = 0.7;

const listPlaces = (query: string, near: Coordinate) => searchPlaces(query, near).places.map(({ place }) => place);
const listNames = (query: string, near: Coordinate) => listPlaces(query, near).map(({ name }) => name);

describe.each(REGIONS)('places of $id', ({ id, bbox, bases }) => {
  const places = loadPlaces(id);
  const waterPlaces = places.filter(isWaterPlace);

  it('has at least 20 anchorages and harbours', () => {
    expect(waterPlaces.length).toBeGreaterThanOrEqual(20);
  });

  it('has every anchorage and harbour in water', () => {
    expect(waterPlaces.filter((place) => isOnLand(id, place))).toEqual([]);
  });

  it('has every anchorage and harbour near a shore', () => {
    expect(waterPlaces.filter((place) => measureShoreDistanceNm(id, place) > MAX_SHORE_DISTANCE_NM)).toEqual([]);
  });

  it('has every island on land', () => {
    expect(places.filter((place) => place.kind === 'island' && !isOnLand(id, place))).toEqual([]);
  });

  it('has every place inside the region', () => {
    expect(places.filter((place) => !containsCoordinate(bbox, place))).toEqual([]);
  });

  it('has a harbour at every charter base', () => {
    const harbours = places.filter(({ kind }) => kind === 'harbour');
    expect(bases.filter((base) => harbours.every((harbour) => calculateDistanceNm(base, harbour) > 0.1))).toEqual([]);
  });
});

describe('loadPlaces', () => {
  it('lists islands from largest to smallest', () => {
    const islands = loadPlaces('balearics').filter(({ kind }) => kind === 'island');
    expect(islands.slice(0, 4).map(({ name }) => name)).toEqual(['Mallorca', 'Menorca', 'Ibiza', 'Formentera']);
  });

  it('rejects an unknown region ID', () => {
    expect(() => loadPlaces('atlantis')).toThrow('received "atlantis"');
  });
});

describe('gazetteerPlaceNamer', () => {
  function findNameWestOfBritanniaBay(distanceNm: number) {
    const { lat, lon } = calculateDestination({ lat: 12.879, lon: -61.19 }, 270, distanceNm);
    return gazetteerPlaceNamer.nameFor(lat, lon);
  }

  it('returns the nearest of several places in range', () => {
    expect(gazetteerPlaceNamer.nameFor(18.318, -64.62)).toBe('The Bight');
  });

  it('returns a place 0.95 nm away', () => {
    expect(findNameWestOfBritanniaBay(0.95)).toBe('Britannia Bay');
  });

  it('returns nothing when the nearest place is 1.05 nm away', () => {
    expect(findNameWestOfBritanniaBay(1.05)).toBeUndefined();
  });

  it('returns nothing outside the regions', () => {
    expect(gazetteerPlaceNamer.nameFor(-17, 180)).toBeUndefined();
  });

  it('reads both regions where two overlap', () => {
    expect(gazetteerPlaceNamer.nameFor(37.711, 24.06)).toBe('Lavrion');
  });
});

describe('searchPlaces', () => {
  it.each([
    ['komiza', 'Komiža'],
    ['GOCEK', 'Göcek'],
    ['sopers hole', "Soper's Hole"],
    ['  Soper’s   Hole ', "Soper's Hole"],
    ['yassica', 'Yassıca Islands'],
    ['icmeler', 'İçmeler'],
    ['grande soeur', 'Grande Sœur'],
    ['man o war', 'Man-O-War Harbour'],
    ['saint georges', "St George's"],
    ['baie st. anne', 'Baie Sainte Anne'],
    ['marsh harbor', 'Marsh Harbour'],
    ['andratx', "Port d'Andratx"],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(listNames(query, ROAD_TOWN)[0]).toBe(expectedName);
  });

  it.each(['Split', 'Milna', 'Hvar', 'Vis', 'Komiža', 'Stari Grad', 'Maslinica'])(
    'lists the harbour of %s first',
    (name) => {
      expect(listPlaces(name, SPLIT)[0]).toMatchObject({ name, kind: 'harbour' });
    },
  );

  it('lists an island of the nearby region before an anchorage elsewhere', () => {
    expect(listNames('neck', ROAD_TOWN)).toEqual(['Necker Island', 'Neck Bay']);
  });

  it('lists the closer of two places with one name first', () => {
    expect(listPlaces('great harbour', { lat: 18.44, lon: -64.74 })[0]?.region).toBe('Jost Van Dyke');
  });

  it('lists a distant word prefix before a nearby match inside a word', () => {
    const names = listNames('ada', ROAD_TOWN).filter((name) => ['Adamas', 'Anegada'].includes(name));
    expect(names).toEqual(['Adamas', 'Anegada']);
  });

  it("lists an island's anchorages after the island", () => {
    expect(listNames('cooper island', ROAD_TOWN)).toEqual(['Cooper Island', 'Manchioneel Bay']);
  });

  it('does not match "saint" to other words that start with "st"', () => {
    expect(listNames('saint', SPLIT)).not.toContain('Stari Grad');
  });

  it('returns at most 30 places', () => {
    expect(listPlaces('a', SPLIT)).toHaveLength(30);
  });

  it('starts with the closest harbour for an empty query', () => {
    expect(listNames('', SPLIT)[0]).toBe('Split');
  });

  it.each(['xyzzy', '東京', '(.*)qq['])('finds nothing for "%s"', (query) => {
    expect(searchPlaces(query, SPLIT)).toEqual({ places: [], regions: [] });
  });

  it.each([
    ['whit', ['whitsundays']],
    ['greece', ['ionian', 'saronic', 'cyclades']],
  ])('finds the regions for "%s"', (query, expectedIds) => {
    expect(searchPlaces(query, SPLIT).regions.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('findMatchRange', () => {
  it.each([
    ['Komiža', 'komiz', [0, 5]],
    ["Soper's Hole", 'sopers h', [0, 9]],
    ["Soper's Hole", 'hole', [8, 12]],
    ['Suđurađ', 'durad', [2, 7]],
    ['Krknjaši (Blue Lagoon)', 'blue', [10, 14]],
    ['Grand Anse', 'an', [6, 8]],
    ['Petit St Vincent', 'saint', [6, 8]],
    ['Komiža', 'vis', null],
    ['Komiža', ' ', null],
  ])('matches %s to "%s" at %j', (text, query, expectedRange) => {
    expect(findMatchRange(text, query)).toEqual(expectedRange);
  });
});
