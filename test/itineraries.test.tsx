import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import britishVirginIslands from '../data/itineraries/british-virgin-islands.json';
import { loadItineraries } from '../src/catalog';
import { listWaypoints } from '../src/domain/voyage';
import { getActiveVoyage, listSavedVoyages } from '../src/store/voyageList';
import { IPAD_WINDOW, IPHONE_WINDOW, launchApp, pressButton, readSavedStore } from './support/launchApp';
import { buildVirginIslandsWeek } from './support/voyageBuilders';

type LaunchOptions = Parameters<typeof launchApp>[0];

const DETAIL_URL = '/itineraries/british-virgin-islands';
const bundledStops = britishVirginIslands.days.flatMap((day) => day.stops);

async function copyItinerary(options?: LaunchOptions) {
  const { services } = await launchApp({ url: DETAIL_URL, ...options });
  await pressButton('Use as starting plan');
  const store = await readSavedStore(services);
  return { services, store, voyage: getActiveVoyage(store) };
}

function deleteWaypoint(name: RegExp): void {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

describe.each([
  ['iPad', IPAD_WINDOW],
  ['iPhone', IPHONE_WINDOW],
])('itineraries on %s', (_device, window) => {
  it('lists seven destinations', async () => {
    await launchApp({ url: '/itineraries', window });
    expect(screen.getAllByRole('button', { name: /nautical miles from/ })).toHaveLength(7);
  });

  it('opens an itinerary with seven days', async () => {
    await launchApp({ url: '/itineraries', window });
    await pressButton(/^Central Dalmatia/);
    expect(screen.getAllByLabelText(/^Day \d, .* nautical miles/)).toHaveLength(7);
  });

  it('returns to the planner after "Use as starting plan"', async () => {
    await copyItinerary({ window });
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('itinerary detail', () => {
  it('shows distances in statute miles when that unit is set', async () => {
    await launchApp({ url: DETAIL_URL, settings: { unit: 'statute' } });
    // Setting Point to Cane Garden Bay is 23.7 nm direct (27.2 mi), plus the way around the headland.
    expect(screen.getByLabelText(/^Longest day, 2[78]\.\d miles$/)).toBeOnTheScreen();
  });

  it('calculates times at the default speed', async () => {
    await launchApp({ url: DETAIL_URL, settings: { defaultSpeedKnots: 10 } });
    expect(
      screen.getByLabelText(/^Day 5, Cane Garden Bay, 24\.\d nautical miles, 2 hours 2\d minutes/),
    ).toBeOnTheScreen();
  });

  it('selects a pressed day', async () => {
    await launchApp({ url: DETAIL_URL });
    await pressButton(/^Day 3,/);
    expect(screen.getByRole('button', { name: /^Day 3,/ })).toBeSelected();
  });

  it('deselects a day that is pressed again', async () => {
    await launchApp({ url: DETAIL_URL });
    await pressButton(/^Day 3,/);
    await pressButton(/^Day 3,/);
    expect(screen.getByRole('button', { name: /^Day 3,/ })).not.toBeSelected();
  });

  it('goes back to the list when a link opened it', async () => {
    await launchApp({ url: DETAIL_URL });
    await pressButton('Back to Itineraries');
    expect(screen).toHavePathname('/itineraries');
  });

  it('reports an unknown itinerary ID', async () => {
    await launchApp({ url: '/itineraries/atlantis' });
    expect(screen.getByRole('header', { name: 'Itinerary not found' })).toBeOnTheScreen();
  });
});

describe('Use as starting plan', () => {
  it('stores a seven-day voyage named after the destination', async () => {
    const { voyage } = await copyItinerary();
    expect(voyage.name).toBe('British Virgin Islands');
    expect(voyage.days).toHaveLength(7);
  });

  it('copies the notes', async () => {
    const { voyage } = await copyItinerary();
    expect(voyage.days.map(({ note }) => note)).toEqual(britishVirginIslands.days.map(({ notes }) => notes));
  });

  it('copies every stop with its name, position and time ashore', async () => {
    const { voyage } = await copyItinerary();
    expect(listWaypoints(voyage)).toMatchObject(
      bundledStops.map(({ name, lat, lon, stopDurationMinutes }) => ({ name, lat, lon, stopDurationMinutes })),
    );
  });

  it('copies the detours', async () => {
    const { voyage } = await copyItinerary();
    expect(listWaypoints(voyage).map(({ detour }) => detour?.points ?? [])).toEqual(
      bundledStops.map(({ detourPoints }) => detourPoints),
    );
  });

  it('keeps the voyage that was open', async () => {
    const previousVoyage = buildVirginIslandsWeek();
    const { store } = await copyItinerary({ voyages: [previousVoyage] });
    expect(store.voyages.getRecord(previousVoyage.id)).toEqual(previousVoyage);
  });

  it('makes one voyage from a double tap', async () => {
    const { services } = await launchApp({ url: DETAIL_URL });
    const button = screen.getByRole('button', { name: 'Use as starting plan' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listSavedVoyages(await readSavedStore(services))).toHaveLength(1);
  });

  it('makes a voyage that can be edited', async () => {
    const { services } = await copyItinerary();
    deleteWaypoint(/^Waypoint 2, The Indians/);
    const voyage = getActiveVoyage(await readSavedStore(services));
    expect(voyage.days[0]?.waypoints.map(({ name }) => name)).toEqual(['Road Town', 'The Bight']);
  });

  it('leaves the bundled itinerary unchanged when the copy is edited', async () => {
    const expectedJson = JSON.stringify(loadItineraries());
    const { services } = await copyItinerary();
    deleteWaypoint(/^Waypoint 2, The Indians/);
    await readSavedStore(services);
    expect(JSON.stringify(loadItineraries())).toBe(expectedJson);
  });
});
