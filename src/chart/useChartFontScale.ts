import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../domain/geo';

/** The panel repeats every pin and label at the full text size. */
const MAX_FONT_SCALE = 1.3;

/** Pins and labels apply this factor themselves, so that label placement knows their exact size. */
export function useChartFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
