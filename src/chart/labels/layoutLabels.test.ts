import {
  buildScene,
  CHART_SIZE,
  getCoordinateAt,
  matchNumbers,
  OPEN_SEA_VIEWPORT,
} from '../../../test/support/chartScenes';
import { buildLoopVoyage, buildVirginIslandsWeek } from '../../../test/support/voyageBuilders';
import {
  areRectsOverlapping,
  convertCoordinateToScreen,
  createCenteredRect,
  createUniformInsets,
  createViewport,
} from '../../domain/geo';
import { getPinMetrics } from '../pins/pinMetrics';
import type { ChartScene } from '../scene/buildChartScene';
import type { ChartLabel } from './ChartLabel';
import { layoutLabels } from './layoutLabels';

type Options = Partial<Parameters<typeof layoutLabels>[1]>;

const NO_INSETS = createUniformInsets(0);

function listLabels(scene: ChartScene, options: Options = {}) {
  const defaults = { viewport: OPEN_SEA_VIEWPORT, coveredInsets: NO_INSETS, controlRects: [], fontScale: 1 };
  return layoutLabels(scene, { ...defaults, ...options }).labels;
}

const listLegLabels = (scene: ChartScene, options?: Options) =>
  listLabels(scene, options).filter((label) => label.kind === 'leg');
const listNames = (scene: ChartScene) =>
  listLabels(scene).flatMap((label) => (label.kind === 'name' ? label.text : []));

function getLabelRect(label: ChartLabel, viewport = OPEN_SEA_VIEWPORT) {
  const { x, y } = convertCoordinateToScreen(label, viewport);
  return createCenteredRect({ x: x + label.offsetX, y: y + label.offsetY }, label);
}

describe('leg labels', () => {
  const longLeg = buildScene([[getCoordinateAt(100, 200), getCoordinateAt(500, 200)]]);

  it('centres a label on a long leg', () => {
    expect(listLegLabels(longLeg)).toMatchObject([
      matchNumbers({ ...getCoordinateAt(300, 200), offsetX: 0, offsetY: 0 }),
    ]);
  });

  it('puts a label beside a short leg', () => {
    const [label] = listLegLabels(buildScene([[getCoordinateAt(300, 200), getCoordinateAt(300, 270)]]));
    expect(Math.abs(label.offsetX)).toBeGreaterThan(label.width / 2);
  });

  it('labels the visible part of a leg whose ends are off the screen', () => {
    const scene = buildScene([[getCoordinateAt(-600, 200), getCoordinateAt(700, 200)]]);
    expect(listLegLabels(scene)).toMatchObject([matchNumbers(getCoordinateAt(320, 200))]);
  });

  it('moves a label out from under a control', () => {
    const controlRect = { x: 290, y: 150, width: 20, height: 100 };
    const [label] = listLegLabels(longLeg, { controlRects: [controlRect] });
    expect(areRectsOverlapping(getLabelRect(label), controlRect)).toBe(false);
  });

  it('drops the label of a leg under the sheet', () => {
    expect(listLegLabels(longLeg, { coveredInsets: { ...NO_INSETS, bottom: 300 } })).toEqual([]);
  });

  it("drops the label of another day's short leg", () => {
    const scene = buildScene([[getCoordinateAt(300, 200), getCoordinateAt(400, 200)], []], { selectedDayNumber: 2 });
    expect(listLegLabels(scene)).toEqual([]);
  });

  it('drops the label of a leg that its pins hide', () => {
    expect(listLegLabels(buildScene([[getCoordinateAt(300, 200), getCoordinateAt(305, 200)]]))).toEqual([]);
  });

  it('gives another day one pennant', () => {
    const day = [getCoordinateAt(100, 100), getCoordinateAt(500, 100), getCoordinateAt(500, 400)];
    const labels = listLegLabels(buildScene([day, []], { selectedDayNumber: 2 }));
    expect(labels.map((label) => label.pennantDayNumber)).toEqual([1, null]);
  });

  it('keeps a warning label off the line that crosses land', () => {
    const scene = buildScene([
      [
        { lat: 18.38, lon: -64.63 },
        { lat: 18.48, lon: -64.63 },
      ],
    ]);
    const viewport = createViewport({ lat: 18.43, lon: -64.63, zoom: 12 }, CHART_SIZE);
    const [label] = listLegLabels(scene, { viewport });
    expect(label.crossesLand).toBe(true);
    expect(Math.abs(label.offsetX)).toBeGreaterThan(label.width / 2);
  });

  it('labels a leg across the antimeridian at its middle', () => {
    const scene = buildScene([
      [
        { lat: -16.8, lon: 179.9 },
        { lat: -16.7, lon: -179.85 },
      ],
    ]);
    const viewport = createViewport({ lat: -16.75, lon: 180, zoom: 11 }, CHART_SIZE);
    expect(listLegLabels(scene, { viewport })).toMatchObject([matchNumbers({ lon: -179.975 })]);
  });
});

describe('waypoint names', () => {
  it("prints the name of a loop's base once", () => {
    const base = { ...getCoordinateAt(200, 200), name: 'Marina' };
    expect(listNames(buildScene([[base, getCoordinateAt(500, 200), base]]))).toEqual(['Marina', 'WP 2']);
  });

  it('names only the overnight stops of other days', () => {
    const day = ['Marina', 'Lunch', 'Cove'].map((name, index) => ({
      ...getCoordinateAt(100 + 200 * index, 200),
      name,
    }));
    expect(listNames(buildScene([day], { selectedDayNumber: null }))).toEqual(['Marina', 'Cove']);
  });

  it('breaks a long name into two lines', () => {
    const scene = buildScene([[{ ...getCoordinateAt(300, 200), name: 'Great Harbour Peter Island' }]]);
    expect(listNames(scene)).toEqual(['Great Harbour\nPeter Island']);
  });
});

describe.each([
  ['a charter week', buildVirginIslandsWeek(), 10.5, 1],
  ['a charter week with large text', buildVirginIslandsWeek(), 11, 1.3],
  ['100 waypoints', buildLoopVoyage({ waypointCount: 100, dayCount: 3 }), 10.5, 1],
])('%s', (_title, voyage, zoom, fontScale) => {
  const viewport = createViewport({ lat: 18.47, lon: -64.55, zoom }, { width: 1000, height: 800 });
  const scene = buildScene(
    voyage.days.map((day) => day.waypoints),
    { selectedDayNumber: 3 },
  );
  const labelRects = listLabels(scene, { viewport, fontScale }).map((label) => getLabelRect(label, viewport));

  it('has room for at least eight labels', () => {
    expect(labelRects.length).toBeGreaterThanOrEqual(8);
  });

  it('has no label over another', () => {
    const overlappingRects = labelRects.filter((rect) =>
      labelRects.some((other) => other !== rect && areRectsOverlapping(rect, other)),
    );
    expect(overlappingRects).toEqual([]);
  });

  it('has no label over a pin', () => {
    const coveredPins = scene.pins.filter((pin) => {
      const { diameter } = getPinMetrics(pin, fontScale);
      const pinRect = createCenteredRect(convertCoordinateToScreen(pin, viewport), {
        width: diameter,
        height: diameter,
      });
      return labelRects.some((rect) => areRectsOverlapping(rect, pinRect));
    });
    expect(coveredPins).toEqual([]);
  });
});
