import type { Page } from '@playwright/test';
import { buildVirginIslandsWeek } from '../test/support/voyageBuilders';
import { getButton, moveSheet } from './support/planner';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
// These reach 44 points through hitSlop, which has no box in a browser.
const LABELS_WITH_HIT_SLOP = /^(Rename voyage,|Change start date,)/;

async function listFaultyControls(page: Page) {
  const controls = page.getByRole('button').or(page.getByRole('radio'));
  await controls.last().waitFor();
  const measurements = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      label: ariaLabel ?? '',
      size: Math.min(offsetWidth, offsetHeight),
    })),
  );
  return measurements.filter(
    ({ label, size }) => label === '' || (size < MIN_TARGET_SIZE && !LABELS_WITH_HIT_SLOP.test(label)),
  );
}

for (const path of ['/voyages', '/itineraries', '/share', '/settings']) {
  test(`every control of ${path} has a label and a 44-point target`, async ({ page }) => {
    await openPreview(page, { path, voyages: [buildVirginIslandsWeek()] });
    expect(await listFaultyControls(page)).toEqual([]);
  });
}

test('every control of the planner and the waypoint sheet has a label and a 44-point target', async ({ page }) => {
  await openPreview(page, { voyages: [buildVirginIslandsWeek()], selectedDayNumber: 3 });
  await moveSheet(page, 'Full height');
  expect(await listFaultyControls(page)).toEqual([]);
  await getButton(page, /^Waypoint 6,/).click();
  expect(await listFaultyControls(page)).toEqual([]);
});
