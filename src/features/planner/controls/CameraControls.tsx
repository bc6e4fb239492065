import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, View } from 'react-native';
import type { Rect } from '../../../domain/geo';
import { Divider } from '../../../ui/Divider';
import { spacing } from '../../../ui/theme';
import { useCommands } from '../editing/CommandsProvider';
import { useHasWaypoints } from '../state/usePlan';
import { createFrameStyle, FloatingSurface } from './FloatingSurface';
import { ToolbarButton } from './ToolbarButton';

function LayersButton() {
  const { startActivity } = useCommands();
  return (
    <ToolbarButton
      icon={Layers}
      label="Chart layers"
      onPress={(anchor) => startActivity({ kind: 'chooseLayer', anchor })}
    />
  );
}

function FitButton() {
  const { cameraController } = useCommands();
  const hasWaypoints = useHasWaypoints();
  return (
    <ToolbarButton icon={Scan} label="Fit voyage" isDisabled={!hasWaypoints} onPress={cameraController.fitVoyage} />
  );
}

export function CameraControls({ frame, isCompact }: { frame: Rect; isCompact: boolean }) {
  const { cameraController } = useCommands();
  if (isCompact) {
    return (
      <FloatingSurface style={createFrameStyle(frame)}>
        <LayersButton />
        <FitButton />
      </FloatingSurface>
    );
  }
  return (
    <View style={[createFrameStyle(frame), styles.stack]}>
      <FloatingSurface>
        <LayersButton />
      </FloatingSurface>
      <FloatingSurface style={styles.zoomButtons}>
        <ToolbarButton icon={Plus} label="Zoom in" onPress={() => cameraController.zoomCamera(1)} />
        <Divider style={styles.divider} />
        <ToolbarButton icon={Minus} label="Zoom out" onPress={() => cameraController.zoomCamera(-1)} />
      </FloatingSurface>
      <FloatingSurface>
        <FitButton />
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { justifyContent: 'space-between' },
  zoomButtons: { flexDirection: 'column' },
  divider: { width: spacing.xl },
});
