import { screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';
import { parseGpx } from '../src/domain/gpx';
import { launchApp, pressButton } from './support/launchApp';
import { chooseMenuItem, pressAlertButton } from './support/systemDialogs';
import { buildVoyage } from './support/voyageBuilders';

const SPLIT = { lat: 43.5, lon: 16.44, name: 'Split' };
const VIS = { lat: 43.07, lon: 16.19, name: 'Vis' };
const VOYAGE = buildVoyage([[SPLIT, VIS]], { name: '../a/b' });
const ROUTED_VOYAGE = buildVoyage([
  [SPLIT, { ...VIS, detour: { from: SPLIT, to: VIS, points: [{ lat: 43.32, lon: 16.41 }] } }],
]);

async function chooseExport(label: 'Export GPX' | 'Passage plan (PDF)') {
  await pressButton('Voyage menu');
  await chooseMenuItem(label);
}

describe('Export GPX', () => {
  it("shares the voyage's routes", async () => {
    const { services } = await launchApp({ voyages: [VOYAGE] });
    await chooseExport('Export GPX');
    const [file] = services.sharing.shareFile.mock.lastCall ?? [];
    expect(parseGpx(String(file?.contents))).toMatchObject({ routes: [{ name: 'D1 Vis', points: [SPLIT, VIS] }] });
  });

  it('gives a voyage named "../a/b" a safe file name', async () => {
    const { services } = await launchApp({ voyages: [VOYAGE] });
    await chooseExport('Export GPX');
    expect(services.sharing.shareFile.mock.lastCall?.[0].fileName).toBe('a b.gpx');
  });

  it('says that detours are left out before it shares', async () => {
    const { services } = await launchApp({ voyages: [ROUTED_VOYAGE] });
    await chooseExport('Export GPX');
    expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe('Detours are left out');
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it.each([
    ['Cancel', 0],
    ['Export anyway', 1],
  ])('after "%s" on that warning, it shares %i times', async (buttonLabel, expectedCallCount) => {
    const { services } = await launchApp({ voyages: [ROUTED_VOYAGE] });
    await chooseExport('Export GPX');
    await pressAlertButton(buttonLabel);
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('reports a failed write', async () => {
    const { services } = await launchApp({ voyages: [VOYAGE] });
    services.sharing.shareFile.mockRejectedValue(new Error('No space left on device'));
    await chooseExport('Export GPX');
    expect(screen.getByText("Couldn't export the GPX file. Try again.")).toBeOnTheScreen();
  });
});

describe('Passage plan', () => {
  it('shares a document whose fonts and charts are all inline', async () => {
    const { services } = await launchApp({ voyages: [VOYAGE] });
    await chooseExport('Passage plan (PDF)');
    await waitFor(() => expect(services.sharing.sharePdf).toHaveBeenCalled());
    const resourceTypes = services.sharing.sharePdf.mock.lastCall?.[0].html.match(/(?<=src="|url\()[^;]*/g);
    expect(resourceTypes).toEqual(['data:font/ttf', 'data:font/ttf', 'data:image/png', 'data:image/png']);
  });

  it('shows a busy message while the charts are drawn', async () => {
    await launchApp({ voyages: [VOYAGE] });
    await chooseExport('Passage plan (PDF)');
    expect(screen.getByText('Drawing the passage plan…')).toBeOnTheScreen();
  });

  it('reports a failed print', async () => {
    const { services } = await launchApp({ voyages: [VOYAGE] });
    services.sharing.sharePdf.mockRejectedValue(new Error('PDF not rendered'));
    await chooseExport('Passage plan (PDF)');
    expect(await screen.findByText("Couldn't create the passage plan. Try again.")).toBeOnTheScreen();
  });
});
