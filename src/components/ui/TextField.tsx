import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, maxFontScales, spacing, typography } from '../../theme';
import { countCharacters } from '../../utils/text';
import { FieldFrame } from './FieldFrame';

// `maxLength` is left out because it truncates text that a Japanese IME is still composing.
export interface TextFieldProps extends Omit<
  TextInputProps,
  'maxLength' | 'onBlur' | 'onFocus'
> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. It does not limit the input. */
  maxCharacterCount?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  value,
  hint,
  error,
  maxCharacterCount,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacterCount
    ? `${countCharacters(value)} / ${maxCharacterCount}`
    : undefined;
  return (
    <FieldFrame
      label={label}
      counter={counter}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        value={value}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.body}
        placeholderTextColor={colors.muted}
        // iOS may not scroll the screen to a multiline field that scrolls by itself.
        scrollEnabled={false}
        selectionColor={colors.accent}
        style={[styles.input, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    includeFontPadding: false,
    minWidth: 0,
    padding: spacing.md,
  },
});
