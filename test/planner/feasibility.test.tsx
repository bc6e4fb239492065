import { fireEvent, screen } from 'expo-router/testing-library';
import { buildRoute, listWaypoints, setAllDepartures } from '../../src/domain/voyage';
import { dragPin, tapPin } from '../support/appleMap';
import { advanceTime, pressButton } from '../support/launchApp';
import {
  buildSeaPosition,
  forceQuitAndRelaunch,
  getWaypointRow,
  launchPlanner,
  readSavedVoyage,
  slideSpeed,
  withinDayCard,
} from '../support/planner';
import { routeAllLegs } from '../support/routeAllLegs';
import { chooseMenuItem } from '../support/systemDialogs';
import { buildVirginIslandsWeek, buildVoyage } from '../support/voyageBuilders';

const MESH_BUILD_DELAY_MS = 50;

describe('daylight', () => {
  // A 12 nm leg that ends at Split, where the sun sets at 18:15 on 2027-03-27.
  const legToSplit = [
    { lat: 43.30013, lon: 16.43 },
    { lat: 43.5, lon: 16.43 },
  ];
  const buildVoyageDepartingAt = (hour) =>
    setAllDepartures(buildVoyage([legToSplit, []], { startDate: '2027-03-27' }), hour * 60);
  const pickDate = (testId, timestamp) =>
    fireEvent(screen.getByTestId(testId), 'change', { nativeEvent: { timestamp } });

  it('appears once a start date is picked', async () => {
    await launchPlanner({ voyages: [buildVoyage([legToSplit])] });
    await pressButton('Add a start date');
    pickDate('date-picker', Date.UTC(2027, 2, 27, 12));
    await pressButton('Done');
    expect(screen.getByText('Arrive 11:30 · sunset 18:15')).toBeOnTheScreen();
  });

  it('warns of an arrival after sunset', async () => {
    await launchPlanner({ voyages: [buildVoyageDepartingAt(17)] });
    expect(screen.getByText('45 min after sunset')).toBeOnTheScreen();
  });

  it.each([
    [17, 'After sunset'],
    [4, 'Before sunrise'],
  ])('warns of a departure at %d:00 on a collapsed day', async (hour, expectedText) => {
    await launchPlanner({ voyages: [buildVoyageDepartingAt(hour)], selectedDayNumber: 2 });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the slider before it is released', async () => {
    await launchPlanner({ voyages: [buildVoyageDepartingAt(17)] });
    slideSpeed(8);
    expect(screen.getByText('15 min after sunset')).toBeOnTheScreen();
  });

  it('leads from the warning to an earlier departure', async () => {
    await launchPlanner({ voyages: [buildVoyageDepartingAt(17)] });
    await pressButton('45 minutes after sunset');
    pickDate('time-picker', Date.UTC(2000, 0, 1, 14, 0));
    await pressButton('Done');
    expect(screen.getByText('Arrive 16:00 · sunset 18:15')).toBeOnTheScreen();
  });
});

it('delays the next arrival by the time ashore', async () => {
  await launchPlanner({ voyages: [buildVoyage([[0, 6, 12].map((northingNm) => buildSeaPosition(northingNm))])] });
  await tapPin(2);
  fireEvent.press(screen.getByRole('radio', { name: '2 hours' }));
  await pressButton('Save');
  expect(getWaypointRow(3)).toHaveAccessibleName(/arrive 13:30$/);
});

describe('the return to base', () => {
  const voyages = [buildVoyage([[buildSeaPosition(0), buildSeaPosition(4.2)]])];

  it('gives the distance that remains', async () => {
    await launchPlanner({ voyages });
    expect(screen.getByText('Ends 4.2 nm from base')).toBeOnTheScreen();
  });

  it('is added in one tap', async () => {
    await launchPlanner({ voyages });
    await pressButton('Return to base');
    expect(screen.getByText('Ends at base')).toBeOnTheScreen();
  });
});

