import { buildLoopVoyage, buildVoyage, buildWaypoint } from '../../../test/support/voyageBuilders';
import {
  addDay,
  addWaypoint,
  deleteDay,
  deleteWaypoint,
  duplicateVoyage,
  endDayAtWaypoint,
  insertDayAfter,
  insertWaypoint,
  listWaypoints,
  mergeWithNextDay,
  renameVoyage,
  renameWaypoint,
  returnToBase,
  reverseVoyage,
  setDayNote,
  setDeparture,
  setSpeed,
  setStopDuration,
} from '.';

const buildStop = (name) => ({ id: name, name, lat: name.codePointAt(0) / 100, lon: name.length });
const buildNamedVoyage = (...namesByDay) => buildVoyage(namesByDay.map((names) => names.map(buildStop)));
const listNamesByDay = (voyage) => voyage.days.map((day) => day.waypoints.map(({ name }) => name));

describe('waypoint edits', () => {
  it('appends to the given day', () => {
    const voyage = buildNamedVoyage(['A'], ['B']);
    expect(listNamesByDay(addWaypoint(voyage, voyage.days[0].id, buildWaypoint(buildStop('X'))).voyage)).toEqual([
      ['A', 'X'],
      ['B'],
    ]);
  });

  it("inserts on a day's first leg into that day", () => {
    expect(
      listNamesByDay(insertWaypoint(buildNamedVoyage(['A'], ['B']), 'B', buildWaypoint(buildStop('X'))).voyage),
    ).toEqual([['A'], ['X', 'B']]);
  });

  it('deletes one waypoint', () => {
    expect(listNamesByDay(deleteWaypoint(buildNamedVoyage(['A', 'B'], ['C']), 'B'))).toEqual([['A'], ['C']]);
  });

  it.each([
    ['addWaypoint', (voyage) => addWaypoint(voyage, voyage.days[0].id, buildWaypoint(buildStop('X')))],
    ['insertWaypoint', (voyage) => insertWaypoint(voyage, listWaypoints(voyage)[1].id, buildWaypoint(buildStop('X')))],
    ['returnToBase', returnToBase],
  ])('%s refuses a 101st waypoint', (_name, addToVoyage) => {
    expect(addToVoyage(buildLoopVoyage({ waypointCount: 100, dayCount: 7 }))).toEqual({
      status: 'waypointLimitReached',
    });
  });

  it('returns to base on the last day', () => {
    expect(listNamesByDay(returnToBase(buildNamedVoyage(['Base', 'A'], [])).voyage)).toEqual([['Base', 'A'], ['Base']]);
  });
});

describe('names', () => {
  it('trims a name and removes characters that cannot be stored', () => {
    expect(renameVoyage(buildNamedVoyage([]), ' \uFFFDVis\u0007 ').name).toBe('Vis');
  });

  it('counts an emoji as one character', () => {
    const name = '🐙'.repeat(40);
    expect(listNamesByDay(renameWaypoint(buildNamedVoyage(['A']), 'A', name))).toEqual([[name]]);
  });

  it.each(['  ', 'x'.repeat(41)])('rejects the waypoint name "%s"', (name) => {
    expect(() => renameWaypoint(buildNamedVoyage(['A']), 'A', name)).toThrow('1 to 40 code points');
  });

  it("keeps a duplicate's name within 60 characters", () => {
    expect(duplicateVoyage(buildVoyage([[]], { name: '🐙'.repeat(60) })).name).toBe(`${'🐙'.repeat(55)} copy`);
  });
});

