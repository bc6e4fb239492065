import { countDifferentPixels, decodeBitmap } from '../../../test/support/pixels';
import { readTestAssetBytes } from '../../../test/support/readTestAssetBytes';
import { buildContent, CARD_VOYAGES, LONGEST_CAPTION } from '../../../test/support/shareCards';
import { buildVirginIslandsWeek, buildVoyage } from '../../../test/support/voyageBuilders';
import { listAdjacentPairs } from '../../domain/collections';
import {
  areRectsOverlapping,
  calculatePointDistance,
  containsPoint,
  getRectCenter,
  interpolatePoint,
  type Point,
} from '../../domain/geo';
import type { Voyage } from '../../domain/voyage';
import { createLandPath } from '../baseChart/createLandPath';
import { convertPathToScreen } from '../projectPath';
import { containsRect } from '../rects';
import { measureText } from '../text';
import { loadTypefaces, type Typefaces } from '../typefaces';
import { fitCaption } from './caption';
import type { CardDesign } from './cardDesign';
import { CARD_THEMES } from './cardThemes';
import { layoutCard, type CardLayout } from './layoutCard';
import { renderCardPng } from './renderCard';

let typefaces: Typefaces;

beforeAll(async () => {
  typefaces = await loadTypefaces(readTestAssetBytes);
});

function buildDesign(voyage: Voyage, fields: Partial<CardDesign> = {}): CardDesign {
  return {
    content: buildContent(voyage),
    theme: CARD_THEMES[0],
    format: 'post',
    hasIllustration: true,
    typefaces,
    ...fields,
  };
}

function buildLayout(voyage: Voyage, fields: Partial<CardDesign> = {}, caption = LONGEST_CAPTION): CardLayout {
  const design = buildDesign(voyage, fields);
  return layoutCard(design, fitCaption(caption, design));
}

/** Returns the pins' centres and 21 points along each segment of the route. */
function sampleRoute({ chart }: CardLayout): Point[] {
  const segments = chart.overlay.lines.flatMap(({ path }) =>
    listAdjacentPairs(convertPathToScreen(path, chart.viewport)),
  );
  const samples = segments.flatMap(([from, to]) =>
    Array.from({ length: 21 }, (_, step) => interpolatePoint(from, to, step / 20)),
  );
  return [...chart.pins.map((pin) => pin.center), ...samples];
}

function getIllustrationSquare({ chart }: CardLayout) {
  if (!chart.illustration) throw new Error('chart.illustration must not be null');
  return chart.illustration.square;
}

function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): [Item, Item] => [first, second]));
}

const FORMATS = ['post', 'story'] as const;
const VOYAGE_CASES = Object.entries(CARD_VOYAGES).flatMap(([name, voyage]) =>
  FORMATS.map((format) => ({ name, voyage, format })),
);
const THEME_CASES = CARD_THEMES.flatMap((theme) => FORMATS.map((format) => ({ theme, format })));

describe.each(VOYAGE_CASES)('layoutCard for $name as a $format', ({ voyage, format }) => {
  let layout: CardLayout;
  beforeAll(() => {
    layout = buildLayout(voyage, { format });
  });

  it('keeps the route on the card and above the panel', () => {
    const area = { x: 24, y: 24, width: 492, height: layout.panel.rect.y - 40 };
    expect(sampleRoute(layout).filter((point) => !containsPoint(area, point))).toEqual([]);
  });

  it('keeps the illustration clear of the route', () => {
    expect(sampleRoute(layout).filter((point) => containsPoint(getIllustrationSquare(layout), point))).toEqual([]);
  });

  it('puts the illustration on water', () => {
    const { x, y } = getRectCenter(getIllustrationSquare(layout));
    expect(createLandPath(layout.chart).contains(x, y)).toBe(false);
  });

  it('overlaps no name, illustration or panel with another', () => {
    const labelRects = [...layout.chart.stopLabels, ...layout.chart.placeLabels].map((label) => label.rect);
    const rects = [...labelRects, getIllustrationSquare(layout), layout.panel.rect];
    expect(listPairs(rects).filter((pair) => areRectsOverlapping(...pair))).toEqual([]);
  });

  it('overlaps no pin with another', () => {
    const overlappingPairs = listPairs(layout.chart.pins).filter(
      ([first, second]) => calculatePointDistance(first.center, second.center) < first.outerRadius + second.outerRadius,
    );
    expect(overlappingPairs).toEqual([]);
  });
});

describe.each(THEME_CASES)('the $theme.name panel of a $format', (fields) => {
  it('holds the widest name without an ellipsis', () => {
    const name = 'W'.repeat(60);
    const texts = buildLayout(buildVirginIslandsWeek({ name }), fields).panel.sections.flatMap(
      (section) => section.texts ?? [],
    );
    const titles = texts.filter(({ runs }) => runs[0]?.text === name);
    const unlimitedLineCounts = titles.map((title) => measureText(typefaces, { ...title, maxLineCount: 8 }).lineCount);
    expect(unlimitedLineCounts).toEqual([titles[0]?.maxLineCount]);
  });

  it('grows upward for a longer caption', () => {
    const shortPanel = buildLayout(CARD_VOYAGES.week, fields, 'Ahoy').panel;
    const longPanel = buildLayout(CARD_VOYAGES.week, fields).panel;
    expect(longPanel.rect.y).toBeLessThan(shortPanel.rect.y);
  });

  it('contains the longest caption', () => {
    const { panel } = buildLayout(CARD_VOYAGES.week, fields);
    expect(containsRect(panel.rect, panel.captionSlot.rect)).toBe(true);
  });
});

describe('layoutCard', () => {
  it('frames the illustration where the chart has no sea', () => {
    const lakeVoyage = buildVoyage([
      [
        { lat: 47.66, lon: 9.19 },
        { lat: 47.54, lon: 9.68 },
      ],
    ]);
    expect(buildLayout(lakeVoyage).chart.illustration?.isOnOpenWater).toBe(false);
  });

  it('shows both numbers of an anchorage that is visited twice', () => {
    const [base, anchorage, lunchStop] = [
      { lat: 10, lon: -40 },
      { lat: 10.2, lon: -40 },
      { lat: 10.2, lon: -39.8 },
    ];
    const { pins } = buildLayout(
      buildVoyage([
        [base, anchorage],
        [lunchStop, anchorage],
      ]),
    ).chart;
    expect(pins.flatMap((pin) => pin.symbol ?? [])).toEqual(['anchor', 1, 2]);
  });

  it('sets the line breaks of a caption as spaces', () => {
    expect(buildLayout(CARD_VOYAGES.week, {}, 'Fair\n\n\nwinds').panel.captionSlot.lineCount).toBe(1);
  });
});

describe('renderCardPng', () => {
  const renderStory = (contentFields = {}, caption = 'Fair winds') => {
    const content = { ...buildContent(CARD_VOYAGES.week, 1), ...contentFields };
    return decodeBitmap(renderCardPng(buildDesign(CARD_VOYAGES.week, { content, format: 'story' }), caption, null));
  };

  it.each([
    ['distance', { distance: '99.9 nm' }, 'Fair winds'],
    ['time on the water', { duration: '9 h 59 m' }, 'Fair winds'],
    ['caption', {}, 'Following seas'],
  ])('draws the %s', (_name, contentFields, caption) => {
    expect(countDifferentPixels(renderStory(contentFields, caption), renderStory())).toBeGreaterThan(1000);
  });
});
