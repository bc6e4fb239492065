import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { radii, sizes, type ColorName } from './theme';
import { Touchable, type Anchor } from './Touchable';
import { useControlFill, type ControlVariant } from './useControlFill';

type IconButtonProps = {
  icon: IconGlyph;
  accessibilityLabel: string;
  onPress: (anchor: Anchor) => void;
  variant?: ControlVariant;
  color?: ColorName;
  /** The visible circle. The touch target is at least 44 points. */
  diameter?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  variant = 'secondary',
  color,
  diameter = sizes.roundButton,
  ...touchableProps
}: IconButtonProps) {
  const { fillStyle, contentColor } = useControlFill(variant);
  return (
    <Touchable style={styles.centered} {...touchableProps}>
      <View style={[styles.centered, fillStyle, { width: diameter, height: diameter }]}>
        <Icon glyph={icon} color={color ?? contentColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
