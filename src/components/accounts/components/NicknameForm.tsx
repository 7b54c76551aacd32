import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { LIMITS } from '../../../api/limits';
import { useUpdateAccount } from '../../../hooks/useUpdateAccount';
import type { LinkedAccount } from '../../../types/api';
import {
  createMaxLengthSchema,
  validateValues,
} from '../../../utils/validation';
import { Button, FormError, FormTextField } from '../../ui';

interface NicknameValues {
  nickname?: string;
}

interface NicknameFormProps {
  account: LinkedAccount;
  onDone: () => void;
}

export function NicknameForm({
  account,
  onDone,
}: NicknameFormProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  const schema = object({
    nickname: createMaxLengthSchema(
      LIMITS.maxNicknameLength,
      t('errors.TEXT_TOO_LONG')
    ),
  });

  async function saveNickname({
    nickname = '',
  }: NicknameValues): Promise<void> {
    await update.mutateAsync({ id: account.id, nickname });
    onDone();
  }

  return (
    <Form<NicknameValues>
      initialValues={{ nickname: account.nickname }}
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['nickname'], saveNickname(values))
      }
    >
      {({ handleSubmit, submitting }) => (
        <>
          <FormTextField
            autoFocus
            name="nickname"
            label={t('accounts.nickname')}
            hint={t('accounts.nicknameHint')}
            maxCharacterCount={LIMITS.maxNicknameLength}
          />
          <FormError />
          <Button
            label={t('common.save')}
            isLoading={submitting}
            onPress={handleSubmit}
          />
        </>
      )}
    </Form>
  );
}
