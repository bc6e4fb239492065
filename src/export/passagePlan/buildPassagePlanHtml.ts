import { buildPlannedDay } from '../../catalog/plannedDay';
import { COASTLINE_CREDIT, DISCLAIMER } from '../../domain/disclaimer';
import type { UnitSystem } from '../../domain/format';
import { buildRoute, type DayRoute, type Voyage } from '../../domain/voyage';
import type { RouteImageOptions } from '../../render/renderRouteImage';
import { buildDaySection } from './daySection';
import { buildMarkup, type Markup } from './markup';
import { buildOverviewSection } from './overviewSection';
import { calculateChartHeight, CONTENT_WIDTH, paginateBlocks, type Block } from './pageLayout';
import type { Section } from './Section';
import { buildStyleSheet, type FontUris } from './styleSheet';
import { buildChartBlock } from './textBlocks';

/** expo-print loads no local files, so fonts and charts are data URIs. */
export type PassagePlanAssets = {
  fontUris: FontUris;
  renderChart: (chart: Pick<RouteImageOptions, 'route' | 'dayRoute' | 'size' | 'unit'>) => Promise<string>;
};

function renderPage(blocks: Block[], pageNumber: number, pageCount: number): Markup {
  return buildMarkup`<section class="page">
    ${blocks.map(({ markup }) => markup)}
    <footer>
      <p><b>${DISCLAIMER.title}.</b> Bearings are true. Times are local. ${COASTLINE_CREDIT}<br />${DISCLAIMER.text}</p>
      <p class="pageNumber">${pageNumber} / ${pageCount}</p>
    </footer>
  </section>`;
}

/** Returns A4 pages: an overview, then each day. `voyage` must have at least one waypoint. */
export async function buildPassagePlanHtml(
  voyage: Voyage,
  unit: UnitSystem,
  assets: PassagePlanAssets,
): Promise<string> {
  const route = buildRoute(voyage.days);
  const days = route.days.map((dayRoute) => buildPlannedDay(dayRoute, voyage));

  async function paginateSection({ heading, continuationTitle, body }: Section, dayRoute?: DayRoute) {
    if (dayRoute?.stops.length === 0) return paginateBlocks([heading, ...body], continuationTitle);
    const size = { width: CONTENT_WIDTH, height: calculateChartHeight([heading, ...body]) };
    const chart = buildChartBlock(await assets.renderChart({ route, dayRoute, size, unit }), size.height);
    return paginateBlocks([heading, chart, ...body], continuationTitle);
  }

  const pages = await paginateSection(buildOverviewSection(voyage, days, unit));
  for (const day of days) pages.push(...(await paginateSection(buildDaySection(day, unit), day)));

  return buildMarkup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${voyage.name}</title>
        ${buildStyleSheet(assets.fontUris)}
      </head>
      <body>
        ${pages.map((blocks, index) => renderPage(blocks, index + 1, pages.length))}
      </body>
    </html>`.source;
}
