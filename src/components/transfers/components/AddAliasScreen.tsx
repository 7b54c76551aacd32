import { useState, type ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../types/navigation';
import { formatPhone } from '../../../utils/formatNumbers';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import { AccountPicker, VerificationCodeForm } from '../../common';
import {
  Button,
  DetailList,
  FormError,
  FormTextField,
  Notice,
  Screen,
  Section,
  TitleBar,
} from '../../ui';
import { useAliasActions, type AliasProof } from '../hooks/useAliasActions';

interface AliasValues {
  email: string;
}

export function AddAliasScreen({
  navigation,
  route,
}: ScreenProps<'AddAlias'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { kind } = route.params;
  const phone = useUser().data?.phone ?? '';
  const { account, selectAccount } = useAccountSelection();
  const { requestEmailCode, createAlias } = useAliasActions();
  const [challenge, setChallenge] = useState<{
    email: string;
    resendAfterSeconds: number;
  }>();
  const schema = object(
    kind === 'email'
      ? { email: createRequiredSchema(t('errors.FIELD_REQUIRED')) }
      : {}
  );

  async function registerAlias(proof: AliasProof): Promise<void> {
    await createAlias(proof, account?.id ?? '');
    closeScreen();
  }

  async function submitValues({ email }: AliasValues): Promise<void> {
    if (kind === 'phone') {
      await registerAlias({ kind });
    } else {
      setChallenge({
        email,
        resendAfterSeconds: await requestEmailCode(email),
      });
    }
  }

  return (
    <Form<AliasValues>
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['email'], submitValues(values))
      }
    >
      {({ handleSubmit, submitting }) =>
        challenge ? (
          <VerificationCodeForm
            header={
              <TitleBar
                title={t('verification.title')}
                onBack={() => setChallenge(undefined)}
              />
            }
            recipient={challenge.email}
            resendAfterSeconds={challenge.resendAfterSeconds}
            onVerify={(code) =>
              registerAlias({ kind: 'email', email: challenge.email, code })
            }
            onResend={() => requestEmailCode(challenge.email)}
          />
        ) : (
          <Screen
            header={
              <TitleBar
                title={t(`aliases.add.${kind}`)}
                onBack={navigation.goBack}
              />
            }
            footer={
              <>
                <FormError />
                <Button
                  label={
                    kind === 'phone'
                      ? t('aliases.register')
                      : t('auth.requestCode')
                  }
                  isLoading={submitting}
                  onPress={handleSubmit}
                />
              </>
            }
          >
            {kind === 'phone' ? (
              <DetailList
                valueVariant="number"
                details={[
                  { label: t('auth.phone'), value: formatPhone(phone) },
                ]}
              />
            ) : (
              <FormTextField
                name="email"
                label={t('aliases.email')}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
              />
            )}
            <Section isMinor title={t('aliases.account')}>
              <AccountPicker account={account} onSelect={selectAccount} />
            </Section>
            <Notice message={t('aliases.nameDisclosure')} />
          </Screen>
        )
      }
    </Form>
  );
}
