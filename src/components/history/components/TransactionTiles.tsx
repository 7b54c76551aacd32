import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import { ActionTiles, ReceiptTextIcon, type TileAction } from '../../ui';

interface TransactionTilesProps {
  transaction: Transaction;
}

export function TransactionTiles({
  transaction,
}: TransactionTilesProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { id: transactionId, type, status } = transaction;
  const actions: TileAction[] = [
    {
      label: t('tax.openReceipt'),
      icon: ReceiptTextIcon,
      color: 'accent',
      isHidden: type !== 'taxPayment' || status !== 'completed',
      onPress: () => navigate('TaxReceipt', { transactionId }),
    },
  ];
  return <ActionTiles actions={actions} />;
}
