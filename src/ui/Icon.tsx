import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { sizes, useTheme, type ColorName } from './theme';

export type IconGlyph = LucideIcon;
type IconProps = { glyph: IconGlyph; color?: ColorName; size?: number };

export const Icon = memo(function Icon({ glyph: Glyph, color = 'textPrimary', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});
