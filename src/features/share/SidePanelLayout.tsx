import Share from 'lucide-react-native/icons/share';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { HeaderDivider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { addHairline, createStyles, radii, shadows, spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { CardPreview } from './CardPreview';
import { CloseButton } from './CloseButton';
import { CARD_CONTROLS } from './controls/cardControls';
import { DocumentButtons } from './DocumentButtons';
import { LandWarning } from './LandWarning';
import type { CardEditor } from './useCardEditor';
import { useCardExport } from './useCardExport';

const PANEL_WIDTH = 380;
const LARGE_TEXT_PANEL_WIDTH = 460;
const PANEL_PADDING = 20;
const MIN_TALL_WINDOW_HEIGHT = 500;

/** The preview beside a panel of every control, for a landscape window. */
export function SidePanelLayout({ editor }: { editor: CardEditor }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isTextLarge } = useLayout();
  const { isExporting, exportCard } = useCardExport(editor);
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const padding = {
    paddingTop: top + spacing.sm,
    paddingRight: right + spacing.lg,
    paddingBottom: Math.max(bottom, spacing.sm),
    paddingLeft: left + spacing.lg,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.previewArea}>
        <View style={styles.close}>
          <CloseButton />
        </View>
        <View style={[styles.preview, isTall && styles.tallPreview]}>
          <LandWarning legs={(editor.dayRoute ?? editor.route).legs} />
          <CardPreview editor={editor} hasSizeLabel={isTall} />
        </View>
      </View>
      <View style={[styles.panel, { width: isTextLarge ? LARGE_TEXT_PANEL_WIDTH : PANEL_WIDTH }]}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          alwaysBounceVertical={false}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.controls}
        >
          <View style={styles.section}>
            <Text accessibilityRole="header" variant="title1">
              Share card
            </Text>
            <HeaderDivider />
          </View>
          {CARD_CONTROLS.map(({ title, renderControl }) => (
            <View key={title} style={styles.section}>
              <Text accessibilityRole="header" variant="sectionHeader" color="textSecondary">
                {title}
              </Text>
              {renderControl(editor, 'panel')}
            </View>
          ))}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label="Export"
            icon={Share}
            variant="primary"
            size={isTall ? 'large' : 'regular'}
            isBusy={isExporting}
            onPress={exportCard}
          />
          {isTall && !isTextLarge && <DocumentButtons />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', gap: spacing.lg, backgroundColor: colors.background },
  previewArea: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  close: { alignSelf: 'flex-start' },
  preview: { flex: 1, gap: spacing.md },
  tallPreview: { paddingVertical: spacing.sm },
  panel: {
    maxWidth: '56%',
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: addHairline(shadows.panel, colors.border),
  },
  // Every control fits an 11-inch iPad without scrolling, also with the row of days shown.
  controls: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: PANEL_PADDING },
  section: { gap: spacing.xs + spacing.xxs },
  actions: { gap: spacing.sm, marginHorizontal: PANEL_PADDING, marginTop: spacing.sm, marginBottom: spacing.lg },
}));
