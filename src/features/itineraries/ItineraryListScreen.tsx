import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadItineraries } from '../../catalog';
import { Screen, ScreenTitle } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { ItineraryCard } from './ItineraryCard';
import { ItineraryGrid } from './ItineraryGrid';
import { buildItineraryPreview } from './itineraryPreview';

export function ItineraryListScreen() {
  const safeArea = useSafeAreaInsets();
  const { isWide, isTextLarge, screenMargin } = useLayout();
  const [previews] = useState(() => loadItineraries().map(buildItineraryPreview));
  const listVariant = isTextLarge && !isWide ? 'tile' : 'row';
  const contentSpacing = {
    gap: isWide ? spacing.lg : spacing.md,
    paddingHorizontal: screenMargin,
    paddingBottom: Math.max(safeArea.bottom, spacing.lg),
  };
  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, contentSpacing]}>
        <ScreenTitle title="Itineraries" subtitle={isWide ? 'Seven cruising grounds, seven days each' : undefined} />
        {isWide && !isTextLarge ? (
          <ItineraryGrid previews={previews} />
        ) : (
          previews.map((preview) => (
            <ItineraryCard key={preview.itinerary.id} preview={preview} variant={listVariant} />
          ))
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
