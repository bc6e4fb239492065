import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Linking, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles, radii, sizes, spacing } from '../../../ui/theme';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import { Touchable } from '../../../ui/Touchable';

/** `address` is a web address without "https://". */
export type Note = { icon: IconGlyph; title: string; text: string; address?: string };

function WebLink({ address }: { address: string }) {
  const styles = useStyles();
  const showToast = useShowToast();
  const openLink = () =>
    Linking.openURL(`https://${address}`).catch(() =>
      showToast({ icon: CircleAlert, text: `Couldn't open ${address}` }),
    );
  return (
    <Touchable accessibilityRole="link" accessibilityLabel={address} onPress={openLink} style={styles.link}>
      <Text variant="bodyMedium" color="accent" style={styles.text}>
        {address}
      </Text>
      <Icon glyph={ArrowUpRight} color="accent" size={sizes.smallIcon} />
    </Touchable>
  );
}

export function NoteCard({ icon, title, text, address }: Note) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.iconDisc}>
          <Icon glyph={icon} color="accent" />
        </View>
        <Text accessibilityRole="header" variant="title3" style={styles.text}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{text}</Text>
      {address !== undefined && <WebLink address={address} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
  iconDisc: { padding: spacing.sm, borderRadius: radii.capsule, backgroundColor: colors.controlFill },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: -spacing.md },
  text: { flexShrink: 1 },
}));
