import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { colors, radii, sizes, spacing, typography } from './theme';

type TextFieldProps = TextInputProps & {
  label: string;
  /** For a toolbar: TalkBack still reads `label`. */
  isLabelHidden?: boolean;
  error?: string;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        // Without this, Android covers a landscape screen with the keyboard's own full-screen field.
        disableFullscreenUI
        cursorColor={colors.accent}
        placeholderTextColor={colors.secondaryText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid, style]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
