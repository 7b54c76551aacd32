import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import { CancelHoldButton } from '../../common';
import { Button, CheckIcon, SendIcon } from '../../ui';
import { useIsRecentPayment } from './useIsRecentPayment';

/** Returns the button of the transaction's next step, if it has one. */
export function useTransactionAction(
  transaction: Transaction | undefined
): ReactElement | undefined {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const isRecentPayment = useIsRecentPayment(transaction);

  if (!transaction) {
    return undefined;
  }
  if (isRecentPayment) {
    return (
      <Button
        icon={CheckIcon}
        label={t('payments.showToStaff')}
        onPress={() =>
          navigation.navigate('TransactionResult', {
            transactionId: transaction.id,
            isReopened: true,
          })
        }
      />
    );
  }
  if (transaction.isUnderReview) {
    return <CancelHoldButton transactionId={transaction.id} />;
  }
  if (
    transaction.type === 'transfer' &&
    transaction.status !== 'pending' &&
    transaction.destination.method !== 'request'
  ) {
    const { destination, resolvedName, accountId, amountYen, message } =
      transaction;
    return (
      <Button
        icon={SendIcon}
        label={t('transfers.sendAgain')}
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('SendAgain', {
            destination,
            previousName: resolvedName,
            accountId,
            amountYen,
            message,
          })
        }
      />
    );
  }
  return undefined;
}
