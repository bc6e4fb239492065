import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing, type ColorName } from '../../../ui/theme';
import { Touchable, type Anchor } from '../../../ui/Touchable';

type ToolbarButtonProps = {
  icon: IconGlyph;
  label: string;
  isLabelShown?: boolean;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: (anchor: Anchor) => void;
};

/** Like a system bar button it keeps its size, and shows the large content viewer at accessibility text sizes. */
export const ToolbarButton = memo(function ToolbarButton({
  icon,
  label,
  isLabelShown = false,
  color,
  ...touchableProps
}: ToolbarButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.button}
      {...touchableProps}
    >
      <Icon glyph={icon} color={color} />
      {isLabelShown && (
        <Text variant="bodyMedium" color={color} allowFontScaling={false}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
