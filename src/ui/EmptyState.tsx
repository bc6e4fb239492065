import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { spacing } from './theme';

const MAX_ILLUSTRATION_WIDTH = 250;

/** `children` are the buttons under the message. */
type EmptyStateProps = PropsWithChildren<{ illustration: number; title: string; message: string }>;

/** Fills its parent with an engraving, an explanation and what to do next. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const safeArea = useSafeAreaInsets();
  // In a short window the illustration shrinks, so that the first button stays in view.
  const illustrationWidth = Math.min(MAX_ILLUSTRATION_WIDTH, useWindowDimensions().height / 3);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: safeArea.bottom + spacing.xl }]}
    >
      <Illustration source={illustration} width={illustrationWidth} />
      <Text accessibilityRole="header" variant="title1" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  text: { maxWidth: 420, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 340, gap: spacing.sm, paddingTop: spacing.lg },
});
