import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { collectSubmitErrors } from '../../../api/describeError';
import type { ScreenProps } from '../../../types/navigation';
import {
  BANK_ACCOUNT_TEXT_FIELDS,
  BankAccountFields,
  INITIAL_BANK_ACCOUNT_VALUES,
  toBankAccountInput,
  validateBankAccount,
  type BankAccountValues,
} from '../../common';
import { Button, FormError, Notice, Screen, TitleBar } from '../../ui';
import { useStartLink } from '../hooks/useAccountLink';

export function LinkAccountScreen({
  navigation,
}: ScreenProps<'LinkAccount'>): ReactElement {
  const { t } = useTranslation();
  const link = useStartLink();
  return (
    <Form<BankAccountValues>
      initialValues={INITIAL_BANK_ACCOUNT_VALUES}
      validate={(values) => validateBankAccount(t, values)}
      onSubmit={(values) =>
        collectSubmitErrors(
          t,
          BANK_ACCOUNT_TEXT_FIELDS,
          link.mutateAsync(toBankAccountInput(values))
        )
      }
    >
      {({ handleSubmit, submitting }) => (
        <Screen
          header={
            <TitleBar
              title={t('accounts.linkTitle')}
              onBack={navigation.goBack}
            />
          }
          footer={
            <>
              <FormError />
              <Button
                label={t('accounts.continueToBank')}
                isLoading={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <BankAccountFields />
          <Notice message={t('accounts.linkNotice')} />
        </Screen>
      )}
    </Form>
  );
}
