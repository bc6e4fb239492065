import { fireEvent, screen } from 'expo-router/testing-library';
import type { Voyage } from '../src/domain/voyage';
import { CARD_THEMES } from '../src/render/card/cardThemes';
import { renderCardPng } from '../src/render/card/renderCard';
import { loadTypefaces } from '../src/render/typefaces';
import type { ShareDraft } from '../src/store/schemas';
import { createTestServices, type TestServices } from './support/createTestServices';
import { enableSkiaGradients } from './support/enableSkiaGradients';
import { advanceTime, IPHONE_WINDOW, launchApp, pressButton, readSavedStore, startApp } from './support/launchApp';
import { countDifferentPixels, decodeBitmap } from './support/pixels';
import { readTestAssetBytes } from './support/readTestAssetBytes';
import { createSeededStore } from './support/seedStore';
import { buildContent } from './support/shareCards';
import { buildVirginIslandsWeek, buildVoyage } from './support/voyageBuilders';

const RENDER_DELAY_MS = 100;

// Day 1 is 0.2° of latitude, or 12.0 nm, and day 2 is 0.1°.
const oceanVoyage = buildVoyage(
  [
    [
      { lat: 10, lon: -40 },
      { lat: 10.2, lon: -40 },
    ],
    [{ lat: 10.3, lon: -40 }],
  ],
  { name: 'Trades 1/2', speedKnots: 6 },
);

async function openShareScreen(options: Parameters<typeof launchApp>[0] = {}) {
  const { services } = await launchApp({ voyages: [oceanVoyage], url: '/share', ...options });
  await advanceTime(RENDER_DELAY_MS);
  return services;
}

async function openWithDraft(voyages: Voyage[], fields: Partial<ShareDraft>): Promise<void> {
  const services = createTestServices();
  const store = createSeededStore({ voyages });
  const draft = {
    scope: 'voyage',
    themeId: 'lagoon',
    illustrationId: 'whale',
    caption: 'Fair winds',
    size: 'story',
  } as const;
  store.shareDrafts.setRecord({ voyageId: oceanVoyage.id, ...draft, ...fields });
  await services.storage.saveStore(store.tinybaseStore);
  await startApp(services, { url: '/share' });
  await advanceTime(RENDER_DELAY_MS);
}

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(RENDER_DELAY_MS);
}

async function typeCaption(caption: string): Promise<void> {
  fireEvent.changeText(screen.getByPlaceholderText('A line for the log'), caption);
  await advanceTime(RENDER_DELAY_MS);
}

async function pressAndRender(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(RENDER_DELAY_MS);
}

function readExportedBitmap({ sharing }: TestServices) {
  return decodeBitmap(sharing.shareFile.mock.lastCall?.[0].contents as Uint8Array);
}

const getPreviewLabel = () => screen.getByRole('image', { name: /preview/ }).props.accessibilityLabel;

beforeAll(enableSkiaGradients);

describe('export', () => {
  it("gives a 1080 x 1920 story with the day's miles, time and caption", async () => {
    const services = await openShareScreen();
    for (const option of ['One day', 'Day 1', 'Story 9:16', 'None']) await chooseOption(option);
    await typeCaption('Flying fish for breakfast');
    await pressAndRender('Export');

    const content = { ...buildContent(oceanVoyage, 1), distance: '12.0 nm', duration: '2 h 0 m' };
    const typefaces = await loadTypefaces(readTestAssetBytes);
    const design = { content, typefaces, theme: CARD_THEMES[0], format: 'story', hasIllustration: false } as const;
    const expectedBitmap = decodeBitmap(renderCardPng(design, 'Flying fish for breakfast', null));
    const bitmap = readExportedBitmap(services);
    expect([bitmap.width, bitmap.height]).toEqual([1080, 1920]);
    expect(countDifferentPixels(bitmap, expectedBitmap)).toBe(0);
  });

  it('gives a 1080 x 1350 post by default', async () => {
    const services = await openShareScreen();
    await pressAndRender('Export');
    const { width, height } = readExportedBitmap(services);
    expect([width, height]).toEqual([1080, 1350]);
  });

  it('shares a file named after the voyage, anchored to the button', async () => {
    const services = await openShareScreen();
    await pressAndRender('Export');
    const [file, anchor] = services.sharing.shareFile.mock.lastCall ?? [];
    expect(file?.fileName).toBe('Trades 1 2.png');
    expect(anchor).toHaveProperty('props.accessibilityLabel', 'Export');
  });

  it('reports a failure', async () => {
    const services = await openShareScreen();
    services.sharing.shareFile.mockRejectedValueOnce(new Error('No space left on device'));
    await pressAndRender('Export');
    expect(screen.getByText("Couldn't export the card")).toBeOnTheScreen();
  });

  it('shares again on Retry', async () => {
    const services = await openShareScreen();
    services.sharing.shareFile.mockRejectedValueOnce(new Error('No space left on device'));
    await pressAndRender('Export');
    await pressAndRender('Retry');
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });
});

