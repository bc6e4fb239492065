import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItineraryCard } from './ItineraryCard';
import type { ItineraryPreview } from './itineraryPreview';

const COLUMN_COUNT = 3;
const GAP = 18;
/** In a narrower window the featured card goes above the tiles. */
const MIN_SIDE_BY_SIDE_WIDTH = 1170;

/** The first itinerary as a large card, and the other six in two rows. Grows to fill its parent. */
export function ItineraryGrid({ previews: [featured, ...others] }: { previews: readonly ItineraryPreview[] }) {
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const rows = [others.slice(0, COLUMN_COUNT), others.slice(COLUMN_COUNT)];
  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      {featured && (
        <ItineraryCard
          preview={featured}
          variant="featured"
          style={isSideBySide ? styles.featuredBeside : styles.featuredAbove}
        />
      )}
      <View style={[styles.column, isSideBySide && styles.cell]}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((preview) => (
              <ItineraryCard key={preview.itinerary.id} preview={preview} variant="tile" style={styles.cell} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  column: { flexGrow: 1, gap: GAP },
  cell: { flex: 1 },
  featuredBeside: { width: '32%' },
  featuredAbove: { flexGrow: 1, minHeight: 380 },
});
