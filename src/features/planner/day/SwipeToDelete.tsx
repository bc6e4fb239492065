import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../../ui/Button';
import { createStyles } from '../../../ui/theme';

const ACTION_WIDTH = 104;
const MAX_ACTION_WIDTH = 220;

type SwipeToDeleteProps = PropsWithChildren<{
  isEnabled: boolean;
  /** True from the start of a swipe until the row has closed again. */
  isSwiped: boolean;
  /** Must be referentially stable: ReanimatedSwipeable rebuilds its gestures when a callback changes. */
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
}>;

/** A swipe to the left uncovers a Delete button, which is mounted only then. */
export function SwipeToDelete({ isEnabled, isSwiped, onSwipedChange, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const handleSwipeStart = useCallback(() => onSwipedChange(true), [onSwipedChange]);
  const handleClose = useCallback(() => onSwipedChange(false), [onSwipedChange]);

  const renderDeleteButton = () => (
    <View style={[styles.action, { width: ACTION_WIDTH * Math.max(fontScale, 1) }]}>
      {isSwiped && <Button label="Delete" icon={Trash} variant="plain" color="onPrimary" onPress={onDelete} />}
    </View>
  );

  return (
    <ReanimatedSwipeable
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleClose}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  action: { maxWidth: MAX_ACTION_WIDTH, justifyContent: 'center', backgroundColor: colors.danger },
  content: { backgroundColor: colors.surfaceRaised },
}));
