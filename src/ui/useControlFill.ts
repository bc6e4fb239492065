import type { ViewStyle } from 'react-native';
import { createStyles, type ColorName } from './theme';

/** `primary` is ink, `secondary` sits on a panel or card, `raised` sits on a screen's background, `plain` has no fill. */
export type ControlVariant = 'primary' | 'secondary' | 'raised' | 'plain';

export function useControlFill(variant: ControlVariant): { fillStyle: ViewStyle; contentColor: ColorName } {
  return { fillStyle: useFillStyles()[variant], contentColor: variant === 'primary' ? 'onPrimary' : 'textPrimary' };
}

const useFillStyles = createStyles((colors) => ({
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.controlFill },
  raised: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.separator },
  plain: {},
}));
