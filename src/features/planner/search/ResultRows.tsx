import AnchorIcon from 'lucide-react-native/icons/anchor';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { memo } from 'react';
import { View } from 'react-native';
import { findMatchRange, type Region } from '../../../catalog';
import { RegionThumbnail } from '../../../chart/thumbnail/RegionThumbnail';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStyles, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { SearchPurpose } from '../state/plannerState';
import type { Destination } from './runSearch';

const KIND_ICONS: Record<Destination['kind'], IconGlyph> = {
  anchorage: AnchorIcon,
  harbour: Sailboat,
  town: House,
  island: TreePalm,
  position: Crosshair,
};
const ROW_VERBS: Record<SearchPurpose['kind'], string> = { add: 'Show', insert: 'Insert', move: 'Move to' };

export type DestinationActions = {
  purposeKind: SearchPurpose['kind'];
  onApply: (destination: Destination) => void;
  onShow: (destination: Destination) => void;
};

/** Sets the part of `title` that matches `query` in bold. */
function ResultLabels({ title, subtitle, query }: { title: string; subtitle: string; query: string }) {
  const styles = useStyles();
  const [matchStart, matchEnd] = findMatchRange(title, query) ?? [0, 0];
  return (
    <View style={styles.labels}>
      <Text variant="bodyLarge">
        {title.slice(0, matchStart)}
        <Text variant="bodyLargeStrong">{title.slice(matchStart, matchEnd)}</Text>
        {title.slice(matchEnd)}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  );
}

/** When adding, the row shows the destination and its button adds it. Otherwise the row inserts or moves there. */
export function DestinationRow({
  destination,
  query,
  purposeKind,
  onApply,
  onShow,
}: DestinationActions & { destination: Destination; query: string }) {
  const styles = useStyles();
  const { title, subtitle, kind } = destination;
  const isAdding = purposeKind === 'add';
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${ROW_VERBS[purposeKind]} ${title}, ${subtitle}`}
        onPress={() => (isAdding ? onShow(destination) : onApply(destination))}
        style={styles.result}
      >
        <View style={[styles.leading, styles.kindBadge]}>
          <Icon glyph={KIND_ICONS[kind]} color="accent" size={18} />
        </View>
        <ResultLabels title={title} subtitle={subtitle} query={query} />
      </Touchable>
      {isAdding && (
        <IconButton icon={Plus} accessibilityLabel={`Add ${title}, ${subtitle}`} onPress={() => onApply(destination)} />
      )}
    </View>
  );
}

export const RegionRow = memo(function RegionRow({
  region,
  query,
  onShow,
}: {
  region: Region;
  query: string;
  onShow: (region: Region) => void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`Show ${region.name}, ${region.area}`}
        onPress={() => onShow(region)}
        style={styles.result}
      >
        <RegionThumbnail region={region} style={styles.leading} />
        <ResultLabels title={region.name} subtitle={region.area} query={query} />
        <Icon glyph={ChevronRight} color="iconTertiary" />
      </Touchable>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  result: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  leading: { width: sizes.roundButton, height: sizes.roundButton, borderRadius: radii.chip, overflow: 'hidden' },
  kindBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.legLabelSecondaryFill,
  },
  labels: { flex: 1, paddingVertical: spacing.sm },
}));
