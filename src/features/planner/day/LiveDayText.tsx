import { useCallback, useRef, useSyncExternalStore } from 'react';
import { Dimensions, type Text as NativeText } from 'react-native';
import type { PlannedDay } from '../../../catalog/plannedDay';
import { getItemAt } from '../../../domain/collections';
import { Text, type TextProps } from '../../../ui/Text';
import { usePlannerState } from '../state/plannerState';
import { subscribeWhileOnScreen } from '../state/subscribeWhileOnScreen';

type LiveDayTextProps = Pick<TextProps, 'variant' | 'color'> & {
  dayNumber: number;
  formatText: (day: PlannedDay) => string;
};

function measureVisibility(view: NativeText | null, onOffScreen: () => void): void {
  view?.measureInWindow((_x, y, _width, height) => {
    if (y + height < 0 || y > Dimensions.get('window').height) onOffScreen();
  });
}

/** One figure of a day that follows a drag or the slider, without a render of the row around it. */
export function LiveDayText({ dayNumber, formatText, variant, color }: LiveDayTextProps) {
  const state = usePlannerState();
  const textRef = useRef<NativeText>(null);
  const subscribeToFigures = useCallback(
    (listener: () => void) =>
      subscribeWhileOnScreen(state, (onOffScreen) => measureVisibility(textRef.current, onOffScreen), listener),
    [state],
  );
  const getText = () => formatText(getItemAt(state.liveFigures.getValue().days, dayNumber - 1));
  return (
    <Text ref={textRef} variant={variant} color={color}>
      {useSyncExternalStore(subscribeToFigures, getText)}
    </Text>
  );
}
