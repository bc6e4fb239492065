import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

/** The small capitals above a card. */
export function SectionHeader({ title }: { title: string }) {
  return (
    <Text accessibilityRole="header" variant="sectionHeader" color="textSecondary" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
