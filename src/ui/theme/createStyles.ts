import { StyleSheet } from 'react-native';
import { COLORS, type Colors } from './colors';
import { useTheme } from './useTheme';

/** Builds a style sheet once per colour scheme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
