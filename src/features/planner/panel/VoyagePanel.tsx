import { View } from 'react-native';
import { addHairline, createStyles, radii, shadows, spacing } from '../../../ui/theme';
import { createFrameStyle } from '../controls/FloatingSurface';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { DayList } from './DayList';
import { SpeedBar } from './SpeedBar';
import { VoyageSheet } from './VoyageSheet';

/** Floats beside the chart in a wide window, and is a bottom sheet in a narrow one. */
export function VoyagePanel() {
  const styles = useStyles();
  const { panelFrame } = usePlannerLayout();
  if (!panelFrame) return <VoyageSheet />;
  return (
    <View testID="side-panel" style={[styles.panel, createFrameStyle(panelFrame)]}>
      <DayList />
      <SpeedBar />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    paddingTop: spacing.lg,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: addHairline(shadows.panel, colors.border),
  },
}));
