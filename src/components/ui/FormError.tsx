import type { ReactElement } from 'react';
import { useFormState } from 'react-final-form';
import { Notice } from './Notice';

/** Shows the enclosing form's submission error that belongs to no field. */
export function FormError(): ReactElement | null {
  const { submitError, dirtySinceLastSubmit } = useFormState({
    subscription: { submitError: true, dirtySinceLastSubmit: true },
  });
  return submitError && !dirtySinceLastSubmit ? (
    <Notice tone="danger" message={submitError} />
  ) : null;
}
