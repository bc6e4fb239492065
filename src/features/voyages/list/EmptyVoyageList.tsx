import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import shipIllustration from '../../../../assets/illustrations/ship.png';
import { Button } from '../../../ui/Button';
import { Illustration } from '../../../ui/Illustration';
import { Text } from '../../../ui/Text';
import { spacing, typography } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';

export function EmptyVoyageList({ header, onCreate }: { header: ReactElement; onCreate: () => void }) {
  const { isWide, isTextLarge, screenMargin } = useLayout();
  const safeArea = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingHorizontal: screenMargin, paddingBottom: safeArea.bottom }]}
    >
      {header}
      <View style={styles.body}>
        <Illustration source={shipIllustration} width={isWide ? 360 : 280} />
        <Text accessibilityLabel="No voyages yet — tap the chart to start." variant="title1" style={styles.message}>
          No voyages yet —{isTextLarge ? ' ' : '\n'}
          <Text variant="subtitle" color="textSecondary" style={styles.hint}>
            tap the chart to start.
          </Text>
        </Text>
        <View style={styles.actions}>
          <Button label="New voyage" icon={Plus} variant="primary" size="large" onPress={onCreate} />
          <Button
            label="Browse itineraries"
            variant="plain"
            color="accent"
            size="large"
            onPress={() => router.replace('/itineraries')}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.xl },
  message: { textAlign: 'center' },
  hint: { fontSize: typography.title2.fontSize, lineHeight: typography.title1.lineHeight },
  actions: { minWidth: 260, maxWidth: '100%', gap: spacing.xs },
});
