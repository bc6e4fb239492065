import { router } from 'expo-router';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RouteThumbnail } from '../../chart/thumbnail/RouteThumbnail';
import { UNITS } from '../../domain/format';
import { useSetting } from '../../store/hooks';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { ItineraryPreview } from './itineraryPreview';

type ItineraryCardProps = {
  preview: ItineraryPreview;
  /** A `row` has its chart beside the text; the other two have it above. */
  variant: 'featured' | 'tile' | 'row';
  style?: StyleProp<ViewStyle>;
};

const ROUTE_COLOR_DAY_NUMBER = 3;

export function ItineraryCard({ preview: { itinerary, route, area, baseName }, variant, style }: ItineraryCardProps) {
  const { perNm, distanceSymbol, distanceName } = UNITS[useSetting('unit')];
  const distance = Math.round(route.distanceNm * perNm);
  const isFeatured = variant === 'featured';
  const isRow = variant === 'row';
  const description = isFeatured ? itinerary.summary : itinerary.tagline;
  return (
    <Touchable
      accessibilityLabel={`${itinerary.destination}, ${area}, ${distance} ${distanceName} from ${baseName}. ${description}`}
      onPress={() => router.navigate(`/itineraries/${itinerary.id}`)}
      style={style}
    >
      <Card style={styles.card}>
        <View style={[styles.clip, isRow && styles.row]}>
          <RouteThumbnail
            route={route}
            colorDayNumber={ROUTE_COLOR_DAY_NUMBER}
            style={isRow ? styles.sideChart : styles.topChart}
          />
          <View style={[styles.text, isRow && styles.rowText, isFeatured && styles.featuredText]}>
            <Text variant="sectionHeader" color="textSecondary">
              {area}
            </Text>
            <Text variant={isFeatured ? 'title1' : 'title3'}>{itinerary.destination}</Text>
            <Text variant="note" color="textSecondary" style={isFeatured ? styles.summary : styles.tagline}>
              {description}
            </Text>
            <Text variant="footnoteMedium">{`${distance} ${distanceSymbol} from ${baseName}`}</Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.listCard },
  clip: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.listCard, borderCurve: 'continuous' },
  row: { flexDirection: 'row' },
  topChart: { flexGrow: 1, minHeight: 170 },
  sideChart: { width: '34%', minHeight: 124 },
  text: { gap: 3, padding: 14 },
  rowText: { flex: 1, justifyContent: 'center' },
  featuredText: { gap: spacing.xs, padding: 20 },
  summary: { fontSize: 16 },
  tagline: { fontSize: 14 },
});
