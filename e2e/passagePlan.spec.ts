import { buildLoopVoyage } from '../test/support/voyageBuilders';
import { exportPassagePlanHtml } from './support/passagePlan';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';

test('no page of a day with 60 waypoints overflows its sheet of paper', async ({ page, context }) => {
  await openPreview(page, { voyages: [buildLoopVoyage({ waypointCount: 60 }, { startDate: '2027-01-16' })] });
  const html = await exportPassagePlanHtml(page);

  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(await printPage.locator('.page').count());
});
