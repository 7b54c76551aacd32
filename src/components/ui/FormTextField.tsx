import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { getVisibleError } from '../../utils/validation';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
}

/** A text field of the enclosing react-final-form. */
export function FormTextField({
  name,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { input, meta } = useField<string>(name);

  function handleChangeText(text: string): void {
    input.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...textFieldProps}
      value={input.value}
      error={getVisibleError(meta)}
      onChangeText={handleChangeText}
    />
  );
}
