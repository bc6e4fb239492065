import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { createStyles, radii, sizes, spacing, typography, useTheme } from '../../../ui/theme';

type SearchFieldProps = {
  query: string;
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
  onClose: () => void;
};

export function SearchField({ query, onChangeQuery, onSubmit, onClose }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon glyph={Search} color="textSecondary" />
        <TextInput
          accessibilityLabel="Place or position"
          placeholder="Place or position"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          autoFocus
          autoCorrect={false}
          spellCheck={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          submitBehavior="submit"
          value={query}
          onChangeText={onChangeQuery}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
      </View>
      <IconButton icon={X} accessibilityLabel="Close search" onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minTouchTarget,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.textPrimary,
  },
}));
