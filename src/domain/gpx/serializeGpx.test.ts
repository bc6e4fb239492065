import { buildVirginIslandsWeek, buildVoyage } from '../../../test/support/voyageBuilders';
import type { Voyage } from '../voyage';
import { parseGpx } from './parseGpx';
import { planImport } from './planImport';
import { serializeGpx } from './serializeGpx';
import type { GpxDocument } from './types';

const SPLIT = { lat: 43.5, lon: 16.44, name: 'Split' };
const MILNA = { lat: 43.33, lon: 16.43, name: 'Milna' };
const VIS = { lat: 43.07, lon: 16.19, name: 'Vis' };

function exportAndParse(voyage: Voyage): GpxDocument {
  const result = parseGpx(serializeGpx(voyage));
  if (result.status !== 'parsed') throw new Error(`parseGpx returned status "${result.status}"`);
  return result;
}

function summarizeVoyage({ name, days }: Pick<Voyage, 'name' | 'days'>) {
  return {
    name,
    days: days.map((day) => day.waypoints.map((waypoint) => [waypoint.name, waypoint.lat, waypoint.lon])),
  };
}

it('writes one route per sailing day, from its inherited start', () => {
  expect(exportAndParse(buildVoyage([[SPLIT, MILNA], [], [VIS]])).routes).toEqual([
    { kind: 'route', name: 'D1 Milna', points: [SPLIT, MILNA] },
    { kind: 'route', name: 'D3 Vis', points: [MILNA, VIS] },
  ]);
});

it('limits a route name to 15 characters', () => {
  const voyage = buildVoyage([[SPLIT, { ...VIS, name: 'Uvala Stončica on Vis' }]]);
  expect(exportAndParse(voyage).routes[0]?.name).toBe('D1 Uvala Stonči');
});

it('leaves out the turning points of a detour', () => {
  const detour = { from: SPLIT, to: VIS, points: [{ lat: 43.32, lon: 16.4 }] };
  expect(exportAndParse(buildVoyage([[SPLIT, { ...VIS, detour }]])).routes[0]?.points).toEqual([SPLIT, VIS]);
});

it('writes longitude 180 as -180, which the GPX schema requires', () => {
  expect(serializeGpx(buildVoyage([[SPLIT, { lat: 0, lon: 180 }]]))).toContain('lon="-180.000000000"');
});

it('writes a small angle without an exponent', () => {
  expect(serializeGpx(buildVoyage([[SPLIT, { lat: 1e-7, lon: 0 }]]))).toContain('lat="0.000000100"');
});

it.each([
  ['a week', buildVirginIslandsWeek()],
  ['unnamed waypoints', buildVoyage([[SPLIT, { lat: 43.3, lon: 16.4 }], [{ lat: 43.1, lon: 16.2 }]])],
  ['markup in names', buildVoyage([[SPLIT, { ...VIS, name: "Foxy's & <Taboo>" }]], { name: '"A" & </name>' })],
  [
    'a day that begins with a zero-length leg',
    buildVoyage([
      [SPLIT, MILNA],
      [MILNA, VIS],
    ]),
  ],
])('imports an export of %s with the same days, names and positions', (_description, voyage) => {
  expect(summarizeVoyage(planImport(exportAndParse(voyage), 'export.gpx'))).toEqual(summarizeVoyage(voyage));
});
