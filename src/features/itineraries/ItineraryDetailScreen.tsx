import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import lighthouse from '../../../assets/illustrations/lighthouse.png';
import { loadItineraries } from '../../catalog';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';
import { CompactItinerary } from './CompactItinerary';
import { buildItineraryPreview } from './itineraryPreview';
import { WideItinerary } from './WideItinerary';

function ItineraryNotFound() {
  return (
    <Screen>
      <EmptyState
        illustration={lighthouse}
        title="Itinerary not found"
        message="This link doesn't lead to any of the seven itineraries."
      >
        <Button
          label="See all itineraries"
          variant="primary"
          size="large"
          onPress={() => router.dismissTo('/itineraries')}
        />
      </EmptyState>
    </Screen>
  );
}

export function ItineraryDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isWide } = useLayout();
  const itinerary = loadItineraries().find((candidate) => candidate.id === id);
  const preview = useMemo(() => itinerary && buildItineraryPreview(itinerary), [itinerary]);

  if (!preview) return <ItineraryNotFound />;
  return isWide ? <WideItinerary key={id} preview={preview} /> : <CompactItinerary key={id} preview={preview} />;
}
