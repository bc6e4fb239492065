import Accessibility from 'lucide-react-native/icons/accessibility';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet, View } from 'react-native';
import { DISCLAIMER } from '../../../domain/disclaimer';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { NAVIGATION_LABEL_INSET, NavigationRow } from '../NavigationRow';

const ITALIC_START_INDEX = DISCLAIMER.title.indexOf(',') + 1;

export function AboutSection() {
  return (
    <>
      <SectionHeader title="About" />
      <Card>
        <View style={styles.disclaimer}>
          <Text variant="title3">
            {DISCLAIMER.title.slice(0, ITALIC_START_INDEX)}
            <Text variant="subtitle">{DISCLAIMER.title.slice(ITALIC_START_INDEX)}</Text>
          </Text>
          <Text variant="footnote" color="textSecondary">
            {DISCLAIMER.text}
          </Text>
        </View>
        <Divider />
        <NavigationRow icon={Accessibility} label="Accessibility" href="/settings/accessibility" />
        <Divider style={styles.rowDivider} />
        <NavigationRow icon={Lock} label="Privacy" value="Nothing collected" href="/settings/privacy" />
        <Divider style={styles.rowDivider} />
        <NavigationRow icon={ScrollText} label="Chart data and licences" href="/settings/credits" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  rowDivider: { marginLeft: NAVIGATION_LABEL_INSET },
});
