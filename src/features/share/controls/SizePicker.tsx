import ImageIcon from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardFormat } from '../../../render/card/cardDesign';
import { SegmentedControl, type Segment } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { formatPixelSize } from '../formatPixelSize';
import type { UpdateDraft } from '../useCardEditor';

type SizePickerProps = { format: CardFormat; hasPixelSize: boolean; updateDraft: UpdateDraft };

const SEGMENTS: Segment<CardFormat>[] = [
  { value: 'post', label: 'Post 4:5', icon: ImageIcon },
  { value: 'story', label: 'Story 9:16', icon: Smartphone },
];

export const SizePicker = memo(function SizePicker({ format, hasPixelSize, updateDraft }: SizePickerProps) {
  return (
    <View style={styles.picker}>
      <SegmentedControl
        accessibilityLabel="Size"
        segments={SEGMENTS}
        value={format}
        onChange={(size) => updateDraft({ size })}
      />
      {hasPixelSize && (
        <Text variant="footnote" color="textSecondary" style={styles.pixelSize}>
          {formatPixelSize(format)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ picker: { gap: spacing.md }, pixelSize: { textAlign: 'center' } });
