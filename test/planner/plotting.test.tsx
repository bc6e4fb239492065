import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import MapView from 'react-native-maps';
import { AppleMap } from '../../src/device/map/AppleMap';
import { listWaypoints } from '../../src/domain/voyage';
import {
  countMapPins,
  dragPin,
  getLastMapRegion,
  getMapPin,
  listMapLegLabels,
  panMapTo,
  stubMapCommands,
  tapMap,
} from '../support/appleMap';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, changeAppState, IPHONE_WINDOW, pressButton, startApp } from '../support/launchApp';
import {
  buildSeaPosition,
  forceQuitAndRelaunch,
  getWaypointRow,
  isInsideRegion,
  launchPlanner,
  readSavedVoyage,
  releaseSlider,
  slideSpeed,
  typeText,
  withinDayCard,
} from '../support/planner';
import { buildLoopVoyage, buildVoyage } from '../support/voyageBuilders';

// 10.0 nm apart, in view of the first launch's camera.
const SOUTH_TAP = { lat: 18.36, lon: -64.68 };
const NORTH_TAP = { lat: 18.5266, lon: -64.68 };

/** Days of 10, 20 and 30 nm. */
const buildThreeDayVoyage = (fields) =>
  buildVoyage(
    [[0, 10], [30], [60]].map((day) => day.map((northingNm) => buildSeaPosition(northingNm))),
    fields,
  );

describe('a fresh install', () => {
  async function startFreshInstall() {
    stubMapCommands();
    return startApp(createTestServices());
  }

  it('shows the disclaimer', async () => {
    await startFreshInstall();
    expect(screen.getByText('not for navigation')).toBeOnTheScreen();
  });

  it('opens an untitled voyage whose Day 1 has no legs', async () => {
    await startFreshInstall();
    await pressButton('I understand');
    expect(screen.getByText('Untitled voyage')).toBeOnTheScreen();
    expect(screen.getByTestId('day-card')).toHaveTextContent(/Day 1No legs yet/);
  });
});

describe('tapping the chart', () => {
  it('lists each tap as a waypoint', async () => {
    await launchPlanner();
    await tapMap(SOUTH_TAP);
    await tapMap(NORTH_TAP);
    expect(
      withinDayCard()
        .getAllByText(/^WP/)
        .map(({ props }) => props.children),
    ).toEqual(['WP 1', 'WP 2']);
  });

  it('labels the leg with its distance and bearing', async () => {
    await launchPlanner();
    await tapMap(SOUTH_TAP);
    await tapMap(NORTH_TAP);
    expect(listMapLegLabels()).toEqual(['10.0 nm · 000°']);
  });

  it("starts a new day's first leg at the previous day's last waypoint", async () => {
    await launchPlanner({ voyages: [buildVoyage([[0, 5, 10].map((northingNm) => buildSeaPosition(northingNm))])] });
    await pressButton('Add day');
    await tapMap(buildSeaPosition(17));
    expect(getWaypointRow(3)).toHaveAccessibleName('Waypoint 3, WP 3, start of day 2');
    expect(getWaypointRow(4)).toHaveAccessibleName(/7.0 nautical miles/);
  });

  it('refuses a 101st waypoint with a message', async () => {
    await launchPlanner({ voyages: [buildLoopVoyage({ waypointCount: 100, dayCount: 14 })] });
    await tapMap({ lat: 18.47, lon: -64.58 });
    expect(screen.getByText('Waypoint limit reached (100)')).toBeOnTheScreen();
    expect(countMapPins()).toBe(100);
  });

  it('measures a leg across the antimeridian the short way', async () => {
    await launchPlanner({ voyages: [buildVoyage([[{ lat: -16.8, lon: 179.9 }]])] });
    await tapMap({ lat: -16.7, lon: -179.85 });
    expect(withinDayCard().getByText('15.6 nm · 067°')).toBeOnTheScreen();
  });
});

it('moves a dragged pin and adds none', async () => {
  const { services } = await launchPlanner({ voyages: [buildVoyage([[SOUTH_TAP]])] });
  await dragPin(1, NORTH_TAP);
  expect(listWaypoints(await readSavedVoyage(services))).toMatchObject([NORTH_TAP]);
});

describe('the speed slider', () => {
  it('re-times every day before it is released', async () => {
    await launchPlanner({ voyages: [buildThreeDayVoyage({ speedKnots: 5 })] });
    slideSpeed(10);
    const dayTimes = within(screen.getByTestId('day-list')).getAllByText(/^\d h \d+ m$/);
    expect(dayTimes.map(({ props }) => props.children)).toEqual(['1 h 0 m', '2 h 0 m', '3 h 0 m']);
  });

  it('makes one undo step of a gesture', async () => {
    const { services } = await launchPlanner({ voyages: [buildThreeDayVoyage({ speedKnots: 5 })] });
    slideSpeed(5.5, 6, 6.5);
    releaseSlider(6.5);
    await pressButton('Undo last edit');
    expect((await readSavedVoyage(services)).speedKnots).toBe(5);
  });

  it('renders no chart component', async () => {
    const recordRender = jest.fn();
    const OnlineMap = (props) => (
      <Profiler id="chart" onRender={recordRender}>
        <AppleMap {...props} />
      </Profiler>
    );
    await launchPlanner({ voyages: [buildThreeDayVoyage()], services: { ...createTestServices(), OnlineMap } });
    recordRender.mockClear();
    slideSpeed(7, 8);
    releaseSlider(8);
    expect(recordRender).not.toHaveBeenCalled();
  });
});

