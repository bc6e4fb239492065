import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from './theme';

const MAX_SERIF_FONT_SCALE = 1.8;

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isSerif = 'fontFamily' in typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif ? MAX_SERIF_FONT_SCALE : undefined}
      style={[variantStyles[variant], isSerif ? styles.serif : styles.system, { color: colors[color] }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  serif: { fontVariant: ['lining-nums'] },
  system: { fontVariant: ['tabular-nums'] },
});
