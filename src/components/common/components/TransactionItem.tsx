import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useOpenEntry } from '../../../hooks/useOpenEntry';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import {
  getCounterparty,
  getDisplayStatus,
  getEntryNote,
  getRefundedYen,
  type HistoryEntry,
} from '../../../utils/transactions';
import { AppText, Badge, ListItem } from '../../ui';
import { STATUS_STYLES } from '../utils/statusStyles';
import { CounterpartyIcon } from './CounterpartyIcon';
import { StatusBadge } from './StatusBadge';

interface TransactionItemProps {
  entry: HistoryEntry;
}

/** Quiet for a completed transaction, and a badge otherwise. */
function RowStatus({ entry }: TransactionItemProps): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(entry);
  const refundedYen = getRefundedYen(entry);
  if (STATUS_STYLES[status].tone !== 'success') {
    return <StatusBadge status={status} />;
  }
  if (refundedYen > 0) {
    return (
      <Badge
        tone="accent"
        label={t('transactions.refund', { amount: formatYen(refundedYen) })}
      />
    );
  }
  return (
    <AppText variant="caption" color="muted">
      {t(`transactions.statuses.${status}`)}
    </AppText>
  );
}

export const TransactionItem = memo(function TransactionRow({
  entry,
}: TransactionItemProps): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const counterparty = getCounterparty(t, entry);
  const time = formatRelativeTime(t, entry.createdAt);
  const note = getEntryNote(entry);
  const status = getDisplayStatus(entry);
  const { isVoid } = STATUS_STYLES[status];

  const summary = (
    <View style={isLargeText ? styles.summaryRow : styles.summary}>
      {status === 'received' ? (
        <AppText variant="number" color="mint">
          +{formatYen(entry.amountYen)}
        </AppText>
      ) : (
        <AppText
          variant="number"
          color={isVoid ? 'muted' : 'text'}
          style={isVoid && styles.voidAmount}
        >
          {formatYen(entry.amountYen)}
        </AppText>
      )}
      <RowStatus entry={entry} />
    </View>
  );

  return (
    <ListItem
      title={counterparty.name}
      titleVariant={isCompact ? 'label' : 'body'}
      titleAccessory={isLargeText && summary}
      subtitle={note ? [time, note].join(isCompact ? '\n' : ' · ') : time}
      maxSubtitleLineCount={isCompact ? 2 : 1}
      leading={
        !isLargeText && (
          <CounterpartyIcon {...counterparty} size={isCompact ? 32 : 40} />
        )
      }
      trailing={!isLargeText && summary}
      onPress={() => openEntry(entry)}
    />
  );
});

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end' },
  summaryRow: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
  },
  voidAmount: { textDecorationLine: 'line-through' },
});
