import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../../ui/theme';

const RING_WIDTH = 2;
const RING_GAP = 2;
/** The space that the ring takes on each side, whether or not it shows. */
export const RING_INSET = RING_WIDTH + RING_GAP;

export function SelectionRing({ isSelected, children }: PropsWithChildren<{ isSelected: boolean }>) {
  const styles = useStyles();
  return <View style={[styles.ring, isSelected && styles.selected]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.thumbnail + RING_INSET,
    borderCurve: 'continuous',
  },
  selected: { borderColor: colors.textPrimary },
}));
