import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import type { ScreenProps } from '../../../types/navigation';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import { Button, FormError, FormTextField, Screen } from '../../ui';
import { useSmsSignIn } from '../hooks/useSmsSignIn';
import { SignOutNotice } from './SignOutNotice';
import { WelcomeHeader } from './WelcomeHeader';
import { WelcomeIntroduction } from './WelcomeIntroduction';
import { WelcomeLinks } from './WelcomeLinks';

interface PhoneValues {
  phone: string;
}

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useSmsSignIn();
  const schema = object({
    phone: createRequiredSchema(t('errors.FIELD_REQUIRED')),
  });

  async function startSignIn({ phone }: PhoneValues): Promise<void> {
    navigation.navigate('SmsCode', {
      phone,
      resendAfterSeconds: await requestCode(phone),
    });
  }

  return (
    <Form<PhoneValues>
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['phone'], startSignIn(values))
      }
    >
      {({ handleSubmit, submitting }) => (
        <Screen
          header={<WelcomeHeader />}
          footer={
            <>
              <FormTextField
                name="phone"
                label={t('auth.phone')}
                placeholder="090-0000-0000"
                hint={t('auth.returningUser')}
                inputMode="tel"
                autoComplete="tel"
                textContentType="telephoneNumber"
                onSubmitEditing={() => handleSubmit()}
              />
              <FormError />
              <Button
                label={t('auth.requestCode')}
                isLoading={submitting}
                onPress={handleSubmit}
              />
              <WelcomeLinks />
            </>
          }
        >
          <SignOutNotice />
          <WelcomeIntroduction />
        </Screen>
      )}
    </Form>
  );
}
