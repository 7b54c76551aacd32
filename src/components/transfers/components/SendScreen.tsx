import { useState, type ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { collectSubmitErrors } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import {
  BANK_ACCOUNT_TEXT_FIELDS,
  INITIAL_BANK_ACCOUNT_VALUES,
} from '../../common';
import { Button, FormError, Screen, TitleBar } from '../../ui';
import {
  createQueryFromValues,
  resolveRecipient,
  validateDestination,
  type DestinationValues,
} from '../utils/recipientQueries';
import { DestinationFields } from './DestinationFields';
import { RecentPayees } from './RecentPayees';
import { RecipientCard } from './RecipientCard';
import { UnregisteredActions } from './UnregisteredActions';

const TEXT_FIELDS = [
  'aliasValue',
  'providerUserId',
  ...BANK_ACCOUNT_TEXT_FIELDS,
];

interface Lookup {
  values: DestinationValues;
  recipient: Schemas['Recipient'];
}

export function SendScreen({
  navigation,
  route,
}: ScreenProps<'Send'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { accountId, method = 'alias' } = route.params;
  const isLargeText = useIsLargeText();
  const [lookup, setLookup] = useState<Lookup>();
  const [unregisteredValues, setUnregisteredValues] =
    useState<DestinationValues>();

  async function lookUpRecipient(values: DestinationValues): Promise<void> {
    Keyboard.dismiss();
    try {
      setLookup({
        values,
        recipient: await resolveRecipient(api, createQueryFromValues(values)),
      });
    } catch (error) {
      const isUnregistered = getRefusalCode(error) === 'ALIAS_NOT_REGISTERED';
      setUnregisteredValues(isUnregistered ? values : undefined);
      throw error;
    }
  }

  /** The name stands beside the button that confirms it, however small the screen is. */
  function renderConfirmation({ recipient }: Lookup): ReactElement {
    return (
      <>
        <RecipientCard
          name={recipient.resolvedName}
          previousName={recipient.previousName}
        />
        <Button
          label={t('transfers.confirmName')}
          onPress={() =>
            navigation.navigate('TransferAmount', { recipient, accountId })
          }
        />
      </>
    );
  }

  return (
    <Form<DestinationValues>
      initialValues={{ ...INITIAL_BANK_ACCOUNT_VALUES, method }}
      validate={(values) => validateDestination(t, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, TEXT_FIELDS, lookUpRecipient(values))
      }
    >
      {({ form, handleSubmit, hasSubmitErrors, submitting, values }) => (
        <Screen
          header={
            <TitleBar title={t('home.send')} onBack={navigation.goBack} />
          }
          footer={
            // Every edit creates new `values`, which withdraws the name.
            lookup?.values === values ? (
              renderConfirmation(lookup)
            ) : (
              <>
                <FormError />
                <Button
                  label={t('transfers.lookUp')}
                  isLoading={submitting}
                  onPress={handleSubmit}
                />
                {/* With large text the footer scrolls, and the button belongs next to the fields. */}
                {isLargeText && <RecentPayees accountId={accountId} />}
              </>
            )
          }
        >
          <DestinationFields />
          {hasSubmitErrors && unregisteredValues === values && (
            <UnregisteredActions
              onUseBankAccount={() =>
                form.restart({ ...values, method: 'account' })
              }
            />
          )}
          {!isLargeText && <RecentPayees accountId={accountId} />}
        </Screen>
      )}
    </Form>
  );
}
