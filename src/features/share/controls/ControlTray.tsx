import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles, radii, shadows, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useKeyboardHeight } from '../../../ui/useKeyboardHeight';
import type { CardEditor } from '../useCardEditor';
import { CARD_CONTROLS } from './cardControls';

/** The height of the tallest control, so that the preview keeps its size from tab to tab. */
const CONTROL_AREA_HEIGHT = 152;
const MAX_TRAY_WIDTH = 560;

function TabBar({ selectedTitle, onSelect }: { selectedTitle: string; onSelect: (title: string) => void }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.tabBar}
      contentContainerStyle={styles.tabs}
    >
      {CARD_CONTROLS.map(({ title, icon }) => {
        const isSelected = title === selectedTitle;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={title}
            accessibilityLabel={title}
            aria-selected={isSelected}
            onPress={() => onSelect(title)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon glyph={icon} color={color} />
            <Text variant="caption" color={color} style={isSelected && styles.selectedLabel}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function ControlTray({ editor }: { editor: CardEditor }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [selectedTitle, setSelectedTitle] = useState('Theme');
  const isTyping = keyboardHeight > 0;
  return (
    <View style={[styles.tray, { paddingBottom: Math.max(keyboardHeight, bottom, spacing.sm) }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.control, !isTyping && styles.fullHeightControl]}
      >
        {CARD_CONTROLS.find(({ title }) => title === selectedTitle)?.renderControl(editor, 'tray')}
      </ScrollView>
      {!isTyping && <TabBar selectedTitle={selectedTitle} onSelect={setSelectedTitle} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tray: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_TRAY_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: shadows.toolbar,
  },
  control: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fullHeightControl: { minHeight: CONTROL_AREA_HEIGHT },
  tabBar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  tabs: { flexGrow: 1, paddingTop: spacing.sm },
  tab: {
    flexGrow: 1,
    minWidth: 54,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  selectedTab: { backgroundColor: colors.controlFill },
  selectedLabel: { fontWeight: '600' },
}));
