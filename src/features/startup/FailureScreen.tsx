import type { PropsWithChildren } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import shipIllustration from '../../../assets/illustrations/ship.png';
import { EmptyState } from '../../ui/EmptyState';
import { createStyles } from '../../ui/theme';

/** The full-window layout that the recovery screen and the render error screen share. */
export function FailureScreen(props: PropsWithChildren<{ title: string; message: string }>) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <EmptyState illustration={shipIllustration} {...props} />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
