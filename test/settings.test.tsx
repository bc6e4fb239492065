import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { DISCLAIMER } from '../src/domain/disclaimer';
import { getSettings } from '../src/store/appStore';
import { COLORS } from '../src/ui/theme';
import { createTestServices } from './support/createTestServices';
import { advanceTime, IPAD_WINDOW, IPHONE_WINDOW, launchApp, pressButton, readSavedStore } from './support/launchApp';
import { buildSeaPosition, readSavedVoyage, releaseSlider } from './support/planner';
import { buildVoyage } from './support/voyageBuilders';

const TEN_NM_VOYAGE = buildVoyage([[buildSeaPosition(0), buildSeaPosition(10)]], { speedKnots: 6 });

async function chooseSegment(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

async function pressLink(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('link', { name }));
  await advanceTime(0);
}

describe('units', () => {
  it('shows a 10 nm leg as 11.5 mi after a change to mph', async () => {
    await launchApp({ voyages: [TEN_NM_VOYAGE], url: '/settings' });
    await chooseSegment('mph and statute miles');
    await pressButton('Back to Chart');
    expect(screen.getByText(/11\.5 mi · 000°/)).toBeOnTheScreen();
  });

  it('shows the default speed in the chosen unit', async () => {
    await launchApp({ url: '/settings' });
    await chooseSegment('mph and statute miles');
    expect(screen.getByText('6.9 mph')).toBeOnTheScreen();
  });
});

describe('the default speed', () => {
  it('is saved in knots while the unit is mph', async () => {
    const { services } = await launchApp({ settings: { unit: 'statute' }, url: '/settings' });
    releaseSlider(7.5);
    expect(getSettings(await readSavedStore(services)).defaultSpeedKnots).toBe(7.5);
  });

  it('applies to the blank voyage of a first launch', async () => {
    const { services } = await launchApp({ url: '/settings' });
    releaseSlider(9);
    expect((await readSavedVoyage(services)).speedKnots).toBe(9);
  });

  it('does not change an existing voyage', async () => {
    const { services } = await launchApp({ voyages: [TEN_NM_VOYAGE], url: '/settings' });
    releaseSlider(9);
    expect((await readSavedVoyage(services)).speedKnots).toBe(6);
  });
});

describe('the Dark appearance', () => {
  it('recolours the app', async () => {
    await launchApp({ url: '/settings' });
    await chooseSegment('Dark');
    expect(screen.getByRole('header', { name: 'Settings' })).toHaveStyle({ color: COLORS.dark.textPrimary });
  });

  it('is passed to the system views', async () => {
    const { services } = await launchApp({ url: '/settings' });
    await chooseSegment('Dark');
    expect(services.setSystemAppearance).toHaveBeenLastCalledWith('dark');
  });
});

describe('the About section', () => {
  it('shows the planning disclaimer', async () => {
    await launchApp({ url: '/settings' });
    expect(screen.getByText(DISCLAIMER.title)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER.text)).toBeOnTheScreen();
  });

  it.each([
    ['Accessibility', /Each waypoint in the voyage panel reads as one item/],
    ['Privacy, Nothing collected', /Apple, which sees the area requested/],
    ['Chart data and licences', /OpenStreetMap contributors.*ODbL/],
  ])('opens the page of the row "%s"', async (label, expectedText) => {
    await launchApp({ url: '/settings' });
    await pressButton(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the credits', () => {
  it.each([/GeoNames.*CC BY 4\.0/, /Brygada 1918.*OFL/, /Lucide.*ISC/, /© Test Tiles/, /made by an AI model/])(
    'include %s',
    async (expectedText) => {
      await launchApp({ url: '/settings/credits' });
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("link to OpenStreetMap's copyright page", async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
    await launchApp({ url: '/settings/credits' });
    await pressLink('openstreetmap.org/copyright');
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://openstreetmap.org/copyright');
  });

  it('report a link that cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await launchApp({ url: '/settings/credits' });
    await pressLink('geonames.org');
    expect(screen.getByText("Couldn't open geonames.org")).toBeOnTheScreen();
  });
});

describe('the region list', () => {
  it.each([
    ['on an iPhone', IPHONE_WINDOW],
    ['with large text', { ...IPAD_WINDOW, fontScale: 1.9 }],
  ])('has a page of its own %s', async (_name, window) => {
    await launchApp({ window, url: '/settings' });
    await pressButton('Offline regions, All 16 built in');
    expect(screen.getAllByLabelText(/^Download /)).toHaveLength(16);
  });

  it('offers no download in a build with no tile host', async () => {
    await launchApp({ services: { ...createTestServices(), tileHost: null }, url: '/settings' });
    expect(screen.getByText("Detailed maps aren't available in this version.")).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Download /)).toHaveLength(0);
  });
});
