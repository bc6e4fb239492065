import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from './theme';

type DividerProps = { style?: StyleProp<ViewStyle> };

export const Divider = memo(function Divider({ style }: DividerProps) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
});

/** The double rule under a screen's title. */
export function HeaderDivider({ style }: DividerProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return <View style={[styles.doubleRule, { opacity: scheme === 'dark' ? 0.35 : 0.7 }, style]} />;
}

const useStyles = createStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.separator },
  doubleRule: { height: 4, borderTopWidth: 1.2, borderBottomWidth: 0.5, borderColor: colors.textPrimary },
}));
