import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createStyles, spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { CardPreview } from './CardPreview';
import { CloseButton } from './CloseButton';
import { ControlTray } from './controls/ControlTray';
import { LandWarning } from './LandWarning';
import type { CardEditor } from './useCardEditor';
import { useCardExport } from './useCardExport';

/** The preview above a tray that shows one control at a time, for a portrait window. */
export function TrayLayout({ editor }: { editor: CardEditor }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { isTextLarge } = useLayout();
  const { isExporting, exportCard } = useCardExport(editor);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <View style={styles.leading}>
          <CloseButton />
        </View>
        {!isTextLarge && (
          <Text accessibilityRole="header" variant="title3">
            Share card
          </Text>
        )}
        <Button label="Export" icon={Share} variant="primary" isBusy={isExporting} onPress={exportCard} />
      </View>
      <View style={styles.preview}>
        <CardPreview editor={editor} />
        <LandWarning legs={(editor.dayRoute ?? editor.route).legs} />
      </View>
      <ControlTray editor={editor} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  // Up to the width of the Export button, so that the title is centred.
  leading: { flex: 1, maxWidth: 100, alignItems: 'flex-start' },
  preview: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
