import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { getRegion, REGIONS, type Region } from '../../../catalog';
import { RegionThumbnail } from '../../../chart/thumbnail/RegionThumbnail';
import { useSetting } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { findLaunchRegion } from '../camera/cameraTargets';
import { useCommands } from '../editing/CommandsProvider';

const FEATURED_REGIONS = ['virgin-islands', 'society-islands', 'dalmatia', 'ionian', 'gocek', 'whitsundays'].map(
  getRegion,
);
const ALL_REGIONS = [...new Set([...FEATURED_REGIONS, ...REGIONS])];

function RegionChoice({ region, isSelected }: { region: Region; isSelected: boolean }) {
  const styles = useStyles();
  const { cameraController } = useCommands();
  const { isTextLarge } = useLayout();
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={region.name}
      aria-checked={isSelected}
      onPress={() => cameraController.showRegion(region)}
      style={{ width: isTextLarge ? '100%' : '50%' }}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <RegionThumbnail region={region} style={styles.thumbnail} />
      </View>
      <View style={styles.caption}>
        <Text variant="footnoteMedium" style={styles.flexibleText}>
          {region.name}
        </Text>
        {isSelected && <Icon glyph={Check} size={sizes.smallIcon} />}
      </View>
    </Touchable>
  );
}

/** Offers a place to start while the voyage has no waypoints. */
export const CruisingGroundPicker = memo(function CruisingGroundPicker() {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedRegion = findLaunchRegion(useSetting('lastLaunchRegion'));
  return (
    <View style={styles.picker}>
      <View style={styles.heading}>
        <Text accessibilityRole="header" variant="title3" style={styles.flexibleText}>
          Choose a cruising ground
        </Text>
        <Button
          label={isExpanded ? 'Fewer' : `All ${REGIONS.length}`}
          variant="plain"
          color="accent"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      </View>
      <View style={styles.grid}>
        {(isExpanded ? ALL_REGIONS : FEATURED_REGIONS).map((region) => (
          <RegionChoice key={region.id} region={region} isSelected={region === selectedRegion} />
        ))}
      </View>
      <Button
        icon={BookOpen}
        label="Start from a seven-day itinerary"
        onPress={() => router.navigate('/itineraries')}
      />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  picker: { padding: spacing.lg, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: spacing.xs },
  toggle: { paddingHorizontal: spacing.xs },
  flexibleText: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingBottom: spacing.lg },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.thumbnail + spacing.xs,
    borderCurve: 'continuous',
  },
  selectedRing: { borderColor: colors.textPrimary },
  thumbnail: { height: 88, borderRadius: radii.thumbnail, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxs,
    paddingHorizontal: 6,
  },
}));
