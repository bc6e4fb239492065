import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderDivider } from './Divider';
import { HeaderButton } from './HeaderButton';
import { Text } from './Text';
import { createStyles, spacing } from './theme';
import { ToastOutlet } from './toast/ToastOutlet';
import { useLayout } from './useLayout';

/** Keeps the longest one-word title on one line in a 320-point window. */
const MAX_TITLE_FONT_SCALE = 1.4;

/** A screen opened by a link has no history, so it goes back to the planner. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type ScreenProps = PropsWithChildren<{
  /** The name of the previous screen. */
  backLabel?: string;
  /** `HeaderButton` elements for the trailing edge. */
  actions?: ReactNode;
  /** An open sheet, which covers the whole window. */
  overlay?: ReactNode;
}>;

/** The frame of every screen but the planner. `children` scroll by themselves and add the bottom safe area. */
export function Screen({ backLabel = 'Chart', actions, overlay, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { screenMargin } = useLayout();
  return (
    <View style={styles.screen}>
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[styles.navigationBar, { paddingHorizontal: screenMargin }]}>
          <HeaderButton
            icon={ChevronLeft}
            label={backLabel}
            accessibilityLabel={`Back to ${backLabel}`}
            onPress={navigateBack}
          />
          <View style={styles.actions}>{actions}</View>
        </View>
        {children}
      </View>
      {overlay}
      <ToastOutlet />
    </View>
  );
}

/** The large title and double rule. Put it first in the screen's scrolling content, inside the screen margin. */
export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View>
      <View style={styles.titleRow}>
        <Text
          accessibilityRole="header"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          variant={isWide ? 'largeTitle' : 'compactLargeTitle'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant={isWide ? 'subtitle' : 'note'} color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <HeaderDivider />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  navigationBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
