import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import { formatEntryTitle, getRefundedYen } from '../../../utils/transactions';
import {
  ActionTiles,
  PencilIcon,
  ShareIcon,
  type TileAction,
  UsersIcon,
} from '../../ui';
import { MemoSheet } from './MemoSheet';

interface TransactionTilesProps {
  transaction: Transaction;
}

export function TransactionTiles({
  transaction,
}: TransactionTilesProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const [isMemoOpen, setIsMemoOpen] = useState(false);
  const [memoDraft, setMemoDraft] = useState<string>();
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
          totalYen: amountYen - getRefundedYen(transaction),
          storeName: formatEntryTitle(t, transaction),
        }),
    },
    {
      label: t('history.receipt.open'),
      icon: ShareIcon,
      color: 'accent',
      isHidden: status === 'pending' || status === 'failed',
      onPress: () => navigate('Receipt', { transactionId }),
    },
    {
      label: t('history.memo'),
      icon: PencilIcon,
      color: 'mint',
      onPress: () => setIsMemoOpen(true),
    },
  ];

  function handleMemoClose(unsavedMemo?: string): void {
    setIsMemoOpen(false);
    setMemoDraft(unsavedMemo);
  }

  return (
    <>
      <ActionTiles actions={actions} />
      {isMemoOpen && (
        <MemoSheet
          transactionId={transactionId}
          initialMemo={memoDraft ?? transaction.memo}
          onClose={handleMemoClose}
        />
      )}
    </>
  );
}
