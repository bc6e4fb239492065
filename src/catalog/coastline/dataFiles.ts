// Unlike an import, require() defers evaluating a file until its first use.

type ReadFile = () => unknown;

export const REGION_FILES: Record<string, ReadFile> = {
  'virgin-islands': () => require('../../../data/coastline/virgin-islands.json'),
  'st-martin': () => require('../../../data/coastline/st-martin.json'),
  grenadines: () => require('../../../data/coastline/grenadines.json'),
  abacos: () => require('../../../data/coastline/abacos.json'),
  exumas: () => require('../../../data/coastline/exumas.json'),
  dalmatia: () => require('../../../data/coastline/dalmatia.json'),
  ionian: () => require('../../../data/coastline/ionian.json'),
  saronic: () => require('../../../data/coastline/saronic.json'),
  cyclades: () => require('../../../data/coastline/cyclades.json'),
  gocek: () => require('../../../data/coastline/gocek.json'),
  'sardinia-corsica': () => require('../../../data/coastline/sardinia-corsica.json'),
  balearics: () => require('../../../data/coastline/balearics.json'),
  whitsundays: () => require('../../../data/coastline/whitsundays.json'),
  'society-islands': () => require('../../../data/coastline/society-islands.json'),
  phuket: () => require('../../../data/coastline/phuket.json'),
  seychelles: () => require('../../../data/coastline/seychelles.json'),
};

/** The files of each level divide the world into equal bands of longitude, listed eastward from -180°. */
export const WORLD_FILES = {
  overview: [() => require('../../../data/coastline/world/overview-0.json')],
  coarse: [
    () => require('../../../data/coastline/world/coarse-0.json'),
    () => require('../../../data/coastline/world/coarse-1.json'),
    () => require('../../../data/coastline/world/coarse-2.json'),
    () => require('../../../data/coastline/world/coarse-3.json'),
  ],
  fine: [
    () => require('../../../data/coastline/world/fine-0.json'),
    () => require('../../../data/coastline/world/fine-1.json'),
    () => require('../../../data/coastline/world/fine-2.json'),
    () => require('../../../data/coastline/world/fine-3.json'),
    () => require('../../../data/coastline/world/fine-4.json'),
    () => require('../../../data/coastline/world/fine-5.json'),
    () => require('../../../data/coastline/world/fine-6.json'),
    () => require('../../../data/coastline/world/fine-7.json'),
    () => require('../../../data/coastline/world/fine-8.json'),
    () => require('../../../data/coastline/world/fine-9.json'),
    () => require('../../../data/coastline/world/fine-10.json'),
    () => require('../../../data/coastline/world/fine-11.json'),
  ],
} satisfies Record<string, ReadFile[]>;
