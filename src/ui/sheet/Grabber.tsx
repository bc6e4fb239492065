import { View } from 'react-native';
import { createStyles, radii } from '../theme';

export const GRABBER_HEIGHT = 16;

export function Grabber() {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { height: GRABBER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 36, height: 5, borderRadius: radii.capsule, backgroundColor: colors.iconTertiary, opacity: 0.5 },
}));
