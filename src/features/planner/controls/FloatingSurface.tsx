import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { Rect } from '../../../domain/geo';
import { useDisplaySettings } from '../../../ui/displaySettings';
import { addHairline, createStyles, radii, shadows } from '../../../ui/theme';

export function createFrameStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** The paper capsule behind a row of controls on the chart. */
export function FloatingSurface({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const { isTransparencyReduced } = useDisplaySettings();
  return <View style={[styles.surface, isTransparencyReduced && styles.opaque, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.popover,
    borderCurve: 'continuous',
    backgroundColor: colors.toolbarFill,
    // The hairline is a shadow, so that it takes no room from the 44-point buttons.
    boxShadow: addHairline(shadows.toolbar, colors.border),
  },
  opaque: { backgroundColor: colors.opaqueToolbarFill },
}));
