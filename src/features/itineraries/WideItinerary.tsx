import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DayRoute } from '../../domain/voyage';
import { useServices } from '../../services/ServicesContext';
import { addHairline, createStyles, radii, shadows, spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { ItineraryChart } from './ItineraryChart';
import { ItineraryDescription } from './ItineraryDescription';
import type { ItineraryPreview } from './itineraryPreview';
import { StartingPlanFooter } from './StartingPlanFooter';

const PANEL_WIDTH = 440;
const LARGE_TEXT_PANEL_WIDTH = 520;
const PANEL_MARGIN = 14;
const MAX_PANEL_WIDTH_RATIO = 0.48;

/** A live chart with a floating panel. Pressing a day frames it; pressing it again frames the week. */
export function WideItinerary({ preview }: { preview: ItineraryPreview }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { isTextLarge } = useLayout();
  const { playHaptic } = useServices();
  const [selectedDay, setSelectedDay] = useState<DayRoute>();
  const panelFrame = {
    top: safeArea.top + spacing.sm,
    right: safeArea.right + PANEL_MARGIN,
    bottom: Math.max(safeArea.bottom, PANEL_MARGIN),
    width: Math.min(isTextLarge ? LARGE_TEXT_PANEL_WIDTH : PANEL_WIDTH, windowWidth * MAX_PANEL_WIDTH_RATIO),
  };

  function toggleDay(dayRoute: DayRoute) {
    playHaptic('selection');
    setSelectedDay(dayRoute === selectedDay ? undefined : dayRoute);
  }

  return (
    <View style={styles.screen}>
      <ItineraryChart
        route={preview.route}
        selectedDay={selectedDay}
        coveredWidth={panelFrame.right + panelFrame.width}
      />
      <View style={[styles.panel, panelFrame]}>
        <ScrollView contentContainerStyle={styles.content} scrollIndicatorInsets={{ top: radii.panel }}>
          <ItineraryDescription preview={preview} selectedDay={selectedDay} onDayPress={toggleDay} />
        </ScrollView>
        <StartingPlanFooter itinerary={preview.itinerary} style={styles.footer} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: addHairline(shadows.panel, colors.border),
  },
  content: { padding: spacing.xl },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
}));
