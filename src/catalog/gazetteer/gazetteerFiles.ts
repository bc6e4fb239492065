/** `require()` defers each file until its first use. */
export const GAZETTEER_FILES: Record<string, () => unknown> = {
  'virgin-islands': () => require('../../../data/gazetteer/virgin-islands.json'),
  'st-martin': () => require('../../../data/gazetteer/st-martin.json'),
  grenadines: () => require('../../../data/gazetteer/grenadines.json'),
  abacos: () => require('../../../data/gazetteer/abacos.json'),
  exumas: () => require('../../../data/gazetteer/exumas.json'),
  dalmatia: () => require('../../../data/gazetteer/dalmatia.json'),
  ionian: () => require('../../../data/gazetteer/ionian.json'),
  saronic: () => require('../../../data/gazetteer/saronic.json'),
  cyclades: () => require('../../../data/gazetteer/cyclades.json'),
  gocek: () => require('../../../data/gazetteer/gocek.json'),
  'sardinia-corsica': () => require('../../../data/gazetteer/sardinia-corsica.json'),
  balearics: () => require('../../../data/gazetteer/balearics.json'),
  whitsundays: () => require('../../../data/gazetteer/whitsundays.json'),
  'society-islands': () => require('../../../data/gazetteer/society-islands.json'),
  phuket: () => require('../../../data/gazetteer/phuket.json'),
  seychelles: () => require('../../../data/gazetteer/seychelles.json'),
};
