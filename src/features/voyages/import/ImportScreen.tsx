import { useRoute } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/IconButton';
import { navigateBack } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStyles, sizes, spacing, useTheme } from '../../../ui/theme';
import { ToastOutlet } from '../../../ui/toast/ToastOutlet';
import { ImportFailureView } from './ImportFailureView';
import { ImportPreview } from './ImportPreview';
import { useGpxFile } from './useGpxFile';

/** `useLocalSearchParams` decodes a second time, which breaks the URI of a file with "%" or "#" in its name. */
function useUriParam(): string {
  const { params = {} } = useRoute();
  return 'uri' in params && typeof params.uri === 'string' ? params.uri : '';
}

function FileContents({ uri }: { uri: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const result = useGpxFile(uri);
  if (result === null) {
    return (
      <View accessible aria-busy style={styles.loading}>
        <ActivityIndicator size="large" color={colors.textSecondary} />
        <Text variant="subtitle" color="textSecondary">
          Reading the file…
        </Text>
      </View>
    );
  }
  if (result.status !== 'parsed') return <ImportFailureView failure={result} />;
  return <ImportPreview gpxDocument={result.gpxDocument} fileName={result.fileName} />;
}

export function ImportScreen() {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const uri = useUriParam();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.header}>
        <IconButton icon={X} accessibilityLabel="Cancel import" onPress={navigateBack} />
        <Text accessibilityRole="header" variant="title3" style={styles.title}>
          Import GPX
        </Text>
      </View>
      <FileContents key={uri} uri={uri} />
      <ToastOutlet />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // The margin mirrors the button, so that the title is centred.
  title: { flex: 1, marginRight: sizes.minTouchTarget, textAlign: 'center' },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
}));
