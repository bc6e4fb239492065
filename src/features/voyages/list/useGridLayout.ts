import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';

const MIN_CARD_WIDTH = 300;
const COMPACT_CHART_HEIGHT = 190;
const WIDE_CHART_HEIGHT = 236;
/** Keeps a whole card in view on an iPhone in landscape. */
const MAX_CHART_HEIGHT_FRACTION = 0.4;

type GridLayout = { columnCount: number; cardWidth: number; chartHeight: number; gap: number; visibleRowCount: number };

export function useGridLayout(): GridLayout {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const { isWide, isTextLarge, screenMargin } = useLayout();
  const gap = isWide ? spacing.xl : spacing.lg;
  const gridWidth = width - safeArea.left - safeArea.right - 2 * screenMargin;
  const columnCount = isTextLarge ? 1 : Math.max(Math.floor((gridWidth + gap) / (MIN_CARD_WIDTH + gap)), 1);
  const cardWidth = (gridWidth + gap) / columnCount - gap;
  const chartHeight = Math.min(
    isWide ? WIDE_CHART_HEIGHT : COMPACT_CHART_HEIGHT,
    Math.round(height * MAX_CHART_HEIGHT_FRACTION),
  );
  return { columnCount, cardWidth, chartHeight, gap, visibleRowCount: Math.floor(height / chartHeight) };
}
