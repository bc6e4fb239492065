import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** A serif heading and a line of explanation, above the cards of a page. */
export function Introduction({ heading, text }: { heading: string; text: string }) {
  return (
    <View style={styles.introduction}>
      <Text accessibilityRole="header" variant="title3">
        {heading}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xxs, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
