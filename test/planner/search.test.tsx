import { fireEvent, screen } from 'expo-router/testing-library';
import { listWaypoints } from '../../src/domain/voyage';
import { getLastMapRegion } from '../support/appleMap';
import { pressButton } from '../support/launchApp';
import { isInsideRegion, launchPlanner, readSavedNamesByDay, readSavedVoyage, typeText } from '../support/planner';
import { buildLoopVoyage } from '../support/voyageBuilders';

async function launchSearch(query, options) {
  const app = await launchPlanner(options);
  await pressButton('Search places');
  typeText('Place or position', query);
  return app;
}

it('moves the chart to a result', async () => {
  await launchSearch('komiza');
  await pressButton(/^Show Komiža, Harbour/);
  expect(isInsideRegion(getLastMapRegion(), { lat: 43.043, lon: 16.087 })).toBe(true);
});

it('moves the chart to a cruising ground', async () => {
  await launchSearch('gocek');
  await pressButton(/^Show Göcek & Marmaris/);
  expect(isInsideRegion(getLastMapRegion(), { lat: 36.75, lon: 28.94 })).toBe(true);
});

it('plans several days without closing', async () => {
  const { services } = await launchSearch('komiza');
  await pressButton(/^Add Komiža, Harbour/);
  await pressButton('Next day');
  typeText('Place or position', 'maslinica');
  await pressButton(/^Add Maslinica, Harbour/);
  expect(await readSavedNamesByDay(services)).toEqual([['Komiža'], ['Maslinica']]);
});

it('suggests places near the last stop while the field is empty', async () => {
  await launchSearch('hvar');
  await pressButton(/^Add Hvar, Harbour/);
  expect(screen.getByRole('button', { name: /^Add Palmižana/ })).toBeOnTheScreen();
});

it('adds a typed position', async () => {
  const { services } = await launchSearch('43 30.0 N 16 15.0 E');
  await pressButton(/^Add 43° 30.000′ N/);
  expect(listWaypoints(await readSavedVoyage(services))).toMatchObject([{ lat: 43.5, lon: 16.25, name: null }]);
});

it('applies the waypoint limit', async () => {
  await launchSearch('komiza', { voyages: [buildLoopVoyage({ waypointCount: 100, dayCount: 14 })] });
  await pressButton(/^Add Komiža, Harbour/);
  expect(screen.getByText('Waypoint limit reached (100)', { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([
  ['Atlantis', 'No places match “Atlantis”'],
  ['43.5', /^Type latitude, then longitude/],
  ['93.5, 16', 'Latitude must be between 90° S and 90° N.'],
])('explains why "%s" has no result', async (query, expectedMessage) => {
  await launchSearch(query);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('reports an unreadable position once it is submitted', async () => {
  await launchSearch('43.5');
  fireEvent(screen.getByLabelText('Place or position'), 'submitEditing');
  expect(screen.getByText(/^That position can't be read/)).toBeOnTheScreen();
});
