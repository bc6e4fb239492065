import { buildLoopVoyage, buildVirginIslandsWeek, buildVoyage } from '../../../test/support/voyageBuilders';
import type { UnitSystem } from '../../domain/format';
import type { Voyage } from '../../domain/voyage';
import { buildPassagePlanHtml } from './buildPassagePlanHtml';

const ASSETS = { fontUris: { upright: 'data:,', italic: 'data:,' }, renderChart: async () => 'data:,' };
// 0.2 degrees of latitude apart, which is 12.0 nm, in open water north of Tortola.
const SOUTH_MARK = { name: 'South', lat: 18.55, lon: -64.6 };
const NORTH_MARK = { name: 'North', lat: 18.75, lon: -64.6 };
const ROAD_TOWN = { name: 'Road Town', lat: 18.4205, lon: -64.6125 };
const DETOUR = { from: ROAD_TOWN, to: SOUTH_MARK, points: [{ lat: 18.42, lon: -64.5 }] };
const DETOUR_VOYAGE = buildVoyage([[ROAD_TOWN, { ...SOUTH_MARK, detour: DETOUR }]]);

/** Returns the content of each page without its tags. Entities stay encoded. */
async function listPageTexts(voyage: Voyage, unit: UnitSystem = 'nautical'): Promise<string[]> {
  const [, ...pages] = (await buildPassagePlanHtml(voyage, unit, ASSETS)).split('<section class="page">');
  return pages.map((page) => page.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
}

describe('pages', () => {
  it('has an overview and one page per day', async () => {
    expect(await listPageTexts(buildVirginIslandsWeek())).toHaveLength(8);
  });

  it('prints the disclaimer on every page', async () => {
    const pages = await listPageTexts(buildLoopVoyage({ waypointCount: 60 }));
    expect(pages.filter((page) => !page.includes('For planning, not for navigation'))).toEqual([]);
  });

  it('lists each of 60 waypoints once', async () => {
    const pages = await listPageTexts(buildLoopVoyage({ waypointCount: 60 }));
    expect(pages.join('').match(/WP \d+ (Leg crosses land )?18°/g)).toHaveLength(60);
  });

  it('repeats the table header where a day continues', async () => {
    const pages = await listPageTexts(buildLoopVoyage({ waypointCount: 60 }));
    expect(pages[2]).toContain('Day 1 · continued No. Waypoint Position');
  });

  it('says where the boat lies on a lay day', async () => {
    const pages = await listPageTexts(buildVoyage([[SOUTH_MARK, NORTH_MARK], [], [SOUTH_MARK]]));
    expect(pages[2]).toContain('Lay day at North');
  });
});

describe('figures', () => {
  it("lists a stop's position, bearing, distance, arrival, time ashore and departure", async () => {
    const voyage = buildVoyage([[SOUTH_MARK, { ...NORTH_MARK, stopDurationMinutes: 60 }, SOUTH_MARK]]);
    expect((await listPageTexts(voyage))[1]).toContain(
      'North 18° 45.000′ N 064° 36.000′ W 000° 12.0 nm 11:30 1 h 12:30',
    );
  });

  it('follows the unit setting', async () => {
    const [overview] = await listPageTexts(buildVoyage([[SOUTH_MARK, NORTH_MARK]]), 'statute');
    expect(overview).toContain('6.9 mph Test voyage 13.8 mi 2 h 0 m');
  });

  it("gives the sunset in the route's time zone", async () => {
    expect((await listPageTexts(buildVirginIslandsWeek()))[3]).toMatch(/Sunset 18:0\d/);
  });
});

describe('warnings', () => {
  it('marks a leg that crosses land', async () => {
    expect((await listPageTexts(buildVoyage([[ROAD_TOWN, SOUTH_MARK]])))[1]).toContain('South Leg crosses land');
  });

  it('explains a detour', async () => {
    expect((await listPageTexts(DETOUR_VOYAGE))[1]).toContain('≈ Estimated around land');
  });

  it('marks the distance of a day with a detour as an estimate in the overview', async () => {
    expect((await listPageTexts(DETOUR_VOYAGE))[0]).toMatch(/≈ [\d.]+ nm/);
  });

  it('says where land is not checked', async () => {
    const pages = await listPageTexts(buildLoopVoyage({ waypointCount: 3, center: { lat: 50, lon: -4 } }));
    expect(pages[1]).toContain('Land is not checked');
  });

  it('warns of an arrival after sunset', async () => {
    const voyage = buildVoyage([[SOUTH_MARK, NORTH_MARK, SOUTH_MARK]], { speedKnots: 2, startDate: '2027-01-16' });
    expect((await listPageTexts(voyage))[1]).toMatch(/Arrives 3 h \d+ min after sunset/);
  });
});

describe("the user's text", () => {
  it("prints a day's note", async () => {
    expect((await listPageTexts(buildVirginIslandsWeek()))[3]).toContain('Reach the Baths early for a mooring.');
  });

  it('is escaped', async () => {
    const name = "Foxy's & <Taboo>";
    const html = await buildPassagePlanHtml(
      buildVoyage([[SOUTH_MARK, { ...NORTH_MARK, name }]], { name }),
      'nautical',
      ASSETS,
    );
    expect(html).toContain("Foxy's &amp; &lt;Taboo&gt;");
    expect(html).not.toContain('<Taboo>');
  });
});