describe('land', () => {
  // 2.5 nm apart across Tortola, and about 12.5 nm by water.
  const roadTown = { lat: 18.4235, lon: -64.6165 };
  const caneGardenBay = { lat: 18.428, lon: -64.661 };
  const inlandBrac = { lat: 43.32, lon: 16.63 };
  const splitHarbour = { lat: 43.502, lon: 16.435 };
  const tortolaCrossing = buildVoyage([[roadTown, caneGardenBay]]);
  const detourText = /^≈ 12\.\d nm · 276° · around land$/;

  async function pressRouteAroundLand() {
    await pressButton('Route around land');
    await advanceTime(MESH_BUILD_DELAY_MS);
  }

  it('is reported on the leg that crosses it', async () => {
    await launchPlanner({ voyages: [tortolaCrossing] });
    expect(withinDayCard().getByText('Leg crosses land')).toBeOnTheScreen();
  });

  it('is routed around, with a caveat', async () => {
    await launchPlanner({ voyages: [tortolaCrossing] });
    await pressRouteAroundLand();
    expect(withinDayCard().getByText(detourText)).toBeOnTheScreen();
    expect(screen.getByText('Estimated around land. Reefs and depths not checked.')).toBeOnTheScreen();
  });

  it("shows a busy state before it builds a region's mesh", async () => {
    // Meshes are cached per module, so no other test of this file may route in the Seychelles.
    const maheCrossing = [
      { lat: -4.64, lon: 55.49 },
      { lat: -4.61, lon: 55.42 },
    ];
    await launchPlanner({ voyages: [buildVoyage([maheCrossing])] });
    fireEvent.press(screen.getByRole('button', { name: 'Route around land' }));
    expect(screen.getByText('Finding a way around land…')).toBeOnTheScreen();
    await advanceTime(MESH_BUILD_DELAY_MS);
  });

  it('is routed around on every day at once', async () => {
    await launchPlanner({ voyages: [buildVirginIslandsWeek()] });
    await pressButton('Voyage menu');
    await chooseMenuItem('Route all legs around land');
    await advanceTime(MESH_BUILD_DELAY_MS);
    expect(screen.queryAllByText('Leg crosses land')).toEqual([]);
  });

  it('leaves the voyage unchanged when a waypoint is far inland', async () => {
    const voyage = buildVoyage([[splitHarbour, inlandBrac]]);
    const { services } = await launchPlanner({ voyages: [voyage] });
    await pressRouteAroundLand();
    expect(screen.getByText('A waypoint is too far inland to route from')).toBeOnTheScreen();
    expect(await readSavedVoyage(services)).toEqual(voyage);
  });

  it('is not checked outside the regions, and the day says so', async () => {
    await launchPlanner({ voyages: [buildVoyage([[buildSeaPosition(0), buildSeaPosition(5)]])] });
    expect(screen.getByText('Land is not checked outside or between the 16 cruising grounds.')).toBeOnTheScreen();
  });

  describe('a detour', () => {
    it('is made straight again from the waypoint sheet', async () => {
      await launchPlanner({ voyages: [routeAllLegs(tortolaCrossing)] });
      await tapPin(2);
      await pressButton('Make leg straight');
      expect(withinDayCard().getByText('2.5 nm · 276°')).toBeOnTheScreen();
    });

    it('follows a dragged end', async () => {
      const brewersBay = { lat: 18.447, lon: -64.652 };
      const { services } = await launchPlanner({ voyages: [routeAllLegs(tortolaCrossing)] });
      await dragPin(2, brewersBay);
      expect(listWaypoints(await readSavedVoyage(services))[1].detour.to).toEqual(brewersBay);
    });

    it('comes back with the one undo step of the drag', async () => {
      const voyage = routeAllLegs(tortolaCrossing);
      const { services } = await launchPlanner({ voyages: [voyage] });
      await dragPin(2, { lat: 18.447, lon: -64.652 });
      await pressButton('Undo last edit');
      expect(await readSavedVoyage(services)).toEqual(voyage);
    });

    it('becomes straight, with a message, when its end leaves the region', async () => {
      const { services } = await launchPlanner({ voyages: [routeAllLegs(tortolaCrossing)] });
      await dragPin(2, buildSeaPosition(0));
      expect(screen.getByText(/The leg is now straight/)).toBeOnTheScreen();
      expect(buildRoute((await readSavedVoyage(services)).days).legs[0].isDetour).toBe(false);
    });

    it('survives a relaunch', async () => {
      const { services } = await launchPlanner({ voyages: [tortolaCrossing] });
      await pressRouteAroundLand();
      await advanceTime(500);
      await forceQuitAndRelaunch(services);
      expect(withinDayCard().getByText(detourText)).toBeOnTheScreen();
    });
  });
});