describe('day edits', () => {
  it('refuses a 61st day', () => {
    expect(addDay(buildLoopVoyage({ waypointCount: 0, dayCount: 60 }))).toEqual({ status: 'dayLimitReached' });
  });

  it('inserts a lay day without moving a waypoint', () => {
    const voyage = buildNamedVoyage(['A', 'B'], ['C']);
    expect(listNamesByDay(insertDayAfter(voyage, voyage.days[0].id).voyage)).toEqual([['A', 'B'], [], ['C']]);
  });

  it('ends a day by moving the later waypoints to a new day', () => {
    expect(listNamesByDay(endDayAtWaypoint(buildNamedVoyage(['A', 'B', 'C'], ['D']), 'B').voyage)).toEqual([
      ['A', 'B'],
      ['C'],
      ['D'],
    ]);
  });

  it('merges the waypoints of two days', () => {
    const voyage = buildNamedVoyage(['A'], ['B'], ['C']);
    expect(listNamesByDay(mergeWithNextDay(voyage, voyage.days[0].id).voyage)).toEqual([['A', 'B'], ['C']]);
  });

  it('keeps both notes of merged days', () => {
    const voyage = buildNamedVoyage(['A'], ['B']);
    const [first, second] = voyage.days;
    const annotatedVoyage = setDayNote(setDayNote(voyage, first.id, 'Fuel'), second.id, 'Water');
    expect(mergeWithNextDay(annotatedVoyage, first.id).voyage.days[0].note).toBe('Fuel\nWater');
  });

  it('refuses a merge that would cut a note', () => {
    const voyage = buildNamedVoyage(['A'], ['B']);
    const [first, second] = voyage.days;
    const annotatedVoyage = setDayNote(setDayNote(voyage, first.id, 'x'.repeat(600)), second.id, 'y'.repeat(600));
    expect(mergeWithNextDay(annotatedVoyage, first.id)).toEqual({ status: 'noteLimitReached' });
  });

  it('deletes a day together with its waypoints', () => {
    const voyage = buildNamedVoyage(['A'], ['B'], ['C']);
    expect(listNamesByDay(deleteDay(voyage, voyage.days[1].id))).toEqual([['A'], ['C']]);
  });

  it('leaves an empty day when the only day is deleted', () => {
    const voyage = buildNamedVoyage(['A']);
    expect(listNamesByDay(deleteDay(voyage, voyage.days[0].id))).toEqual([[]]);
  });
});

describe('reverseVoyage', () => {
  it('reverses a loop', () => {
    expect(listNamesByDay(reverseVoyage(buildNamedVoyage(['Base', 'A'], ['B'], ['Base'])))).toEqual([
      ['Base', 'B'],
      ['A'],
      ['Base'],
    ]);
  });

  it('keeps a lay day at the same stop', () => {
    expect(listNamesByDay(reverseVoyage(buildNamedVoyage(['Base', 'A'], [], ['B'], ['Base'])))).toEqual([
      ['Base', 'B'],
      ['A'],
      [],
      ['Base'],
    ]);
  });

  it('moves a note with its stretch', () => {
    const voyage = buildNamedVoyage(['A', 'B'], ['C']);
    expect(reverseVoyage(setDayNote(voyage, voyage.days[0].id, 'Windy')).days.map(({ note }) => note)).toEqual([
      '',
      'Windy',
    ]);
  });

  it('keeps a departure time with its day number', () => {
    const voyage = buildNamedVoyage(['A', 'B'], ['C']);
    expect(
      reverseVoyage(setDeparture(voyage, voyage.days[0].id, 900)).days.map((day) => day.departureMinuteOfDay),
    ).toEqual([900, 570]);
  });

  it('keeps the time ashore with its stop', () => {
    const voyage = setStopDuration(buildNamedVoyage(['A', 'B', 'C', 'D']), 'B', 60);
    expect(listWaypoints(reverseVoyage(voyage))[2]).toMatchObject({ name: 'B', stopDurationMinutes: 60 });
  });
});

it.each([
  [6.4999, 6.5],
  [0, 2],
  [99, 15],
])('snaps the speed %d to %d knots', (speedKnots, expectedSpeedKnots) => {
  expect(setSpeed(buildNamedVoyage([]), speedKnots).speedKnots).toBe(expectedSpeedKnots);
});
