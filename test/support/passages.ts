import type { Coordinate } from '../../src/domain/geo';

type Port = Coordinate & { name: string };
export type Passage = { regionId: string; from: Port; to: Port; expectedDistanceNm: number };

/**
 * Well-known passages whose direct leg crosses land. The positions are model-written. The distances are the output of a
 * separate prototype of the same routing method on the same coastline: they detect regressions, and are not pilot-book
 * figures.
 */
export const PASSAGES: Passage[] = [
  {
    regionId: 'virgin-islands',
    from: { name: 'Road Town', lat: 18.4235, lon: -64.6165 },
    to: { name: 'Cane Garden Bay', lat: 18.428, lon: -64.661 },
    expectedDistanceNm: 12.52,
  },
  {
    regionId: 'virgin-islands',
    from: { name: 'The Bight', lat: 18.318, lon: -64.619 },
    to: { name: 'Leverick Bay', lat: 18.499, lon: -64.387 },
    expectedDistanceNm: 18.7,
  },
  {
    regionId: 'virgin-islands',
    from: { name: 'Road Town', lat: 18.4235, lon: -64.6165 },
    to: { name: 'Trellis Bay', lat: 18.448, lon: -64.533 },
    expectedDistanceNm: 8.88,
  },
  {
    regionId: 'st-martin',
    from: { name: 'Marigot', lat: 18.07, lon: -63.087 },
    to: { name: 'Gustavia', lat: 17.899, lon: -62.853 },
    expectedDistanceNm: 23.37,
  },
  {
    regionId: 'grenadines',
    from: { name: 'Admiralty Bay', lat: 13.005, lon: -61.243 },
    to: { name: 'Britannia Bay', lat: 12.879, lon: -61.19 },
    expectedDistanceNm: 12.28,
  },
  {
    regionId: 'abacos',
    from: { name: 'Marsh Harbour', lat: 26.5475, lon: -77.056 },
    to: { name: 'Hope Town', lat: 26.538, lon: -76.961 },
    expectedDistanceNm: 7.83,
  },
  {
    regionId: 'dalmatia',
    from: { name: 'Split', lat: 43.5025, lon: 16.431 },
    to: { name: 'Komiža', lat: 43.043, lon: 16.086 },
    expectedDistanceNm: 35.95,
  },
  {
    regionId: 'dalmatia',
    from: { name: 'Palmižana', lat: 43.163, lon: 16.394 },
    to: { name: 'Stari Grad', lat: 43.184, lon: 16.592 },
    expectedDistanceNm: 13.36,
  },
  {
    regionId: 'dalmatia',
    from: { name: 'Sukošan', lat: 44.051, lon: 15.3 },
    to: { name: 'Šibenik', lat: 43.719, lon: 15.899 },
    expectedDistanceNm: 35.97,
  },
  {
    regionId: 'ionian',
    from: { name: 'Nidri', lat: 38.705, lon: 20.7125 },
    to: { name: 'Fiskardo', lat: 38.46, lon: 20.577 },
    expectedDistanceNm: 18.09,
  },
  {
    regionId: 'ionian',
    from: { name: 'Preveza', lat: 38.955, lon: 20.757 },
    to: { name: 'Nidri', lat: 38.705, lon: 20.7125 },
    expectedDistanceNm: 16.64,
  },
  {
    regionId: 'saronic',
    from: { name: 'Alimos', lat: 37.912, lon: 23.703 },
    to: { name: 'Poros', lat: 37.499, lon: 23.45 },
    expectedDistanceNm: 29.52,
  },
  {
    regionId: 'saronic',
    from: { name: 'Poros', lat: 37.499, lon: 23.45 },
    to: { name: 'Hydra', lat: 37.352, lon: 23.466 },
    expectedDistanceNm: 12.15,
  },
  {
    regionId: 'saronic',
    from: { name: 'Alimos', lat: 37.912, lon: 23.703 },
    to: { name: 'Hydra', lat: 37.352, lon: 23.466 },
    expectedDistanceNm: 36.38,
  },
  {
    regionId: 'saronic',
    from: { name: 'Epidavros', lat: 37.638, lon: 23.159 },
    to: { name: 'Nafplio', lat: 37.568, lon: 22.795 },
    expectedDistanceNm: 71.9,
  },
  {
    regionId: 'cyclades',
    from: { name: 'Lavrion', lat: 37.711, lon: 24.06 },
    to: { name: 'Naousa', lat: 37.126, lon: 25.236 },
    expectedDistanceNm: 68.52,
  },
  {
    regionId: 'gocek',
    from: { name: 'Göcek', lat: 36.752, lon: 28.939 },
    to: { name: 'Marmaris', lat: 36.849, lon: 28.279 },
    expectedDistanceNm: 45.59,
  },
  {
    regionId: 'sardinia-corsica',
    from: { name: 'Portisco', lat: 41.0325, lon: 9.526 },
    to: { name: 'Bonifacio', lat: 41.3895, lon: 9.162 },
    expectedDistanceNm: 32.76,
  },
  {
    regionId: 'balearics',
    from: { name: 'Palma', lat: 39.564, lon: 2.635 },
    to: { name: 'Port de Pollença', lat: 39.903, lon: 3.087 },
    expectedDistanceNm: 77.57,
  },
  {
    regionId: 'whitsundays',
    from: { name: 'Airlie Beach', lat: -20.263, lon: 148.712 },
    to: { name: 'Whitehaven Beach', lat: -20.289, lon: 149.05 },
    expectedDistanceNm: 24.29,
  },
  {
    regionId: 'society-islands',
    from: { name: 'Apooiti', lat: -16.727, lon: -151.478 },
    to: { name: 'Vaitape', lat: -16.507, lon: -151.755 },
    expectedDistanceNm: 21.16,
  },
  {
    regionId: 'phuket',
    from: { name: 'Ao Po', lat: 8.068, lon: 98.445 },
    to: { name: 'Nai Harn', lat: 7.773, lon: 98.3 },
    expectedDistanceNm: 25.84,
  },
  {
    regionId: 'seychelles',
    from: { name: 'Eden Island', lat: -4.64, lon: 55.476 },
    to: { name: 'Beau Vallon', lat: -4.608, lon: 55.425 },
    expectedDistanceNm: 9.71,
  },
];
