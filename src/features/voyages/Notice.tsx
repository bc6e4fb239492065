import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useAnnouncement } from '../../ui/screenReader';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';

/** Below this width for the message, the buttons wrap under it. */
const MIN_MESSAGE_WIDTH = 240;

export type NoticeText = { title: string; detail: string };
/** `children` are optional buttons. */
type NoticeProps = PropsWithChildren<NoticeText & { isWarning?: boolean }>;

export function Notice({ title, detail, isWarning = false, children }: NoticeProps) {
  const styles = useStyles();
  const titleColor = isWarning ? 'warning' : 'textPrimary';
  useAnnouncement(title);
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <View accessible style={styles.message}>
        <Icon glyph={isWarning ? TriangleAlert : Info} color={titleColor} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          <Text variant="footnote" color={isWarning ? 'textPrimary' : 'textSecondary'}>
            {detail}
          </Text>
        </View>
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    backgroundColor: colors.controlFill,
  },
  warning: { backgroundColor: colors.warningFill },
  message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
}));
