import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStyles, radii, sizes, spacing } from './theme';

/** `children` is the alert's one action. It wraps under the message when the row has no room for both. */
type InlineAlertProps = PropsWithChildren<{ icon: IconGlyph; message: string; isWarning?: boolean }>;

export function InlineAlert({ icon, message, isWarning = false, children }: InlineAlertProps) {
  const styles = useStyles();
  const color = isWarning ? 'warning' : 'textPrimary';
  return (
    <View style={[styles.alert, isWarning && styles.warning]}>
      <View style={styles.message}>
        <Icon glyph={icon} color={color} size={sizes.smallIcon} />
        <Text variant="footnoteMedium" color={color} style={styles.text}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  alert: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    backgroundColor: colors.controlFill,
  },
  warning: { backgroundColor: colors.warningFill },
  message: {
    minHeight: sizes.minTouchTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
}));
