import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { NoteCard, type Note } from './NoteCard';

export function NoteGrid({ notes }: { notes: readonly Note[] }) {
  const { isWide, isTextLarge } = useLayout();
  const cellWidth = isWide && !isTextLarge ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {notes.map((note) => (
        <View key={note.title} style={[styles.cell, { width: cellWidth }]}>
          <NoteCard {...note} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  cell: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
});
