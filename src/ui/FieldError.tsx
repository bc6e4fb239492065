import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { sizes, spacing } from './theme';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible accessibilityRole="alert" style={styles.row}>
      <Icon glyph={CircleAlert} color="danger" size={sizes.smallIcon} />
      <Text variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  message: { flexShrink: 1 },
});
