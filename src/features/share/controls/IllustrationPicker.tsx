import Ban from 'lucide-react-native/icons/ban';
import { memo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Illustration } from '../../../ui/Illustration';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { ILLUSTRATIONS, NO_ILLUSTRATION_ID, type CardIllustration } from '../illustrations';
import type { UpdateDraft } from '../useCardEditor';
import { OptionRow } from './OptionRow';
import { SelectionRing } from './SelectionRing';

type OptionProps = PropsWithChildren<{ label: string; isSelected: boolean; onSelect: () => void }>;
type IllustrationPickerProps = { selection: CardIllustration | undefined; updateDraft: UpdateDraft };

const SET_NAMES = [...new Set(ILLUSTRATIONS.map(({ setName }) => setName))];
const SET_SEGMENTS = SET_NAMES.map((setName) => ({ value: setName, label: setName }));
const THUMBNAIL_WIDTH = 62;

function Option({ label, isSelected, onSelect, children }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.option}
    >
      <SelectionRing isSelected={isSelected}>
        <View style={styles.tile}>{children}</View>
      </SelectionRing>
    </Touchable>
  );
}

export const IllustrationPicker = memo(function IllustrationPicker({
  selection,
  updateDraft,
}: IllustrationPickerProps) {
  const styles = useStyles();
  // The visible set follows the selection until the user browses.
  const [browsedSetName, setBrowsedSetName] = useState<string>();
  const visibleSetName = browsedSetName ?? selection?.setName ?? SET_NAMES[0];

  function selectIllustration(illustrationId: string): void {
    setBrowsedSetName(visibleSetName);
    updateDraft({ illustrationId });
  }

  return (
    <View style={styles.picker}>
      <SegmentedControl
        accessibilityLabel="Illustration set"
        segments={SET_SEGMENTS}
        value={visibleSetName}
        onChange={setBrowsedSetName}
      />
      <OptionRow accessibilityLabel="Illustration">
        <Option label="None" isSelected={!selection} onSelect={() => selectIllustration(NO_ILLUSTRATION_ID)}>
          <Icon glyph={Ban} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" style={styles.noneLabel}>
            None
          </Text>
        </Option>
        {ILLUSTRATIONS.filter(({ setName }) => setName === visibleSetName).map(({ id, name, asset }) => (
          <Option key={id} label={name} isSelected={id === selection?.id} onSelect={() => selectIllustration(id)}>
            <Illustration source={asset} width={THUMBNAIL_WIDTH} />
          </Option>
        ))}
      </OptionRow>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  picker: { gap: spacing.sm },
  option: { flexGrow: 1 },
  tile: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  noneLabel: { paddingHorizontal: spacing.sm },
}));
