import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import { ActionTiles, ShareIcon, type TileAction } from '../../ui';
import { getReceiptTexts } from '../utils/getReceiptTexts';

interface TransactionTilesProps {
  transaction: Transaction;
}

export function TransactionTiles({
  transaction,
}: TransactionTilesProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { id: transactionId, status } = transaction;
  const actions: TileAction[] = [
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
