import { ActivityIndicator, View } from 'react-native';
import { FadeInView } from '../FadeInView';
import { Icon, type IconGlyph } from '../Icon';
import { useAnnouncement } from '../screenReader';
import { Text } from '../Text';
import { createStyles, radii, shadows, sizes, spacing, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useLayout } from '../useLayout';

export type MessageAction = { label: string; onPress: () => void };
/** Without an `icon` the pill shows a spinner. */
export type Message = { text: string; icon?: IconGlyph; action?: MessageAction };

/** The ink capsule of toasts, hints and busy states. */
export function MessagePill({ text, icon, action }: Message) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();
  useAnnouncement(text);
  return (
    <FadeInView
      riseDistance={12}
      style={[styles.pill, isTextLarge && styles.stacked, action ? styles.withAction : styles.inert]}
    >
      <View accessible accessibilityRole="alert" style={styles.message}>
        {icon ? <Icon glyph={icon} color="onPrimary" /> : <ActivityIndicator color={colors.onPrimary} />}
        <Text variant="bodyMedium" color="onPrimary" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable
          testID="message-action"
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.actionTarget}
        >
          <View style={styles.action}>
            <Text variant="bodyStrong" color="onPrimary">
              {action.label}
            </Text>
          </View>
        </Touchable>
      )}
    </FadeInView>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.toast,
  },
  stacked: { flexDirection: 'column', justifyContent: 'center' },
  withAction: { paddingRight: spacing.sm },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
  actionTarget: { justifyContent: 'center' },
  action: {
    minHeight: sizes.roundButton,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlFillOnPrimary,
  },
}));
