import Svg, { Path, Text } from 'react-native-svg';
import type { SerifFamily } from '../theme';
import { NORTH_LABEL, ROSE_FILL_PATH, ROSE_RADIUS, ROSE_STROKE_PATH } from './roseGeometry';

const HALF_EXTENT = NORTH_LABEL.fontSize - NORTH_LABEL.baselineY;
const VIEW_BOX = [-HALF_EXTENT, -HALF_EXTENT, 2 * HALF_EXTENT, 2 * HALF_EXTENT].join(' ');
const LINE_WIDTH = 0.5;
const FONT_FAMILY: SerifFamily = 'SerifSemiBold';

/** `radius` is that of the ring. The view is a square of about 2.6 radii, which leaves room for the "N". */
export function CompassRose({ radius, color }: { radius: number; color: string }) {
  const scale = radius / ROSE_RADIUS;
  const size = 2 * HALF_EXTENT * scale;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={ROSE_FILL_PATH} fill={color} />
      <Path d={ROSE_STROKE_PATH} fill="none" stroke={color} strokeWidth={LINE_WIDTH / scale} strokeLinejoin="round" />
      <Text
        y={NORTH_LABEL.baselineY}
        fill={color}
        fontFamily={FONT_FAMILY}
        fontSize={NORTH_LABEL.fontSize}
        textAnchor="middle"
      >
        N
      </Text>
    </Svg>
  );
}
