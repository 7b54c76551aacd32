import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { readItems } from '../../../api/client';
import { collectSubmitErrors } from '../../../api/describeError';
import { queryKeys } from '../../../api/queryKeys';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenExit } from '../../../hooks/useScreenExit';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import { validateValues } from '../../../utils/validation';
import {
  AccountPicker,
  CounterpartyHeader,
  createMessageSchema,
  createTransferAmountSchema,
  MessageField,
  NotificationsOffNotice,
  parseYen,
} from '../../common';
import {
  Button,
  Footnote,
  FormError,
  FormTextField,
  Screen,
  TitleBar,
} from '../../ui';
import { DayOfMonthField } from './DayOfMonthField';
import { RemoveReminderButton } from './RemoveReminderButton';

/** The most common payday in Japan. */
const DEFAULT_DAY_OF_MONTH = 25;

interface ReminderValues {
  dayOfMonth: number;
  amount?: string;
  message?: string;
}

export function PayeeReminderScreen({
  navigation,
  route,
}: ScreenProps<'PayeeReminder'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { api, queryClient } = useRuntime();
  const { payee, reminder } = route.params;
  const { account, selectAccount } = useAccountSelection(reminder?.accountId);
  const schema = object({
    amount: createTransferAmountSchema(t).required(t('errors.FIELD_REQUIRED')),
    message: createMessageSchema(t),
  });

  function finishChange(reminders: Schemas['PayeeReminder'][]): void {
    queryClient.setQueryData(queryKeys.payeeReminders, reminders);
    closeScreen();
  }

  async function saveReminder({
    amount,
    ...values
  }: ReminderValues): Promise<void> {
    const body = {
      ...values,
      accountId: account?.id ?? '',
      amountYen: parseYen(amount) ?? 0,
    };
    finishChange(
      await readItems(
        api.PUT('/payees/{id}/reminder', {
          params: { path: { id: payee.id } },
          body,
        })
      )
    );
  }

  return (
    <Form<ReminderValues>
      initialValues={{
        dayOfMonth: reminder?.dayOfMonth ?? DEFAULT_DAY_OF_MONTH,
        amount: reminder?.amountYen.toString(),
        message: reminder?.message,
      }}
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['message'], saveReminder(values))
      }
    >
      {({ handleSubmit, submitting }) => (
        <Screen
          header={
            <TitleBar title={t('reminders.title')} onBack={navigation.goBack} />
          }
          footer={
            <>
              <FormError />
              <Button
                label={t('common.save')}
                isDisabled={!account}
                isLoading={submitting}
                onPress={handleSubmit}
              />
              <Footnote text={t('reminders.sendsNothing')} />
            </>
          }
        >
          <CounterpartyHeader type="transfer" name={payee.resolvedName} />
          <NotificationsOffNotice />
          <DayOfMonthField />
          <FormTextField
            name="amount"
            label={t('reminders.amount')}
            inputMode="numeric"
          />
          <MessageField />
          <AccountPicker account={account} onSelect={selectAccount} />
          {reminder && (
            <RemoveReminderButton payeeId={payee.id} onRemoved={finishChange} />
          )}
        </Screen>
      )}
    </Form>
  );
}
