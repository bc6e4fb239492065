import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { spacing } from '../theme';
import type { SheetFrameProps } from './PopoverFrame';
import { useScreenReaderFocus } from './screenReaderFocus';
import { Sheet } from './Sheet';

type FormSheetProps = SheetFrameProps & {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
  hasChanges: boolean;
};

/** A sheet with Cancel and a submit button. Dismissing it with changes submits them, so only Cancel discards input. */
export function FormSheet({
  title,
  submitLabel,
  onSubmit,
  onCancel,
  hasChanges,
  children,
  ...frameProps
}: FormSheetProps) {
  const titleRef = useRef<View>(null);
  useScreenReaderFocus(titleRef, frameProps.anchor);
  return (
    <Sheet {...frameProps} onDismiss={hasChanges ? onSubmit : onCancel}>
      <View style={styles.header}>
        <View style={styles.cancel}>
          <IconButton icon={X} accessibilityLabel="Cancel" onPress={onCancel} />
        </View>
        <View ref={titleRef} accessible accessibilityRole="header" style={styles.titleFrame}>
          <Text variant="title3" style={styles.title}>
            {title}
          </Text>
        </View>
        <Button label={submitLabel} variant="primary" onPress={onSubmit} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  // As wide as the submit button, so that the title is centred.
  cancel: { width: 72, alignItems: 'flex-start' },
  titleFrame: { flex: 1 },
  title: { textAlign: 'center' },
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
