import { routeAllLegs } from '../../test/support/routeAllLegs';
import { buildLoopVoyage, buildVirginIslandsWeek, buildVoyage } from '../../test/support/voyageBuilders';
import { getButton } from '../support/planner';
import { openPreview, setConnectivity } from '../support/preview';
import { captureScreenshot, test } from './capture';

test('detours and lettering', async ({ page }) => {
  await openPreview(page, { voyages: [routeAllLegs(buildVirginIslandsWeek())], selectedDayNumber: 3 });
  await captureScreenshot(page, 'chart-week');
  await getButton(page, /^Day 3/)
    .first()
    .click();
  await captureScreenshot(page, 'chart-day');
  await page.getByTestId('pin-6').click();
  await captureScreenshot(page, 'chart-active-pin');
});

test('legs over land in the Abacos', async ({ page }) => {
  const marshHarbour = { name: 'Marsh Harbour', lat: 26.549, lon: -77.06 };
  const voyage = buildVoyage([
    [marshHarbour, { name: 'Great Guana Cay', lat: 26.668, lon: -77.122 }],
    [
      { name: 'Hope Town', lat: 26.538, lon: -76.966 },
      { name: 'Little Harbour', lat: 26.33, lon: -76.998 },
    ],
    [marshHarbour],
  ]);
  await openPreview(page, { voyages: [voyage], selectedDayNumber: 3 });
  await captureScreenshot(page, 'chart-abacos');
});

test('100 waypoints', async ({ page }) => {
  const voyage = buildLoopVoyage({ waypointCount: 100, dayCount: 7, center: { lat: 43.2, lon: 16.5 }, radiusDeg: 0.4 });
  await openPreview(page, { voyages: [voyage], selectedDayNumber: 7 });
  await captureScreenshot(page, 'chart-100-waypoints');
});

test('outside the regions', async ({ page }) => {
  const voyage = buildVoyage([
    [
      { lat: 50.14, lon: -5.03 },
      { lat: 49.92, lon: -5.15 },
      { lat: 50.1, lon: -5.52 },
    ],
  ]);
  await openPreview(page, { voyages: [voyage] });
  await captureScreenshot(page, 'chart-cornwall-online');
  await setConnectivity(page, false);
  await page.getByText('Chart unavailable offline here').waitFor();
  await captureScreenshot(page, 'chart-cornwall-offline');
});

test('across the antimeridian', async ({ page }) => {
  const voyage = buildVoyage([
    [
      { lat: -16.9, lon: 179.3 },
      { lat: -16.8, lon: 179.9 },
      { lat: -16.6, lon: -179.85 },
    ],
  ]);
  await openPreview(page, { voyages: [voyage] });
  await captureScreenshot(page, 'chart-fiji');
});

test('world scale', async ({ page }) => {
  const voyage = buildVoyage([
    [
      { name: 'Gibraltar', lat: 36.1, lon: -5.4 },
      { name: 'Mindelo', lat: 16.9, lon: -25 },
      { name: 'Rodney Bay', lat: 14.08, lon: -60.96 },
    ],
  ]);
  await openPreview(page, { voyages: [voyage] });
  await captureScreenshot(page, 'chart-world');
});
