import { createContext, use } from 'react';
import { COLORS, type Colors, type ColorScheme } from './colors';

export type Theme = { scheme: ColorScheme; colors: Colors };

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}
