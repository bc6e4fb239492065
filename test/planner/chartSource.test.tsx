import { act, fireEvent, screen } from 'expo-router/testing-library';
import { CoastlineChart } from '../../src/chart/CoastlineChart';
import { MAP_READY_TIMEOUT_MS } from '../../src/features/planner/chart/useChartSource';
import { OFFLINE_DEBOUNCE_MS, ONLINE_DEBOUNCE_MS } from '../../src/features/planner/chart/useDebouncedConnectivity';
import { getSettings } from '../../src/store/appStore';
import { fireMapEvent, getLastMapRegion, getMapPin, stubMapCommands } from '../support/appleMap';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, IPHONE_WINDOW, launchApp, pressButton, readSavedStore } from '../support/launchApp';
import { buildSeaPosition, launchPlanner } from '../support/planner';
import { buildVoyage } from '../support/voyageBuilders';

const seaVoyage = buildVoyage([[buildSeaPosition(0), buildSeaPosition(10)], [buildSeaPosition(15)]]);
const launchAtSea = () => launchPlanner({ voyages: [seaVoyage], window: IPHONE_WINDOW });
const getShownChartId = () => screen.getByTestId(/^(apple-map|built-in-chart)$/).props.testID;

async function holdConnectivity(services, isOnline, durationMs) {
  await act(async () => services.isOnline.setValue(isOnline));
  await advanceTime(durationMs);
}

function launchOffline(options) {
  const services = createTestServices();
  services.isOnline.setValue(false);
  return launchApp({ services, window: IPHONE_WINDOW, ...options });
}

describe('without a connection', () => {
  it('a first launch shows the built-in chart of a region, with no banner', async () => {
    await launchOffline();
    expect(getShownChartId()).toBe('built-in-chart');
    expect(screen.queryByText('Chart unavailable offline here')).toBeNull();
  });

  it('a banner appears outside the regions', async () => {
    await launchOffline({ voyages: [seaVoyage] });
    expect(screen.getByText('Chart unavailable offline here')).toBeOnTheScreen();
  });

  it('the chart keeps its labels clear of the banner', async () => {
    await launchOffline({ voyages: [seaVoyage] });
    const layout = { x: 0, y: 120, width: 393, height: 60 };
    fireEvent(screen.getByTestId('chart-notices'), 'layout', { nativeEvent: { layout } });
    expect(screen.UNSAFE_getByType(CoastlineChart).props.controlRects).toContainEqual(layout);
  });

  it("Apple's layers are disabled, with the reason", async () => {
    await launchOffline({ voyages: [seaVoyage] });
    await pressButton('Chart layers');
    expect(screen.getByRole('radio', { name: 'Satellite, Needs a connection' })).toBeDisabled();
  });
});

describe('a change of connectivity', () => {
  it("hands Apple's camera to the built-in chart", async () => {
    const { services } = await launchAtSea();
    await pressButton('Select day 2');
    const { lastCameraLat, lastCameraLon, lastCameraZoom } = (await readSavedStore(services)).viewStates.getRecord(
      seaVoyage.id,
    );
    await holdConnectivity(services, false, OFFLINE_DEBOUNCE_MS);
    expect(screen.UNSAFE_getByType(CoastlineChart).props.initialCamera).toEqual({
      lat: lastCameraLat,
      lon: lastCameraLon,
      zoom: lastCameraZoom,
    });
  });

  it("returns to Apple's map at the same region", async () => {
    const { services } = await launchAtSea();
    await pressButton('Select day 2');
    const { latitude, longitudeDelta } = getLastMapRegion();
    await holdConnectivity(services, false, OFFLINE_DEBOUNCE_MS);
    await holdConnectivity(services, true, ONLINE_DEBOUNCE_MS);
    expect(screen.getByTestId('apple-map').props.initialRegion).toMatchObject({
      latitude: expect.closeTo(latitude, 4),
      longitudeDelta: expect.closeTo(longitudeDelta, 4),
    });
  });

  it('is ignored while the connection flaps', async () => {
    const { services } = await launchAtSea();
    const map = screen.getByTestId('apple-map');
    for (const isOnline of [false, true, false, true, false])
      await holdConnectivity(services, isOnline, OFFLINE_DEBOUNCE_MS - 1);
    expect(map).toBeOnTheScreen();
  });

  it('waits for the end of a drag', async () => {
    const { services } = await launchAtSea();
    await fireMapEvent(getMapPin(1), 'dragStart', { coordinate: getMapPin(1).props.coordinate });
    await holdConnectivity(services, false, 3 * OFFLINE_DEBOUNCE_MS);
    expect(getShownChartId()).toBe('apple-map');
  });
});

it("shows the built-in chart when Apple's map is not ready within 10 s", async () => {
  stubMapCommands();
  await launchApp({ voyages: [seaVoyage], window: IPHONE_WINDOW });
  await advanceTime(MAP_READY_TIMEOUT_MS);
  expect(getShownChartId()).toBe('built-in-chart');
});

describe('the layer control', () => {
  async function chooseLayer(name) {
    await pressButton('Chart layers');
    fireEvent.press(screen.getByRole('radio', { name }));
  }

  it("shows Satellite as Apple's hybrid map", async () => {
    await launchAtSea();
    await chooseLayer(/^Satellite/);
    expect(screen.getByTestId('apple-map').props.mapType).toBe('hybrid');
  });

  it('shows the built-in chart while online', async () => {
    await launchAtSea();
    await chooseLayer(/^Chart/);
    expect(getShownChartId()).toBe('built-in-chart');
  });

  it('saves the layer', async () => {
    const { services } = await launchAtSea();
    await chooseLayer(/^Satellite/);
    expect(getSettings(await readSavedStore(services)).chartLayer).toBe('satellite');
  });
});
