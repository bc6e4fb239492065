import { View } from 'react-native';
import { setSpeed } from '../../../domain/voyage';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../store/hooks';
import { SpeedSlider } from '../../../ui/SpeedSlider';
import { createStyles, spacing } from '../../../ui/theme';
import { useCommands } from '../editing/CommandsProvider';
import { SPEED_BAR_HEIGHT } from '../layout/plannerLayout';
import { usePlannerState } from '../state/plannerState';
import { useLiveValue } from '../state/usePlan';

export function SpeedBar() {
  const styles = useStyles();
  const { editor } = useCommands();
  const { draftSpeedKnots } = usePlannerState();
  const { playHaptic } = useServices();
  const speedKnots = useLiveValue((figures) => figures.speedKnots);
  const unit = useSetting('unit');

  function previewSpeed(newSpeedKnots: number) {
    if (newSpeedKnots === speedKnots) return;
    draftSpeedKnots.setValue(newSpeedKnots);
    playHaptic('selection');
  }

  function commitSpeed(newSpeedKnots: number) {
    // A stepper or the screen reader commits without a preview.
    if (newSpeedKnots !== speedKnots) playHaptic('selection');
    editor.applyEdit((voyage) => setSpeed(voyage, newSpeedKnots));
    draftSpeedKnots.setValue(null);
  }

  return (
    <View style={styles.bar}>
      <SpeedSlider
        accessibilityLabel="Speed"
        caption="Speed"
        speedKnots={speedKnots}
        unit={unit}
        onPreview={previewSpeed}
        onCommit={commitSpeed}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: SPEED_BAR_HEIGHT,
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
}));
