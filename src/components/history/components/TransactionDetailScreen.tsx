import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTransaction } from '../../../hooks/useTransaction';
import type { ScreenProps } from '../../../types/navigation';
import { getCounterparty, getDisplayStatus } from '../../../utils/transactions';
import {
  CounterpartyHeader,
  explainStatus,
  getAccountDetail,
  getTimeDetail,
  listSettlementDetails,
  listTypeDetails,
  QueryPlaceholder,
  STATUS_STYLES,
  StatusBadge,
} from '../../common';
import {
  AmountText,
  Card,
  DetailList,
  DetailSkeleton,
  Notice,
  Screen,
  TitleBar,
} from '../../ui';
import { useTransactionAction } from '../hooks/useTransactionAction';
import { ReportItem } from './ReportItem';
import { TransactionNumber } from './TransactionNumber';
import { TransactionTiles } from './TransactionTiles';

export function TransactionDetailScreen({
  navigation,
  route,
}: ScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);
  const transaction = query.data;
  const action = useTransactionAction(transaction);
  const header = (
    <TitleBar title={t('history.detailTitle')} onBack={navigation.goBack} />
  );

  if (!transaction) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const status = getDisplayStatus(transaction);
  const amountColor = status === 'received' ? 'mint' : 'text';
  const explanation = explainStatus(t, transaction);
  return (
    <Screen header={header} footer={action}>
      <View>
        <CounterpartyHeader {...getCounterparty(t, transaction)} />
        <AmountText
          amountYen={transaction.amountYen}
          maxFontSize={48}
          color={STATUS_STYLES[status].isVoid ? 'muted' : amountColor}
        />
      </View>
      {explanation !== undefined && (
        <Notice
          tone={status === 'failed' ? 'danger' : 'accent'}
          message={explanation}
        />
      )}
      <TransactionTiles transaction={transaction} />
      <DetailList
        details={[
          {
            label: t('transactions.status'),
            value: <StatusBadge status={status} />,
          },
          getTimeDetail(t, transaction),
          ...listSettlementDetails(t, transaction),
          getAccountDetail(t, transaction),
          ...listTypeDetails(t, transaction),
          { label: t('history.memo'), value: transaction.memo },
          {
            label: t('transactions.number'),
            value: <TransactionNumber value={transaction.transactionNumber} />,
          },
        ]}
      />
      <Card>
        <ReportItem transactionId={transaction.id} />
      </Card>
    </Screen>
  );
}
