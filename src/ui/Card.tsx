import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles, radii, shadows } from './theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
}));
