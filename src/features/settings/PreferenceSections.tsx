import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { StyleSheet } from 'react-native';
import { isBlankVoyage } from '../../domain/voyage';
import { useServices } from '../../services/ServicesContext';
import { updateSettings } from '../../store/appStore';
import { useAppStore, useSetting } from '../../store/hooks';
import type { Settings } from '../../store/schemas';
import { getActiveVoyage } from '../../store/voyageList';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { SpeedSlider } from '../../ui/SpeedSlider';
import { spacing } from '../../ui/theme';

const UNIT_SEGMENTS: Segment<Settings['unit']>[] = [
  { value: 'nautical', label: 'Knots · nm', accessibilityLabel: 'Knots and nautical miles' },
  { value: 'statute', label: 'mph · miles', accessibilityLabel: 'mph and statute miles' },
];

const APPEARANCE_SEGMENTS: Segment<Settings['appearance']>[] = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

/** Returns a setting and its setter, which plays the selection haptic when the value changes. */
function useEditableSetting<Key extends keyof Settings>(key: Key) {
  const store = useAppStore();
  const { playHaptic } = useServices();
  const value = useSetting(key);

  function setValue(newValue: Settings[Key]): void {
    if (newValue !== value) playHaptic('selection');
    updateSettings(store, { [key]: newValue });
  }
  return [value, setValue] as const;
}

export function PreferenceSections() {
  const store = useAppStore();
  const [unit, setUnit] = useEditableSetting('unit');
  const [defaultSpeedKnots, setDefaultSpeedKnots] = useEditableSetting('defaultSpeedKnots');
  const [appearance, setAppearance] = useEditableSetting('appearance');

  function commitDefaultSpeed(speedKnots: number): void {
    setDefaultSpeedKnots(speedKnots);
    // The blank voyage in the planner, for example after a first launch, is still a new voyage to the user.
    const voyage = getActiveVoyage(store);
    if (isBlankVoyage(voyage)) store.voyages.setRecord({ ...voyage, speedKnots });
  }

  return (
    <>
      <SectionHeader title="Units" />
      <Card style={styles.segmentCard}>
        <SegmentedControl accessibilityLabel="Units" segments={UNIT_SEGMENTS} value={unit} onChange={setUnit} />
      </Card>
      <SectionHeader title="Default speed" />
      <Card style={styles.speedCard}>
        <SpeedSlider
          accessibilityLabel="Default speed for new voyages"
          speedKnots={defaultSpeedKnots}
          unit={unit}
          onPreview={setDefaultSpeedKnots}
          onCommit={commitDefaultSpeed}
        />
      </Card>
      <SectionHeader title="Appearance" />
      <Card style={styles.segmentCard}>
        <SegmentedControl
          accessibilityLabel="Appearance"
          segments={APPEARANCE_SEGMENTS}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  segmentCard: { padding: 7 },
  speedCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
