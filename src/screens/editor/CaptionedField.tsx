import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { colors, spacing } from '../../ui/theme';

/** Larger text would make the field too high to stay above a landscape keyboard. */
const MAX_FONT_SCALE = 1.15;

type CaptionedFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A 48 dp text field with its label inside. `FieldErrors` shows its error. */
export function CaptionedField({ label, isInvalid, style, ...props }: CaptionedFieldProps): ReactElement {
  return (
    <View style={style}>
      <TextField
        label={label}
        isLabelHidden
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, isInvalid && styles.invalid]}
        {...props}
      />
      <View aria-hidden pointerEvents="none" style={styles.caption}>
        <Text
          variant="small"
          color={isInvalid ? 'danger' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: spacing.lg, paddingBottom: 0 },
  invalid: { borderColor: colors.danger },
  caption: { position: 'absolute', top: spacing.xs, left: spacing.md + 1 },
});
