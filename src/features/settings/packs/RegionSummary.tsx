import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { Region } from '../../../catalog';
import { RegionThumbnail } from '../../../chart/thumbnail/RegionThumbnail';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radii, sizes, spacing } from '../../../ui/theme';
import { Touchable, type Anchor } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { describeRegionStatus, type StatusPart } from './packText';

const THUMBNAIL_SIZE = 44;
const THUMBNAIL_INSET = 10;
const TONE_ICONS = { success: CircleCheck, danger: CircleAlert };
/** The distance from the edge of a row to its text, where a divider between rows starts. */
export const REGION_NAME_INSET = THUMBNAIL_INSET + THUMBNAIL_SIZE + spacing.md;

/** With large text, each part has a line of its own. */
function StatusLine({ status }: { status: StatusPart[] }) {
  const { isTextLarge } = useLayout();
  return (
    <View style={!isTextLarge && styles.statusLine}>
      {status.map(({ text, tone }, index) => (
        <View key={index} style={styles.statusPart}>
          {tone && <Icon glyph={TONE_ICONS[tone]} color={tone} size={sizes.inlineIcon} />}
          <Text
            variant={tone ? 'footnoteMedium' : 'footnote'}
            color={tone ?? 'textSecondary'}
            style={styles.statusText}
          >
            {text}
            {!isTextLarge && index < status.length - 1 && (
              <Text variant="footnote" color="textSecondary">
                {' ·'}
              </Text>
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

type RegionSummaryProps = { region: Region; status: StatusPart[]; onPress?: (anchor: Anchor) => void };

/** The thumbnail, name and status of a region, as one element for the screen reader. */
export function RegionSummary({ region, status, onPress }: RegionSummaryProps) {
  const accessibilityLabel = describeRegionStatus(region.name, status);
  const content = (
    <>
      <RegionThumbnail region={region} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{region.name}</Text>
        <StatusLine status={status} />
      </View>
    </>
  );
  return onPress ? (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.summary}>
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.summary}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: THUMBNAIL_INSET,
    paddingVertical: 6,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.chip },
  texts: { flex: 1 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  statusPart: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  statusText: { flexShrink: 1 },
});
