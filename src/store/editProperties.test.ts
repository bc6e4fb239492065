import { array, assert, constantFrom, double, nat, property, record, string } from 'fast-check';
import { createSeededStore } from '../../test/support/seedStore';
import { buildLoopVoyage } from '../../test/support/voyageBuilders';
import { listAdjacentPairs } from '../domain/collections';
import * as voyageEdits from '../domain/voyage';
import { parseStoredContent } from './parseStoredContent';
import { getActiveVoyage } from './voyageList';

const { buildRoute, countWaypoints, createWaypoint, listWaypoints } = voyageEdits;
const PARAMETERS = { seed: 20270108, numRuns: 100 };

// An edit that a limit refuses returns undefined.
const EDITS = {
  addWaypoint: (voyage, { dayId, coordinate }) =>
    voyageEdits.addWaypoint(voyage, dayId, createWaypoint(coordinate)).voyage,
  insertWaypoint: (voyage, { waypointId, coordinate }) =>
    voyageEdits.insertWaypoint(voyage, waypointId, createWaypoint(coordinate)).voyage,
  moveWaypoint: (voyage, { waypointId, coordinate }) => voyageEdits.moveWaypoint(voyage, waypointId, coordinate),
  deleteWaypoint: (voyage, { waypointId }) => voyageEdits.deleteWaypoint(voyage, waypointId),
  renameWaypoint: (voyage, { waypointId, text }) => voyageEdits.renameWaypoint(voyage, waypointId, `${text}.`),
  addDay: (voyage) => voyageEdits.addDay(voyage).voyage,
  insertDayAfter: (voyage, { dayId }) => voyageEdits.insertDayAfter(voyage, dayId).voyage,
  endDayAtWaypoint: (voyage, { waypointId }) => voyageEdits.endDayAtWaypoint(voyage, waypointId).voyage,
  mergeWithNextDay: (voyage, { dayId }) => voyageEdits.mergeWithNextDay(voyage, dayId).voyage,
  deleteDay: (voyage, { dayId }) => voyageEdits.deleteDay(voyage, dayId),
  setDayNote: (voyage, { dayId, text }) => voyageEdits.setDayNote(voyage, dayId, text),
  reverseVoyage: (voyage) => voyageEdits.reverseVoyage(voyage),
};

// Adding 0 turns -0 into 0, as JSON does.
const createAngleArbitrary = (maxDeg) => double({ min: -maxDeg, max: maxDeg, noNaN: true }).map((angle) => angle + 0);

const scenarioArbitrary = record({
  waypointCount: constantFrom(0, 5, 99),
  steps: array(
    record({
      editName: constantFrom(...Object.keys(EDITS)),
      targetIndex: nat(),
      coordinate: record({ lat: createAngleArbitrary(90), lon: createAngleArbitrary(180) }),
      text: string({ unit: 'binary', maxLength: 39 }),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

/** Returns the store after the scenario, and the voyage before and after each edit that changed it. */
function runScenario({ waypointCount, steps }) {
  const store = createSeededStore({ voyages: [buildLoopVoyage({ waypointCount, dayCount: 3 })] });
  const snapshots = new Set([getActiveVoyage(store)]);
  for (const { editName, targetIndex, ...values } of steps) {
    const voyage = getActiveVoyage(store);
    const pickId = (items) => items[targetIndex % items.length]?.id;
    store.history.commitEdit(
      EDITS[editName](voyage, { ...values, dayId: pickId(voyage.days), waypointId: pickId(listWaypoints(voyage)) }) ??
        voyage,
    );
    snapshots.add(getActiveVoyage(store));
  }
  return { store, snapshots: [...snapshots] };
}

const assertForScenarios = (checkResult) =>
  assert(
    property(scenarioArbitrary, (scenario) => checkResult(runScenario(scenario))),
    PARAMETERS,
  );

describe('after any sequence of edits', () => {
  it('the legs of all days chain every waypoint to the next', () => {
    assertForScenarios(({ store }) => {
      const voyage = getActiveVoyage(store);
      const legEnds = buildRoute(voyage.days).days.flatMap(({ legs }) =>
        legs.map(({ from, to }) => [from.waypoint, to.waypoint]),
      );
      expect(legEnds).toEqual(listAdjacentPairs(listWaypoints(voyage)));
    });
  });

  it('the voyage has never held more than 100 waypoints', () => {
    assertForScenarios(({ snapshots }) => {
      expect(Math.max(...snapshots.map(countWaypoints))).toBeLessThanOrEqual(100);
    });
  });

  it('undo restores each previous voyage exactly', () => {
    assertForScenarios(({ store, snapshots }) => {
      for (const snapshot of snapshots.slice(0, -1).reverse()) {
        store.history.undoEdit(snapshot.id);
        expect(getActiveVoyage(store)).toEqual(snapshot);
      }
    });
  });

  it('redo restores each undone voyage exactly', () => {
    assertForScenarios(({ store, snapshots }) => {
      snapshots.forEach(({ id }) => store.history.undoEdit(id));
      for (const snapshot of snapshots.slice(1)) {
        store.history.redoEdit(snapshot.id);
        expect(getActiveVoyage(store)).toEqual(snapshot);
      }
    });
  });

  it('the saved voyage loads equal', () => {
    assertForScenarios(({ store }) => {
      expect(getActiveVoyage(parseStoredContent(store.tinybaseStore.getJson()).store)).toEqual(getActiveVoyage(store));
    });
  });
});
