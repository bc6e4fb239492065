import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteThumbnail } from '../../../chart/thumbnail/RouteThumbnail';
import { describeDistance, formatCount, formatDistance } from '../../../domain/format';
import type { Voyage } from '../../../domain/voyage';
import { CHART_THEMES } from '../../../render/chartThemes';
import { useSetting } from '../../../store/hooks';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../ui/theme';
import { Touchable, type Anchor } from '../../../ui/Touchable';
import { formatLastEdit, getCachedRoute } from './voyageSummary';

export type VoyageCardActions = {
  onOpen: (voyage: Voyage) => void;
  onShowMenu: (voyage: Voyage, anchor: Anchor) => void;
};

type ChartProps = { voyage: Voyage; chartHeight: number; isOnScreen: boolean };
type VoyageCardProps = VoyageCardActions & ChartProps & { width: number };

/** The list mounts cards ahead of the scroll position; each is flat sea until it has been on screen. */
function LazyChart({ voyage, chartHeight, isOnScreen }: ChartProps) {
  const { scheme } = useTheme();
  const [hasBeenOnScreen, setHasBeenOnScreen] = useState(isOnScreen);
  if (isOnScreen && !hasBeenOnScreen) setHasBeenOnScreen(true);
  return (
    <View style={{ height: chartHeight, backgroundColor: CHART_THEMES[scheme].sea }}>
      {hasBeenOnScreen && <RouteThumbnail route={getCachedRoute(voyage)} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

export const VoyageCard = memo(function VoyageCard({ width, onOpen, onShowMenu, ...chartProps }: VoyageCardProps) {
  const styles = useStyles();
  const { voyage } = chartProps;
  const unit = useSetting('unit');
  const isCurrent = useSetting('activeVoyageId') === voyage.id;
  const { distanceNm } = getCachedRoute(voyage);
  const dayCountText = formatCount(voyage.days.length, 'day');
  const lastEditText = formatLastEdit(voyage.updatedAt);
  const description = [voyage.name, dayCountText, describeDistance(distanceNm, unit), lastEditText].join(', ');
  return (
    <Card testID="voyage-card" style={[styles.card, { width }]}>
      <Touchable
        accessibilityLabel={isCurrent ? `${description}, current voyage` : description}
        onPress={() => onOpen(voyage)}
        style={styles.content}
      >
        <LazyChart {...chartProps} />
        <View style={styles.caption}>
          <Text variant="title2">{voyage.name}</Text>
          <Text variant="footnote" color="textSecondary">
            <Text variant="footnoteStrong">{`${dayCountText} · ${formatDistance(distanceNm, unit)}`}</Text>
            {` · ${lastEditText}`}
          </Text>
        </View>
        {isCurrent && (
          <View style={styles.currentBadge}>
            <Text variant="footnoteStrong" color="onPrimary">
              Current
            </Text>
          </View>
        )}
      </Touchable>
      <View style={[styles.menuButton, { top: chartProps.chartHeight }]}>
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={`More actions for ${voyage.name}`}
          variant="plain"
          color="textSecondary"
          onPress={(anchor) => onShowMenu(voyage, anchor)}
        />
      </View>
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.listCard },
  content: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.listCard, borderCurve: 'continuous' },
  caption: {
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: sizes.minTouchTarget + spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  currentBadge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryFill,
  },
  menuButton: { position: 'absolute', right: spacing.xs, marginTop: spacing.md },
}));
