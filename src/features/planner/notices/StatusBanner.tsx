import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { useAnnouncement } from '../../../ui/screenReader';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { FloatingSurface } from '../controls/FloatingSurface';

type StatusBannerProps = {
  icon: IconGlyph;
  title: string;
  detail: string;
  actionLabel: string;
  onAction: () => void;
  isWarning?: boolean;
};

export function StatusBanner({ icon, title, detail, actionLabel, onAction, isWarning = false }: StatusBannerProps) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  const titleColor = isWarning ? 'warning' : 'textPrimary';
  useAnnouncement(title);
  return (
    <FloatingSurface style={[styles.banner, isWarning && styles.warning]}>
      <Icon glyph={icon} color={titleColor} />
      <View accessible accessibilityRole="alert" accessibilityLabel={`${title}. ${detail}`} style={styles.message}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {!isTextLarge && (
          <Text variant="footnote" color={isWarning ? 'warning' : 'textSecondary'}>
            {detail}
          </Text>
        )}
      </View>
      {isWarning ? (
        <Chip label={actionLabel} tone="warning" onPress={onAction} />
      ) : (
        <Button label={actionLabel} variant="plain" color="accent" onPress={onAction} style={styles.link} />
      )}
    </FloatingSurface>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    width: '100%',
    maxWidth: 460,
    minHeight: 60,
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  warning: { backgroundColor: colors.warningFill },
  message: { flex: 1, paddingVertical: spacing.sm },
  link: { paddingHorizontal: spacing.xs },
}));
