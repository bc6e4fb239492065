import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { MessagePill } from './MessagePill';
import { useShowToast, VisibleToastContext } from './ToastProvider';

/** The current toast, while its screen is focused. */
export function VisibleToast() {
  const toast = use(VisibleToastContext);
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { sequenceNumber, text, icon, action } = toast;
  const handleAction = () => {
    showToast(null);
    action?.onPress();
  };
  return (
    <MessagePill key={sequenceNumber} text={text} icon={icon} action={action && { ...action, onPress: handleAction }} />
  );
}

/** Positions the toast at the bottom of a screen. */
export function ToastOutlet() {
  const safeArea = useSafeAreaInsets();
  return (
    <View style={[styles.outlet, { bottom: safeArea.bottom + spacing.xl }]}>
      <VisibleToast />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
