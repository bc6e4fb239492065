import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useImperativeHandle, useRef, type PropsWithChildren, type Ref } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../../ui/Button';
import { createStyles } from '../../../ui/theme';
import { useStableCallback } from '../../../ui/useStableCallback';

export type SwipeToDeleteHandle = { isSwiped: () => boolean };
type SwipeToDeleteProps = PropsWithChildren<{
  ref: Ref<SwipeToDeleteHandle>;
  isEnabled: boolean;
  onDelete: () => void;
}>;

/** A swipe to the left uncovers a Delete button. The screen reader uses the row's Delete action instead. */
export function SwipeToDelete({ ref, isEnabled, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const isSwipedRef = useRef(false);
  useImperativeHandle(ref, () => ({ isSwiped: () => isSwipedRef.current }), []);

  // ReanimatedSwipeable rebuilds its gestures whenever one of these callbacks changes.
  const handleDelete = useStableCallback(onDelete);
  const handleSwipeStart = useCallback(() => {
    isSwipedRef.current = true;
  }, []);
  const handleClose = useCallback(() => {
    isSwipedRef.current = false;
  }, []);
  const renderDeleteButton = useCallback(
    () => (
      <View aria-hidden testID="swipe-action" style={styles.action}>
        <Button label="Delete" icon={Trash} variant="plain" color="onPrimary" onPress={handleDelete} />
      </View>
    ),
    [handleDelete, styles],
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
  action: { justifyContent: 'center', backgroundColor: colors.danger },
  content: { backgroundColor: colors.surfaceRaised },
}));
