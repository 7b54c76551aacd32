import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import {
  Button,
  Footnote,
  FormError,
  FormTextField,
  Screen,
  TextButton,
} from '../../ui';
import { useSmsSignIn } from '../hooks/useSmsSignIn';
import { LegalLinks } from './LegalLinks';
import { SignOutNotice } from './SignOutNotice';
import { WelcomeHeader } from './WelcomeHeader';
import { WelcomeIntroduction } from './WelcomeIntroduction';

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
                inputMode="tel"
                autoComplete="tel"
                textContentType="telephoneNumber"
                onSubmitEditing={() => handleSubmit()}
              />
              <FormError />
              <Button
                label={t('auth.requestCode')}
                isLoading={submitting}
                style={styles.button}
                onPress={handleSubmit}
              />
              <Footnote text={t('auth.returningUser')} />
              <TextButton
                label={t('freeze.lostPhone')}
                onPress={() => navigation.navigate('RemoteFreeze')}
              />
            </>
          }
        >
          <SignOutNotice />
          <WelcomeIntroduction />
          <LegalLinks />
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
