import {
  areRectsOverlapping,
  convertScreenToCoordinate,
  createViewport,
  getRectCenter,
  type Camera,
} from '../../domain/geo';
import { containsRect } from '../rects';
import { listLineBreaks } from './labelText';
import { layoutLettering, type LetteringOptions } from './layoutLettering';

const SIZE = { width: 1000, height: 800 };
const VIRGIN_ISLANDS = { lat: 18.45, lon: -64.58, zoom: 11 };

function layoutLabels(camera: Camera, options: Partial<LetteringOptions> = {}) {
  return layoutLettering({
    viewport: createViewport(camera, SIZE),
    obstacles: [],
    routePaths: [],
    printedNames: [],
    ...options,
  });
}

describe('layoutLettering', () => {
  it('puts the name of a large island on the island', () => {
    expect(layoutLabels(VIRGIN_ISLANDS)).toContainEqual(
      expect.objectContaining({ lines: ['TORTOLA'], isOnLand: true }),
    );
  });

  it('puts the name of a small island in the water', () => {
    expect(layoutLabels(VIRGIN_ISLANDS)).toContainEqual(
      expect.objectContaining({ name: 'Peter Island', isOnLand: false }),
    );
  });

  it.each([11, 11.5, 12])('does not put a name beside a neighbouring island at zoom %d', (zoom) => {
    // The camera is on Little Jost Van Dyke, whose west end is at 64.727° W. Jost Van Dyke lies west of that.
    const camera = { lat: 18.454, lon: -64.7193, zoom };
    const eastOfIsland = { x: 510, y: 0, width: 490, height: 800 };
    const longitudes = layoutLabels(camera, { printedNames: ['Jost Van Dyke'], obstacles: [eastOfIsland] })
      .filter(({ name }) => name === 'Little Jost Van Dyke')
      .map(({ rect }) => convertScreenToCoordinate(getRectCenter(rect), createViewport(camera, SIZE)).lon);
    expect(longitudes.filter((lon) => lon < -64.74)).toEqual([]);
  });

  it('names bays at a close zoom', () => {
    expect(layoutLabels({ ...VIRGIN_ISLANDS, zoom: 12.5 }).map((label) => label.kind)).toContain('bay');
  });

  it('names nothing outside the regions', () => {
    expect(layoutLabels({ lat: 50.2, lon: -5, zoom: 10 })).toEqual([]);
  });

  it('omits a name that the chart already shows', () => {
    const labels = layoutLabels(VIRGIN_ISLANDS, { printedNames: ['Tortola'] });
    expect(labels.map((label) => label.name)).not.toContain('Tortola');
  });

  it('keeps clear of obstacles', () => {
    const obstacle = { x: 300, y: 300, width: 400, height: 300 };
    const labels = layoutLabels(VIRGIN_ISLANDS, { obstacles: [obstacle] });
    expect(labels.filter((label) => areRectsOverlapping(label.rect, obstacle))).toEqual([]);
  });

  it('keeps clear of a route', () => {
    const labels = layoutLabels(VIRGIN_ISLANDS, {
      routePaths: [
        [
          { x: 440, y: -9000 },
          { x: 440, y: 9000 },
        ],
      ],
    });
    expect(labels.filter(({ rect }) => rect.x < 440 && rect.x + rect.width > 440)).toEqual([]);
  });

  it('stays within bounds', () => {
    const bounds = { x: 0, y: 0, width: 560, height: 800 };
    expect(layoutLabels(VIRGIN_ISLANDS, { bounds }).filter((label) => !containsRect(bounds, label.rect))).toEqual([]);
  });
});

describe('listLineBreaks', () => {
  it('breaks a name where the lines are most equal', () => {
    expect(listLineBreaks('Little Jost Van Dyke')).toEqual([['Little Jost Van Dyke'], ['Little Jost', 'Van Dyke']]);
  });
});
