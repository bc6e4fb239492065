import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../../domain/geo';
import { Button } from '../../../ui/Button';
import { createStyles } from '../../../ui/theme';

const ACTION_WIDTH = 104;
const MAX_ACTION_WIDTH = 220;
/** A touch that first moves this far sideways is a swipe, and one that first moves this far up or down is a scroll. */
const DIRECTION_OFFSETS: [number, number] = [-10, 10];
/** A released row settles at the end that it would be nearer to after this much more travel. */
const FLING_PROJECTION_SECONDS = 0.05;
const SETTLE_TIMING = { duration: 180 };

type SwipeToDeleteProps = PropsWithChildren<{
  testID: string;
  isEnabled: boolean;
  /** Applied to the view that slides, which saves the row an animated view of its own. */
  opacity: SharedValue<number>;
  /** True from the start of a swipe until the row has closed again. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
}>;

/**
 * A swipe to the left uncovers a Delete button, which is mounted only then. Gesture Handler's ReanimatedSwipeable
 * mounts several animated views and gestures per row, which is too slow for a long day.
 */
export function SwipeToDelete(props: SwipeToDeleteProps) {
  const { testID, isEnabled, opacity, isSwiped, onSwipedChange, onDelete, children } = props;
  const styles = useStyles();
  const actionWidth = clampNumber(ACTION_WIDTH * useWindowDimensions().fontScale, ACTION_WIDTH, MAX_ACTION_WIDTH);
  const translateX = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .enabled(isEnabled)
        .activeOffsetX(DIRECTION_OFFSETS)
        .failOffsetY(DIRECTION_OFFSETS)
        .onStart(() => scheduleOnRN(onSwipedChange, true))
        .onChange(({ changeX }) => translateX.set(clampNumber(translateX.get() + changeX, -actionWidth, 0)))
        .onEnd(({ velocityX }) => {
          const isOpening = translateX.get() + velocityX * FLING_PROJECTION_SECONDS < -actionWidth / 2;
          translateX.set(
            withTiming(isOpening ? -actionWidth : 0, SETTLE_TIMING, (isFinished) => {
              if (isFinished) scheduleOnRN(onSwipedChange, isOpening);
            }),
          );
        }),
    [actionWidth, isEnabled, onSwipedChange, testID, translateX],
  );

  return (
    <>
      {isSwiped && (
        <View style={[styles.action, { width: actionWidth }]}>
          <Button label="Delete" icon={Trash} variant="plain" color="onPrimary" onPress={onDelete} />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, { opacity, transform: [{ translateX }] }]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  content: { backgroundColor: colors.surfaceRaised },
}));
