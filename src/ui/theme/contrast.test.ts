import { COLORS } from './colors';
import { getDayColor } from './dayColors';

// The formulas and both minimum ratios are from WCAG 2.2.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'surfaceRaised', 'controlFill', 'opaqueToolbarFill'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'warning', 'danger', 'success'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...['primaryFill', 'controlFillOnPrimary', 'warning', 'danger'].map((fill) => ['onPrimary', fill]),
  ['warning', 'warningFill'],
  ['textPrimary', 'selectedSegmentFill'],
  ['textPrimary', 'legLabelFill'],
  ['textSecondary', 'legLabelSecondaryFill'],
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = COLORS[scheme];

  it.each(TEXT_PAIRS)('has legible %s on %s', (text, surface) => {
    expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(SURFACES)('has visible tertiary icons on %s', (surface) => {
    expect(calculateContrast(colors.iconTertiary, colors[surface])).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])('has a legible numeral for day %d', (dayNumber) => {
    const { fill, numeral } = getDayColor(dayNumber, scheme);
    expect(calculateContrast(fill, numeral)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
