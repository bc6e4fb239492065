import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import shipIllustration from '../../../assets/illustrations/ship.png';
import { updateSettings } from '../../store/appStore';
import { useAppStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Illustration } from '../../ui/Illustration';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing, useTheme } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';

const STATEMENTS = [
  {
    icon: TriangleAlert,
    title: 'No depths, reefs or hazards',
    text: 'A leg that clears the land here may still be unsafe. Check every one on official charts.',
  },
  {
    icon: Clock,
    title: 'Times are estimates',
    text: 'They come from distance and your speed, without wind, tide or current.',
  },
  { icon: Lock, title: 'Your plans stay with you', text: 'No account, no location tracking and no usage data.' },
];

/** In a shorter window the illustration would push the statements out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;
const RAY_COUNT = 32;
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  const formatPoint = (radius: number) =>
    `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  return `M${formatPoint(135)}L${formatPoint(400)}`;
}).join('');

function DisclaimerIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-230 -120 460 240"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={RAYS_PATH} stroke={colors.border} strokeWidth={0.6} />
      </Svg>
      <Illustration source={shipIllustration} width={240} />
    </View>
  );
}

export function FirstLaunchDisclaimer() {
  const styles = useStyles();
  const store = useAppStore();
  const safeArea = useSafeAreaInsets();
  const { isWide, isTextVeryLarge } = useLayout();
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && !isTextVeryLarge;
  const cardStyle = isWide
    ? [styles.dialog, { marginBottom: safeArea.bottom }]
    : [styles.sheet, { paddingBottom: safeArea.bottom }];
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      style={[styles.scrim, isWide && styles.centered, { paddingTop: safeArea.top + spacing.sm }]}
    >
      <View style={[styles.card, cardStyle]}>
        <ScrollView alwaysBounceVertical={false}>
          {hasRoomForIllustration && <DisclaimerIllustration />}
          <View style={styles.statements}>
            <Text accessibilityRole="header" variant="display" style={styles.title}>
              For planning,{'\n'}
              <Text variant="displayItalic">not for navigation</Text>
            </Text>
            {STATEMENTS.map(({ icon, title, text }) => (
              <View key={title} accessible style={styles.statement}>
                <Icon glyph={icon} color="accent" size={24} />
                <View style={styles.statementText}>
                  <Text variant="bodyStrong">{title}</Text>
                  <Text color="textSecondary">{text}</Text>
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
        <Button
          label="I understand"
          variant="primary"
          size="large"
          onPress={() => updateSettings(store, { hasAcceptedDisclaimer: true })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { alignItems: 'center', justifyContent: 'center' },
  card: { flexShrink: 1, overflow: 'hidden', borderCurve: 'continuous', backgroundColor: colors.surface },
  dialog: { width: 460, borderRadius: radii.sheet },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  illustration: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.illustrationFill,
  },
  statements: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.sm },
  title: { textAlign: 'center' },
  statement: { flexDirection: 'row', gap: spacing.lg },
  statementText: { flex: 1 },
  button: { marginHorizontal: spacing.xl, marginTop: spacing.lg, marginBottom: spacing.xl },
}));
