import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { getRefusalCode } from '../../../api/errors';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useRemainingYen } from '../../../hooks/useDailyLimits';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { getDestinationKey } from '../../../utils/transactions';
import { validateValues } from '../../../utils/validation';
import {
  AccountPicker,
  createMessageSchema,
  MessageField,
  RemainingLimitNote,
  SubmissionFooter,
  type SubmissionDraft,
} from '../../common';
import {
  AmountText,
  AppText,
  DetailList,
  Notice,
  Screen,
  TitleBar,
} from '../../ui';
import { listDestinationDetails } from '../utils/listDestinationDetails';

interface MessageValues {
  message?: string;
}

export function TransferConfirmScreen({
  navigation,
  route,
}: ScreenProps<'TransferConfirm'>): ReactElement {
  const { t } = useTranslation();
  const { recipient, amountYen, amountRouteKey } = route.params;
  const { recipientId, resolvedName, destination } = recipient;
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );
  const isOverLimit = amountYen > useRemainingYen('transfer');
  const schema = object({ message: createMessageSchema(t) });

  function createDraft(
    accountId: string,
    { message }: MessageValues
  ): SubmissionDraft {
    return {
      request: {
        type: 'transfer',
        input: { recipientId, accountId, amountYen, message },
      },
      title: resolvedName,
      counterpartyKey: getDestinationKey(destination),
      amountYen,
      retryRoute: {
        name: 'TransferConfirm',
        params: { recipient, amountYen, message },
      },
    };
  }

  function updateAmountStep(
    accountId: string | undefined,
    message: string | undefined
  ): void {
    if (amountRouteKey) {
      navigation.dispatch({
        ...CommonActions.setParams({ accountId, message }),
        source: amountRouteKey,
      });
    }
  }

  function resolveAgain({ message }: MessageValues): void {
    navigation.popToTop();
    navigation.navigate('SendAgain', {
      destination,
      previousName: resolvedName,
      amountYen,
      message,
      accountId: account?.id,
    });
  }

  function getRefusalAction(
    error: Error,
    values: MessageValues
  ): { label: string; onPress: () => void } | undefined {
    const code = getRefusalCode(error);
    if (code === 'RECIPIENT_EXPIRED') {
      return {
        label: t('transfers.lookUp'),
        onPress: () => resolveAgain(values),
      };
    }
    return code?.startsWith('PAYMENT_REQUEST_')
      ? { label: t('common.goHome'), onPress: navigation.popToTop }
      : undefined;
  }

  return (
    // The footer submits, after the credential check. The form only validates.
    <Form<MessageValues>
      initialValues={{ message: route.params.message }}
      validate={(values) => validateValues(schema, values)}
      onSubmit={() => undefined}
    >
      {({ values, invalid }) => (
        <Screen
          header={
            <TitleBar
              title={t('transfers.confirmTitle')}
              onBack={navigation.goBack}
            />
          }
          footer={
            <>
              {isOverLimit && (
                <Notice tone="warning" message={t('dailyLimits.exceeded')} />
              )}
              <SubmissionFooter
                label={t('transfers.send')}
                account={account}
                isDisabled={invalid || isOverLimit}
                createDraft={(accountId) => createDraft(accountId, values)}
                getRefusalAction={(error) => getRefusalAction(error, values)}
              />
            </>
          }
        >
          <View style={styles.summary}>
            <AppText variant="heading" align="center">
              {resolvedName}
            </AppText>
            <AmountText amountYen={amountYen} maxFontSize={48} />
            {!amountRouteKey && <RemainingLimitNote limitType="transfer" />}
          </View>
          <DetailList
            details={[
              ...listDestinationDetails(t, destination),
              { label: t('transfers.fee'), value: t('transfers.noFee') },
            ]}
          />
          <AccountPicker
            account={account}
            onSelect={(accountId) => {
              selectAccount(accountId);
              updateAmountStep(accountId, values.message);
            }}
          />
          <Notice message={t('transfers.irrevocable')} />
          <MessageField
            onChangeText={(message) => updateAmountStep(account?.id, message)}
          />
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.md },
});
