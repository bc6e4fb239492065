import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { countCodePoints } from '../domain/voyage';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { createStyles, radii, spacing, typography, useTheme } from './theme';

type TextFieldProps = Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'multiline' | 'autoCapitalize' | 'selectTextOnFocus' | 'onSubmitEditing'
> & {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The limit that the counter shows, in code points. Longer text is kept, so that a paste loses nothing. */
  maxLength: number;
  errorMessage?: string | null;
};

export function TextField({ maxLength, errorMessage, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  return (
    <View>
      <View style={[styles.field, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}>
        <TextInput
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          autoCorrect={inputProps.multiline === true}
          clearButtonMode="while-editing"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        <Text
          accessibilityLabel={`${length} of ${maxLength} characters`}
          variant="footnote"
          maxFontSizeMultiplier={1.3}
          color={length > maxLength ? 'danger' : 'textSecondary'}
          style={inputProps.multiline && styles.multilineCounter}
        >
          {length}/{maxLength}
        </Text>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.field,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingLeft: spacing.lg,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 80, maxHeight: 200, paddingTop: spacing.md, paddingBottom: spacing.md },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: spacing.md },
}));
