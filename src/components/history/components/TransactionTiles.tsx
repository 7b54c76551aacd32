import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import { formatEntryTitle } from '../../../utils/transactions';
import { ActionTiles, ShareIcon, type TileAction, UsersIcon } from '../../ui';
import { getReceiptTexts } from '../utils/getReceiptTexts';

interface TransactionTilesProps {
  transaction: Transaction;
}

export function TransactionTiles({
  transaction,
}: TransactionTilesProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { id: transactionId, type, status, accountId, amountYen } = transaction;
  const actions: TileAction[] = [
    {
      label: t('splits.start'),
      icon: UsersIcon,
      color: 'amber',
      isHidden: type !== 'payment' || status !== 'completed',
      onPress: () =>
        navigate('NewSplit', {
          accountId,
          totalYen: amountYen,
          storeName: formatEntryTitle(t, transaction),
        }),
    },
    {
      label: getReceiptTexts(t, transaction).openLabel,
      icon: ShareIcon,
      color: 'accent',
      isHidden: status === 'pending' || status === 'failed',
      onPress: () => navigate('Receipt', { transactionId }),
    },
  ];
  return <ActionTiles actions={actions} />;
}
