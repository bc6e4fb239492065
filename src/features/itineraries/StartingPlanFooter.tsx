import { router } from 'expo-router';
import { useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createVoyageDays, type Itinerary } from '../../catalog';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { openNewVoyage } from '../../store/voyageList';
import { Button } from '../../ui/Button';
import { createStyles, spacing } from '../../ui/theme';

export function StartingPlanFooter({ itinerary, style }: { itinerary: Itinerary; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const store = useAppStore();
  const { playHaptic } = useServices();
  const hasCopiedRef = useRef(false);

  function copyToPlanner() {
    // The button stays on screen during the transition, where a second tap would make a second voyage.
    if (hasCopiedRef.current) return;
    hasCopiedRef.current = true;
    openNewVoyage(store, { name: itinerary.destination, days: createVoyageDays(itinerary) });
    playHaptic('success');
    router.dismissTo('/');
  }

  return (
    <View style={[styles.footer, style]}>
      <Button label="Use as starting plan" variant="primary" size="large" onPress={copyToPlanner} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.separator },
}));
