import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeInView } from '../../ui/FadeInView';
import { Screen, ScreenTitle } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStyles, sizes, spacing, typography } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';

const NAVIGATION_BAR_HEIGHT = sizes.minTouchTarget + 2 * spacing.sm;

/** Repeats the title in the navigation bar once the large title has scrolled away. */
function CompactTitle({ title }: { title: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FadeInView aria-hidden style={[styles.compactTitle, { top }]}>
      <Text variant="title3" allowFontScaling={false}>
        {title}
      </Text>
    </FadeInView>
  );
}

type SettingsPageProps = PropsWithChildren<{ title: string; backLabel?: string }>;

export function SettingsPage({ title, backLabel = 'Settings', children }: SettingsPageProps) {
  const { bottom } = useSafeAreaInsets();
  const { screenMargin } = useLayout();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const paddingBottom = Math.max(bottom, spacing.lg) + spacing.xs;
  return (
    <Screen backLabel={backLabel} overlay={isTitleHidden && <CompactTitle title={title} />}>
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: screenMargin, paddingBottom }}
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > typography.largeTitle.lineHeight)}
        scrollEventThrottle={16}
      >
        <ScreenTitle title={title} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  compactTitle: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: NAVIGATION_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
}));
