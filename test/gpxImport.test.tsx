import { fireEvent, screen } from 'expo-router/testing-library';
import { redirectSystemPath } from '../src/app/+native-intent';
import { getActiveVoyage, listSavedVoyages } from '../src/store/voyageList';
import { createTestServices } from './support/createTestServices';
import type { TestFile } from './support/fileImport';
import { buildGpx, buildRouteElement, buildWavyPath } from './support/gpxBuilders';
import { advanceTime, launchApp, pressButton, readSavedStore } from './support/launchApp';
import { buildVoyage } from './support/voyageBuilders';

const FILE_READ_DELAY_MS = 100;
const SPLIT = { lat: 43.5, lon: 16.44, name: 'Split' };
const MILNA = { lat: 43.33, lon: 16.43, name: 'Milna' };
const HVAR = { lat: 43.17, lon: 16.43, name: 'Hvar' };
const EXISTING_VOYAGE = buildVoyage([[SPLIT]]);
const TWO_ROUTES = buildGpx(buildRouteElement('To Milna', [SPLIT, MILNA]), buildRouteElement('To Hvar', [MILNA, HVAR]));

async function pickFile(fields: Partial<TestFile>) {
  const { services } = await launchApp({ voyages: [EXISTING_VOYAGE], url: '/voyages' });
  const uri = services.fileImport.addFile({ name: 'Dalmatia.gpx', ...fields });
  await pressButton('Import GPX');
  await advanceTime(FILE_READ_DELAY_MS);
  return { services, uri };
}

const toggleRoute = (name: RegExp) => fireEvent.press(screen.getByRole('checkbox', { name }));

describe('importing', () => {
  it('makes each route a day of the active voyage', async () => {
    const { services } = await pickFile({ text: TWO_ROUTES });
    await pressButton('Import 2 routes');
    const expectedDays = [{ waypoints: [SPLIT, MILNA] }, { waypoints: [HVAR] }];
    expect(getActiveVoyage(await readSavedStore(services))).toMatchObject({ name: 'Dalmatia', days: expectedDays });
    expect(screen).toHavePathname('/');
  });

  it('leaves the existing voyage unchanged', async () => {
    const { services } = await pickFile({ text: TWO_ROUTES });
    await pressButton('Import 2 routes');
    expect(listSavedVoyages(await readSavedStore(services))).toContainEqual(EXISTING_VOYAGE);
  });

  it('imports only the chosen routes', async () => {
    const { services } = await pickFile({ text: TWO_ROUTES });
    toggleRoute(/^To Milna/);
    await pressButton('Import 1 route');
    expect(getActiveVoyage(await readSavedStore(services)).days).toMatchObject([{ waypoints: [MILNA, HVAR] }]);
  });

  it('is disabled with no route chosen', async () => {
    await pickFile({ text: TWO_ROUTES });
    toggleRoute(/^To Milna/);
    toggleRoute(/^To Hvar/);
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('changes nothing on Cancel', async () => {
    const { services } = await pickFile({ text: TWO_ROUTES });
    await pressButton('Cancel import');
    expect(listSavedVoyages(await readSavedStore(services))).toEqual([EXISTING_VOYAGE]);
  });

  it("deletes the app's copy of the file", async () => {
    const { services, uri } = await pickFile({ text: TWO_ROUTES });
    expect(services.fileImport.hasFile(uri)).toBe(false);
  });

  it.each([
    ['183 points simplified to 100', [buildRouteElement('Track', buildWavyPath(SPLIT, HVAR, 183))]],
    ['2 routes left out', Array(62).fill(buildRouteElement('Stop', [SPLIT]))],
    ['1 leg added between routes', [buildRouteElement('A', [SPLIT, MILNA]), buildRouteElement('B', [HVAR, SPLIT])]],
    ['1 long name shortened', [buildRouteElement('A', [{ ...SPLIT, name: 'n'.repeat(41) }])]],
  ])('says "%s" in the preview', async (expectedNotice, elements) => {
    await pickFile({ text: buildGpx(...elements) });
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('repeats a notice in the planner', async () => {
    await pickFile({ text: buildGpx(buildRouteElement('Track', buildWavyPath(SPLIT, HVAR, 183))) });
    await pressButton('Import 1 route');
    expect(screen.getByRole('alert', { name: '183 points simplified to 100' })).toBeOnTheScreen();
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['That file is larger than 10 MB', { sizeBytes: 10 * 1024 * 1024 + 1 }],
    ["That file couldn't be read as text", {}],
    ["That isn't a GPX file", { text: 'lat,lon' }],
    ['That GPX file is incomplete', { text: TWO_ROUTES.slice(0, -20) }],
    ['That GPX file is damaged', { text: TWO_ROUTES.replace('</rtept>', '') }],
    ['That file has no GPX route', { text: buildGpx() }],
  ])('shows "%s"', async (expectedTitle, file) => {
    await pickFile(file);
    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('has its invalid coordinate quoted', async () => {
    await pickFile({ text: TWO_ROUTES.replace('43.17', '143.17') });
    expect(screen.getByText(/^Point 2 of “To Hvar” has latitude “143.17”/)).toBeOnTheScreen();
  });

  it('can be replaced by another', async () => {
    const { services } = await pickFile({ text: 'lat,lon' });
    services.fileImport.addFile({ name: 'Second try.gpx', text: TWO_ROUTES });
    await pressButton('Choose another file');
    expect(await screen.findByRole('button', { name: 'Import 2 routes' })).toBeEnabled();
  });

  it('is reported when the picker fails', async () => {
    const { services } = await launchApp({ url: '/voyages' });
    services.fileImport.pickFile.mockRejectedValue(new Error('copyItem failed'));
    await pressButton('Import GPX');
    expect(screen.getByText("Couldn't open that file")).toBeOnTheScreen();
  });
});

describe('"Open in"', () => {
  it('previews a file whose name has URL syntax in it', async () => {
    const services = createTestServices();
    const path = services.fileImport.addFile({ name: 'Vis & back #2 100%.gpx', text: TWO_ROUTES });
    await launchApp({ services, url: redirectSystemPath({ path }) });
    expect(await screen.findByText('Vis & back #2 100%.gpx')).toBeOnTheScreen();
  });

  it('reports a file that no longer exists', async () => {
    await launchApp({ url: redirectSystemPath({ path: 'file:///Documents/Inbox/absent.gpx' }) });
    expect(await screen.findByText("That file couldn't be found")).toBeOnTheScreen();
  });

  it('leaves other links unchanged', () => {
    expect(redirectSystemPath({ path: 'voyageplanner://settings' })).toBe('voyageplanner://settings');
  });
});
