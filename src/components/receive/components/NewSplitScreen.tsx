import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { collectSubmitErrors } from '../../../api/describeError';
import { LIMITS } from '../../../api/limits';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useScreenExit } from '../../../hooks/useScreenExit';
import type { ScreenProps } from '../../../types/navigation';
import { AccountPicker, MessageField } from '../../common';
import {
  Button,
  FormError,
  FormTextField,
  Notice,
  Screen,
  TitleBar,
} from '../../ui';
import { useOpenRequests } from '../hooks/useOpenRequests';
import { useRequestActions } from '../hooks/useRequestActions';
import {
  toSplitInput,
  validateSplit,
  type SplitValues,
} from '../utils/splitForm';
import {
  MIN_PARTICIPANT_COUNT,
  ParticipantStepper,
} from './ParticipantStepper';
import { SplitPreview } from './SplitPreview';

export function NewSplitScreen({
  navigation,
  route,
}: ScreenProps<'NewSplit'>): ReactElement {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { totalYen, storeName = '' } = route.params;
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );
  const { obtainRequest } = useRequestActions();
  const isAccountActive = account?.status === 'active';
  const existingSplit = useOpenRequests().data?.find(
    ({ split }) => split && split.totalYen === totalYen
  );

  async function createSplit(values: SplitValues): Promise<void> {
    const request = await obtainRequest({
      accountId: account?.id ?? '',
      message: values.message,
      split: toSplitInput(values),
    });
    replaceScreen('Split', { requestId: request.id });
  }

  return (
    <Form<SplitValues>
      initialValues={{
        total: totalYen?.toString(),
        participantCount: MIN_PARTICIPANT_COUNT,
        message: [...storeName].slice(0, LIMITS.maxMessageLength).join(''),
      }}
      validate={(values) => validateSplit(t, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['message'], createSplit(values))
      }
    >
      {({ handleSubmit, submitting, values }) => (
        <Screen
          header={
            <TitleBar title={t('splits.title')} onBack={navigation.goBack} />
          }
          footer={
            <>
              <FormError />
              {!isAccountActive && (
                <Notice
                  tone="warning"
                  message={t('errors.ACCOUNT_NOT_ACTIVE')}
                />
              )}
              <Button
                label={t('splits.create')}
                isDisabled={!isAccountActive}
                isLoading={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          {existingSplit && (
            <Notice
              message={t('splits.alreadyOpen')}
              action={{
                label: t('splits.openExisting'),
                onPress: () =>
                  navigation.replace('Split', { requestId: existingSplit.id }),
              }}
            />
          )}
          <SplitPreview split={toSplitInput(values)} />
          <FormTextField
            name="total"
            label={t('splits.total')}
            inputMode="numeric"
          />
          <ParticipantStepper />
          <MessageField />
          <AccountPicker
            isReceiving
            account={account}
            onSelect={selectAccount}
          />
        </Screen>
      )}
    </Form>
  );
}
