import type { SharedValue } from 'react-native-reanimated';
import type { ChartCamera } from '../camera/useChartCamera';
import type { PinTarget } from './pinTargets';

/** A touch that moves further than this many screen points is a pan, not a tap. */
export const TOUCH_SLOP = 10;

export type GestureContext = {
  camera: ChartCamera;
  pinTargets: SharedValue<PinTarget[]>;
  /** The current touch interrupted a moving chart, so it is not a tap. */
  didStopAnimation: SharedValue<boolean>;
};
