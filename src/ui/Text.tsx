import { memo, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { getOrCreate } from '../domain/collections';
import { typography, useTheme, type ColorName, type TextVariant } from './theme';

const MAX_SERIF_FONT_SCALE = 1.8;

export type TextProps = NativeTextProps & { ref?: Ref<NativeText>; variant?: TextVariant; color?: ColorName };

const isSerif = (variant: TextVariant) => 'fontFamily' in typography[variant];

// A style that keeps its identity is not processed again when only the text changes, as at each step of the slider.
const textStyles = new Map<string, TextStyle>();

function createTextStyle(variant: TextVariant, color: string): TextStyle {
  const fontVariant: TextStyle['fontVariant'] = [isSerif(variant) ? 'lining-nums' : 'tabular-nums'];
  return StyleSheet.create({ text: { ...typography[variant], fontVariant, color } }).text;
}

export const Text = memo(function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  const colorValue = useTheme().colors[color];
  const textStyle = getOrCreate(textStyles, variant + colorValue, () => createTextStyle(variant, colorValue));
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif(variant) ? MAX_SERIF_FONT_SCALE : undefined}
      style={style ? [textStyle, style] : textStyle}
      {...props}
    />
  );
});
