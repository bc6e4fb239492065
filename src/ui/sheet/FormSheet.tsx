import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { spacing } from '../theme';
import { useLayout } from '../useLayout';
import type { SheetFrameProps } from './PopoverFrame';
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
  const { isTextVeryLarge } = useLayout();
  const titleText = (
    <Text accessibilityRole="header" variant="title3" style={styles.title}>
      {title}
    </Text>
  );
  return (
    <Sheet {...frameProps} onDismiss={hasChanges ? onSubmit : onCancel}>
      <View style={styles.header}>
        <View style={styles.cancel}>
          <IconButton icon={X} accessibilityLabel="Cancel" onPress={onCancel} />
        </View>
        <View style={styles.titleSlot}>{!isTextVeryLarge && titleText}</View>
        <Button label={submitLabel} variant="primary" onPress={onSubmit} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {isTextVeryLarge && titleText}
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
  titleSlot: { flex: 1 },
  title: { paddingVertical: spacing.sm, textAlign: 'center' },
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
