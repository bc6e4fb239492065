import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeInView } from '../FadeInView';
import { addHairline, createStyles, radii, shadows, spacing } from '../theme';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { Grabber } from './Grabber';
import type { SheetFrameProps } from './PopoverFrame';

const GRABBER_HIT_SLOP = { top: 28 };
const MIN_DISMISS_DISTANCE = 60;

export function BottomSheetFrame({
  isTall,
  onFrameChange,
  onSwipeDown,
  children,
}: SheetFrameProps & { onSwipeDown: () => void }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const paddingBottom = Math.max(safeArea.bottom, useKeyboardHeight());
  const maxHeight = windowSize.height - safeArea.top - spacing.xs;

  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // The sheet slides back in either case, since an invalid form stays open.
      dragDistance.set(withTiming(0));
      if (translationY >= MIN_DISMISS_DISTANCE) onSwipeDown();
    });

  return (
    <FadeInView
      durationMs={240}
      riseDistance={80}
      onLayout={({ nativeEvent }) => onFrameChange?.(nativeEvent.layout)}
      style={styles.position}
    >
      <Animated.View
        testID="sheet"
        style={[styles.sheet, { maxHeight, paddingBottom }, isTall && { height: maxHeight }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} hitSlop={GRABBER_HIT_SLOP}>
            <Grabber />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </FadeInView>
  );
}

const useStyles = createStyles((colors) => ({
  position: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: addHairline(shadows.panel, colors.border),
  },
}));
