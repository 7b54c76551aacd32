import { useState, type ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { readData } from '../../../api/client';
import { collectSubmitErrors } from '../../../api/describeError';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import { readResendDelay, VerificationCodeForm } from '../../common';
import {
  Button,
  FormError,
  FormTextField,
  Notice,
  Screen,
  TitleBar,
} from '../../ui';

interface NewPhoneFormProps {
  header: ReactElement;
  onVerify: (phone: string, code: string) => Promise<void>;
}

/** Takes the new number, and then the code that is sent to it. */
export function NewPhoneForm({
  header,
  onVerify,
}: NewPhoneFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  // Undefined until a code is sent.
  const [resendAfterSeconds, setResendAfterSeconds] = useState<number>();
  const schema = object({
    phone: createRequiredSchema(t('errors.FIELD_REQUIRED')),
  });

  function requestCode(phone: string): Promise<number> {
    return readResendDelay(
      readData(api.POST('/me/phone-verifications', { body: { phone } }))
    );
  }

  return (
    <Form<{ phone: string }>
      validate={(values) => validateValues(schema, values)}
      onSubmit={({ phone }) =>
        collectSubmitErrors(
          t,
          ['phone'],
          requestCode(phone).then(setResendAfterSeconds)
        )
      }
    >
      {({ handleSubmit, submitting, values: { phone } }) =>
        resendAfterSeconds === undefined ? (
          <Screen
            header={header}
            footer={
              <>
                <FormError />
                <Button
                  label={t('auth.requestCode')}
                  isLoading={submitting}
                  onPress={handleSubmit}
                />
              </>
            }
          >
            <FormTextField
              autoFocus
              name="phone"
              label={t('profile.newPhone')}
              placeholder="090-0000-0000"
              inputMode="tel"
              autoComplete="tel"
            />
            <Notice message={t('profile.phoneChangeNote')} />
          </Screen>
        ) : (
          <VerificationCodeForm
            header={
              <TitleBar
                title={t('verification.title')}
                onBack={() => setResendAfterSeconds(undefined)}
              />
            }
            recipient={phone}
            resendAfterSeconds={resendAfterSeconds}
            onVerify={(code) => onVerify(phone, code)}
            onResend={() => requestCode(phone)}
          />
        )
      }
    </Form>
  );
}
