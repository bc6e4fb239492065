import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDistance, formatCount, formatDistance } from '../../../domain/format';
import { calculatePathDistanceNm } from '../../../domain/geo';
import type { GpxRoute } from '../../../domain/gpx';
import { useSetting } from '../../../store/hooks';
import { DayBadge } from '../../../ui/DayBadge';
import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const CHECKBOX_SIZE = 24;
const KIND_TEXTS = {
  route: { defaultName: 'Unnamed route', pointNoun: 'point' },
  track: { defaultName: 'Unnamed track', pointNoun: 'track point' },
  waypoints: { defaultName: 'Waypoints in file order', pointNoun: 'waypoint' },
};

type RouteRowProps = {
  route: GpxRoute;
  /** The day that the route becomes, or `null` when it is not chosen. */
  dayNumber: number | null;
  isDisabled: boolean;
  /** The rows of a virtualized list have no common parent, so the outer two draw the card's ends. */
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
};

export function RouteRow({ route, dayNumber, isDisabled, isFirst, isLast, onToggle }: RouteRowProps) {
  const styles = useStyles();
  const unit = useSetting('unit');
  const distanceNm = useMemo(() => calculatePathDistanceNm(route.points), [route]);
  const { defaultName, pointNoun } = KIND_TEXTS[route.kind];
  const name = route.name ?? defaultName;
  const pointCountText = formatCount(route.points.length, pointNoun);
  const isChosen = dayNumber !== null;
  return (
    <View style={[styles.cardSlice, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <Touchable
        accessibilityRole="checkbox"
        accessibilityLabel={`${name}, ${pointCountText}, ${describeDistance(distanceNm, unit)}`}
        aria-checked={isChosen}
        isDisabled={isDisabled}
        onPress={onToggle}
        style={styles.row}
      >
        <View style={[styles.checkbox, isChosen && styles.checked]}>
          {isChosen && <Icon glyph={Check} color="onPrimary" size={sizes.smallIcon} />}
        </View>
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {`${pointCountText} · ${formatDistance(distanceNm, unit)}`}
          </Text>
        </View>
        {isChosen && <DayBadge dayNumber={dayNumber} width={30} />}
      </Touchable>
      {!isLast && <Divider style={styles.divider} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cardSlice: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceRaised,
  },
  cardTop: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.iconTertiary,
  },
  checked: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  texts: { flex: 1 },
  divider: { marginLeft: spacing.lg + CHECKBOX_SIZE + spacing.md },
}));
