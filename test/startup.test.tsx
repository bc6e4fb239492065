import { REGION_FILES } from '../src/catalog/coastline/dataFiles';
import { GAZETTEER_FILES } from '../src/catalog/gazetteer/gazetteerFiles';
import { advanceTime, IPHONE_WINDOW, launchApp } from './support/launchApp';
import { buildVoyage } from './support/voyageBuilders';

const FLY_IN_AND_TILES_DURATION_MS = 2500;

// Data files are cached per module, so this file holds one launch only.
it("evaluates only the active region's data files at launch", async () => {
  const fileSpies = [REGION_FILES, GAZETTEER_FILES].flatMap((files) =>
    Object.keys(files).map((regionId) => ({ regionId, spy: jest.spyOn(files, regionId) })),
  );
  const splitToMilna = buildVoyage([
    [
      { lat: 43.5, lon: 16.43 },
      { lat: 43.33, lon: 16.44 },
    ],
  ]);
  await launchApp({ voyages: [splitToMilna], settings: { chartLayer: 'chart' }, window: IPHONE_WINDOW });
  await advanceTime(FLY_IN_AND_TILES_DURATION_MS);

  const loadedRegionIds = fileSpies.filter(({ spy }) => spy.mock.calls.length > 0).map(({ regionId }) => regionId);
  expect(new Set(loadedRegionIds)).toEqual(new Set(['dalmatia']));
});
