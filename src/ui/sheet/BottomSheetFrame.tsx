import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeInView } from '../FadeInView';
import { createStyles, radii, shadows, spacing } from '../theme';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { Grabber } from './Grabber';
import type { SheetFrameProps } from './PopoverFrame';

export function BottomSheetFrame({
  isTall,
  onFrameChange,
  onSwipeDown,
  children,
}: SheetFrameProps & { onSwipeDown: () => void }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = windowSize.height - safeArea.top - spacing.xs;
  const swipeDownGesture = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onSwipeDown);
  return (
    <FadeInView
      durationMs={240}
      riseDistance={80}
      onLayout={({ nativeEvent }) => onFrameChange?.(nativeEvent.layout)}
      style={[
        styles.sheet,
        { maxHeight, paddingBottom: Math.max(safeArea.bottom, keyboardHeight) },
        isTall && { height: maxHeight },
      ]}
    >
      <GestureDetector gesture={swipeDownGesture}>
        <View collapsable={false}>
          <Grabber />
        </View>
      </GestureDetector>
      {children}
    </FadeInView>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
}));
