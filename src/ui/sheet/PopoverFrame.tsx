import { useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createInsetRect, type Rect } from '../../domain/geo';
import { FadeInView } from '../FadeInView';
import { createStyles, radii, shadows, sizes, spacing } from '../theme';
import type { Anchor } from '../Touchable';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { calculatePopoverPosition, findArrowY } from './popoverPosition';

const TALL_POPOVER_HEIGHT = 560;
const ARROW_SIZE = 18;

export type SheetFrameProps = PropsWithChildren<{
  anchor: Anchor;
  /** In window coordinates. Used where the popover belongs to something that is not a view, such as a pin. */
  fallbackAnchorFrame?: Rect;
  /** Gives the sheet a fixed height, for content whose length changes while the user types. */
  isTall?: boolean;
  /** Reports the frame in window coordinates. Must be referentially stable. */
  onFrameChange?: (frame: Rect) => void;
}>;

export function PopoverFrame({ anchor, fallbackAnchorFrame, isTall, onFrameChange, children }: SheetFrameProps) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [anchorFrame, setAnchorFrame] = useState(fallbackAnchorFrame ?? null);
  const [height, setHeight] = useState(0);

  useLayoutEffect(() => {
    anchor?.measureInWindow((x, y, width, anchorHeight) => setAnchorFrame({ x, y, width, height: anchorHeight }));
  }, [anchor, windowSize.width]);

  const bounds = createInsetRect(windowSize, {
    top: safeArea.top + spacing.sm,
    right: safeArea.right + spacing.md,
    bottom: Math.max(safeArea.bottom, keyboardHeight) + spacing.sm,
    left: safeArea.left + spacing.md,
  });
  const { x, y } = calculatePopoverPosition({ width: sizes.popoverWidth, height }, anchorFrame, bounds);
  const arrowY = findArrowY({ x, y, width: sizes.popoverWidth, height }, anchorFrame);

  useEffect(() => {
    if (height > 0) onFrameChange?.({ x, y, width: sizes.popoverWidth, height });
  }, [height, onFrameChange, x, y]);

  return (
    <FadeInView
      testID="sheet"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.popover, isTall && styles.tall, { left: x, top: y, maxHeight: bounds.height }]}
    >
      {arrowY !== null && <View style={[styles.arrow, { top: arrowY - ARROW_SIZE / 2 }]} />}
      <View style={styles.content}>{children}</View>
    </FadeInView>
  );
}

const useStyles = createStyles((colors) => ({
  popover: {
    position: 'absolute',
    width: sizes.popoverWidth,
    paddingTop: spacing.md,
    borderRadius: radii.popover,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.popover,
    borderBottomRightRadius: radii.popover,
  },
  arrow: {
    position: 'absolute',
    right: -ARROW_SIZE / 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderTopRightRadius: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  tall: { height: TALL_POPOVER_HEIGHT },
}));
