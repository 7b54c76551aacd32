import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { FormTextField } from '../../ui';

interface MessageFieldProps {
  onChangeText?: (message: string) => void;
}

/** The `message` field of a form that makes or asks for a transfer. */
export function MessageField({
  onChangeText,
}: MessageFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="message"
      label={t('transfers.optionalMessage')}
      maxCharacterCount={LIMITS.maxMessageLength}
      onChangeText={onChangeText}
    />
  );
}