describe('draft', () => {
  it('is saved with every choice', async () => {
    const services = await openShareScreen();
    for (const option of ['Lagoon', 'Creatures', 'Whale', 'Story 9:16']) await chooseOption(option);
    await typeCaption('Fair winds');
    const expectedDraft = { themeId: 'lagoon', illustrationId: 'whale', size: 'story', caption: 'Fair winds' };
    expect((await readSavedStore(services)).shareDrafts.getRecord(oceanVoyage.id)).toMatchObject(expectedDraft);
  });

  it('shows the whole voyage, with its other choices, after its day is deleted', async () => {
    await openWithDraft([oceanVoyage], { scope: 'deleted-day-id' });
    expect(getPreviewLabel()).toBe('Lagoon story preview, Trades 1/2, 2 days, 18.0 nm, 3 h 0 m, Fair winds');
  });

  it('does not apply to another voyage', async () => {
    await openWithDraft([buildVirginIslandsWeek(), oceanVoyage], {});
    expect(getPreviewLabel()).toMatch(/^Admiralty post preview, Virgin Islands Week/);
  });

  it("follows the theme's illustration until one is picked", async () => {
    await openShareScreen();
    await chooseOption('Night Watch');
    expect(screen.getByRole('radio', { name: 'Octopus' })).toBeChecked();
  });

  it('keeps a picked illustration when the theme changes', async () => {
    await openShareScreen();
    for (const option of ['Brig', 'Night Watch']) await chooseOption(option);
    expect(screen.getByRole('radio', { name: 'Brig' })).toBeChecked();
  });
});

describe('Share screen', () => {
  it('starts "One day" on the day that is selected in the planner', async () => {
    await openShareScreen({ selectedDayNumber: 2 });
    await chooseOption('One day');
    expect(screen.getByRole('radio', { name: 'Day 2' })).toBeChecked();
  });

  it('follows the unit setting', async () => {
    await openShareScreen({ settings: { unit: 'statute' } });
    expect(getPreviewLabel()).toContain('20.7 mi');
  });

  it('shows the first 120 characters of a longer caption, and says why', async () => {
    await openShareScreen();
    await typeCaption('🐢'.repeat(121));
    expect(getPreviewLabel()).toMatch(/, (🐢){120}$/);
    expect(screen.getByText('A caption holds up to 120 characters.')).toBeOnTheScreen();
  });

  it('repeats the warning for a leg across Tortola', async () => {
    await openShareScreen({
      voyages: [
        buildVoyage([
          [
            { lat: 18.39, lon: -64.62 },
            { lat: 18.48, lon: -64.62 },
          ],
        ]),
      ],
    });
    expect(screen.getByRole('alert')).toHaveTextContent('Leg crosses land on day 1');
  });

  it('shows no warning on open water', async () => {
    await openShareScreen();
    expect(screen.queryByText('Leg crosses land')).not.toBeOnTheScreen();
  });

  it('explains what a voyage with one waypoint needs', async () => {
    await openShareScreen({ voyages: [buildVoyage([[{ lat: 10, lon: -40 }]])] });
    expect(screen.getByText(/Add at least two waypoints/)).toBeOnTheScreen();
  });

  it('draws a failed preview on Try again', async () => {
    const services = { ...createTestServices(), readAssetBytes: jest.fn(readTestAssetBytes) };
    await openShareScreen({ services });
    services.readAssetBytes.mockRejectedValueOnce(new Error('The asset could not be read'));
    await chooseOption('Lagoon');
    await pressAndRender('Try again');
    expect(getPreviewLabel()).toMatch(/^Lagoon post preview/);
  });

  it('reaches a control through its tab on an iPhone', async () => {
    await openShareScreen({ window: IPHONE_WINDOW });
    fireEvent.press(screen.getByRole('button', { name: 'Size' }));
    await chooseOption('Story 9:16');
    expect(getPreviewLabel()).toMatch(/^Admiralty story preview/);
  });
});