describe('statute units', () => {
  it('show a 10 nm leg as 11.5 mi', async () => {
    await launchPlanner({ voyages: [buildThreeDayVoyage()], settings: { unit: 'statute' } });
    expect(withinDayCard().getByText('11.5 mi · 000°')).toBeOnTheScreen();
  });

  it('change distance and speed but not time', async () => {
    await launchPlanner({
      voyages: [buildVoyage([[buildSeaPosition(0), buildSeaPosition(12)]])],
      settings: { unit: 'statute' },
    });
    expect(screen.getByTestId('side-panel')).toHaveTextContent(/13\.8 mi.*2 h 0 m.*6\.9 mph/);
  });
});

describe('the camera', () => {
  it("fits only the tapped day's route", async () => {
    const voyage = buildThreeDayVoyage();
    await launchPlanner({ voyages: [voyage] });
    await pressButton(/^Day 2/);
    expect(listWaypoints(voyage).map((waypoint) => isInsideRegion(getLastMapRegion(), waypoint))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it.each([
    [false, 1200],
    [true, 0],
  ])('with Reduce Motion %s, flies in over %d ms', async (isMotionReduced, expectedDurationMs) => {
    const services = createTestServices();
    services.displaySettings.setValue({ isMotionReduced, isTransparencyReduced: false });
    await launchPlanner({ voyages: [buildThreeDayVoyage()], services });
    expect(MapView.prototype.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), expectedDurationMs);
  });

  it('moves to a chosen cruising ground', async () => {
    await launchPlanner();
    fireEvent.press(screen.getByRole('radio', { name: 'Dalmatia' }));
    expect(isInsideRegion(getLastMapRegion(), { lat: 43.5, lon: 16.43 })).toBe(true);
  });
});

describe('after a force-quit', () => {
  const positions = Array.from({ length: 12 }, (_, index) => buildSeaPosition(5 * index));
  const listPinPositions = () =>
    positions
      .map((_, index) => getMapPin(index + 1).props.coordinate)
      .map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }));

  async function plotTwoDaysAndRelaunch() {
    const { services } = await launchPlanner();
    for (const position of positions.slice(0, 11)) await tapMap(position);
    await pressButton('Add day');
    await tapMap(positions[11]);
    await advanceTime(500);
    await forceQuitAndRelaunch(services);
  }

  it('twelve waypoints keep their order', async () => {
    await plotTwoDaysAndRelaunch();
    expect(listPinPositions()).toEqual(positions);
  });

  it('the days and the selected day are restored', async () => {
    await plotTwoDaysAndRelaunch();
    expect(screen.getByRole('button', { name: /^Day 1, 10 legs/ })).toBeCollapsed();
    expect(screen.getByRole('button', { name: /^Day 2, 1 leg/ })).toBeExpanded();
  });

  it('the camera is on the voyage although it was left on the Virgin Islands', async () => {
    await plotTwoDaysAndRelaunch();
    expect(positions.filter((position) => !isInsideRegion(getLastMapRegion(), position))).toEqual([]);
  });

  it('a camera that shows part of the voyage is restored', async () => {
    const { services } = await launchPlanner({ voyages: [buildThreeDayVoyage()] });
    await panMapTo({ latitude: 30.75, longitude: -40, latitudeDelta: 0.09, longitudeDelta: 0.1 });
    await advanceTime(500);
    await forceQuitAndRelaunch(services);
    expect(getLastMapRegion()).toMatchObject({ latitude: expect.closeTo(30.75), longitudeDelta: expect.closeTo(0.1) });
  });

  it('an edit made just before the app became inactive is kept', async () => {
    const { services } = await launchPlanner();
    await tapMap(SOUTH_TAP);
    await changeAppState('inactive');
    await forceQuitAndRelaunch(services);
    expect(countMapPins()).toBe(1);
  });
});

it('keeps an open sheet and its text when the window narrows', async () => {
  await launchPlanner({ voyages: [buildThreeDayVoyage()] });
  await pressButton(/^Waypoint 2,/);
  typeText('Waypoint name', 'Lunch');
  await act(async () => Dimensions.set({ window: IPHONE_WINDOW, screen: IPHONE_WINDOW }));
  expect(screen.queryByTestId('side-panel', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByLabelText('Waypoint name')).toHaveDisplayValue('Lunch');
});

it('keeps the framed day in view when the window narrows', async () => {
  await launchPlanner({ voyages: [buildThreeDayVoyage()] });
  await pressButton(/^Day 2/);
  await act(async () => Dimensions.set({ window: { ...IPHONE_WINDOW, width: 320 }, screen: IPHONE_WINDOW }));
  expect(isInsideRegion(getLastMapRegion(), buildSeaPosition(20))).toBe(true);
});
