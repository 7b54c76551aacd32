import type { ReactElement, ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  Notice,
  Screen,
  TextButton,
} from '../../ui';

type FreezeInput = Schemas['FreezeInput'];

const FIELD_NAMES = ['phone', 'birthDate', 'pin'];

interface RemoteFreezeFormProps {
  header: ReactNode;
  onFrozen: () => void;
}

/** The phone may be someone else's, so no field offers or saves an autofill value. */
export function RemoteFreezeForm({
  header,
  onFrozen,
}: RemoteFreezeFormProps): ReactElement {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const requiredText = createRequiredSchema(t('errors.FIELD_REQUIRED'));
  const schema = object({
    phone: requiredText,
    birthDate: requiredText,
    pin: requiredText,
  });

  async function freezeUser(body: FreezeInput): Promise<void> {
    await api.POST('/auth/freezes', { body });
    onFrozen();
  }

  return (
    <Form<FreezeInput>
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, FIELD_NAMES, freezeUser(values))
      }
    >
      {({ handleSubmit, submitting }) => (
        <Screen
          header={header}
          footer={
            <>
              <FormError />
              <Button
                variant="destructive"
                label={t('freeze.action')}
                isLoading={submitting}
                onPress={handleSubmit}
              />
              <TextButton
                label={t('freeze.withoutPin')}
                onPress={() =>
                  services.browser.openPage(services.config.supportUrl)
                }
              />
            </>
          }
        >
          <AppText color="secondary">{t('freeze.formDescription')}</AppText>
          <FormTextField
            name="phone"
            label={t('auth.phone')}
            placeholder="090-0000-0000"
            inputMode="tel"
            autoComplete="off"
          />
          <FormTextField
            name="birthDate"
            label={t('freeze.birthDate')}
            hint={t('freeze.birthDateHint')}
            inputMode="numeric"
            autoComplete="off"
          />
          <FormTextField
            secureTextEntry
            name="pin"
            label={t('freeze.pin')}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={() => handleSubmit()}
          />
          <Notice message={t('freeze.formerCredentials')} />
        </Screen>
      )}
    </Form>
  );
}
