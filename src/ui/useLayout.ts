import { useWindowDimensions } from 'react-native';
import { spacing } from './theme';

const MIN_WIDE_WIDTH = 760;
const LARGE_FONT_SCALE = 1.35;
const VERY_LARGE_FONT_SCALE = 1.75;

export type Layout = {
  /** An iPad, except in narrow multitasking. */
  isWide: boolean;
  /** Trailing figures move under their titles and grids become one column. */
  isTextLarge: boolean;
  isTextVeryLarge: boolean;
  screenMargin: number;
};

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  return {
    isWide,
    isTextLarge: fontScale >= LARGE_FONT_SCALE,
    isTextVeryLarge: fontScale >= VERY_LARGE_FONT_SCALE,
    screenMargin: isWide ? spacing.xxl : spacing.lg,
  };
}
