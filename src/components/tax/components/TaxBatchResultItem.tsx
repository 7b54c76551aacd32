import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenEntry } from '../../../hooks/useOpenEntry';
import { sizes } from '../../../theme';
import type { SavedTaxSlip } from '../../../types/api';
import { formatDueDate, formatShortTaxTitle } from '../../../utils/formatTax';
import {
  getDisplayStatus,
  isTransaction,
  type HistoryEntry,
} from '../../../utils/transactions';
import { StatusBadge } from '../../common';
import { Badge, Chevron } from '../../ui';
import { SlipItem } from './SlipItem';

interface TaxBatchResultItemProps {
  slip: SavedTaxSlip;
  /** Undefined if the batch made no payment of the slip. */
  entry: HistoryEntry | undefined;
}

/** A slip that has a transaction opens its details, which offer the receipt. */
export function TaxBatchResultItem({
  slip,
  entry,
}: TaxBatchResultItemProps): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const payment =
    entry && isTransaction(entry) && entry.type === 'taxPayment'
      ? entry
      : undefined;
  return (
    <SlipItem
      title={formatShortTaxTitle(t, slip)}
      subtitle={
        payment?.receiptNo
          ? `${t('tax.receiptNumber')} ${payment.receiptNo}`
          : formatDueDate(t, slip.dueDate)
      }
      amountYen={slip.amountYen}
      badge={
        entry ? (
          <StatusBadge status={getDisplayStatus(entry)} />
        ) : (
          <Badge tone="secondary" label={t('transactions.statuses.notSent')} />
        )
      }
      trailing={<View style={styles.chevron}>{payment && <Chevron />}</View>}
      onPress={payment && (() => openEntry(payment))}
    />
  );
}

const styles = StyleSheet.create({
  chevron: { width: sizes.icon },
});
