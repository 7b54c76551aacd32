import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import { CancelHoldButton } from '../../common';
import { Button, ReceiptTextIcon, SendIcon } from '../../ui';

interface TransactionActionProps {
  transaction: Transaction;
}

export function TransactionAction({
  transaction,
}: TransactionActionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();

  if (transaction.isUnderReview) {
    return <CancelHoldButton transactionId={transaction.id} />;
  }
  if (transaction.type === 'transfer' && transaction.status !== 'pending') {
    const { destination, resolvedName, accountId } = transaction;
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
          })
        }
      />
    );
  }
  if (transaction.type === 'taxPayment' && transaction.status === 'completed') {
    return (
      <Button
        icon={ReceiptTextIcon}
        label={t('tax.openReceipt')}
        onPress={() =>
          navigation.navigate('TaxReceipt', { transactionId: transaction.id })
        }
      />
    );
  }
  return null;
}
