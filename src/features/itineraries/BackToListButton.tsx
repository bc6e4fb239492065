import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { HeaderButton } from '../../ui/HeaderButton';

/** Opens the list also when a link led straight to the itinerary. */
export function BackToListButton() {
  return (
    <HeaderButton
      icon={ChevronLeft}
      label="Itineraries"
      accessibilityLabel="Back to Itineraries"
      onPress={() => router.dismissTo('/itineraries')}
    />
  );
}
