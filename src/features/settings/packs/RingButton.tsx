import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export const RING_RADIUS = 13;
export const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_CENTER = sizes.minTouchTarget / 2;

type RingButtonProps = { accessibilityLabel: string; onPress: () => void; rings: CircleProps[]; children: ReactNode };

/** Draws `rings` in order around `children`. A dash pattern starts at the top. */
export function RingButton({ rings, children, ...touchableProps }: RingButtonProps) {
  return (
    <Touchable {...touchableProps}>
      <Svg width={sizes.minTouchTarget} height={sizes.minTouchTarget}>
        {rings.map((ring, index) => (
          <Circle
            key={index}
            cx={RING_CENTER}
            cy={RING_CENTER}
            r={RING_RADIUS}
            fill="none"
            strokeLinecap="round"
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
            {...ring}
          />
        ))}
      </Svg>
      <View style={styles.glyph}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
