import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The distance from the edge of a row to its label, where a divider between rows starts. */
export const NAVIGATION_LABEL_INSET = spacing.lg + sizes.icon + spacing.md;

type NavigationRowProps = { icon: IconGlyph; label: string; value?: string; href: Href };

export function NavigationRow({ icon, label, value, href }: NavigationRowProps) {
  return (
    <Touchable
      accessibilityLabel={value ? `${label}, ${value}` : label}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      <Icon glyph={icon} color="accent" />
      <View style={styles.texts}>
        <Text style={styles.text}>{label}</Text>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} color="iconTertiary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, paddingLeft: spacing.lg },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.md,
    marginRight: 6,
  },
  text: { flexShrink: 1 },
});
