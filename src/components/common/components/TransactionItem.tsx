import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import {
  formatEntryTitle,
  getDisplayStatus,
  isTransaction,
  type HistoryEntry,
} from '../../../utils/transactions';
import { AppText, IconTile, ListItem } from '../../ui';
import { STATUS_STYLES, TYPE_ICONS } from '../utils/statusStyles';
import { StatusBadge } from './StatusBadge';

interface TransactionItemProps {
  entry: HistoryEntry;
}

export const TransactionItem = memo(function TransactionRow({
  entry,
}: TransactionItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const status = getDisplayStatus(entry);
  const { tone, isVoid } = STATUS_STYLES[status];

  function handlePress(): void {
    if (isTransaction(entry)) {
      navigation.navigate('TransactionDetail', { transactionId: entry.id });
    } else {
      navigation.navigate('SubmissionResult', { submission: entry });
    }
  }

  const summary = (
    <View style={isLargeText ? styles.summaryRow : styles.summary}>
      {status === 'received' ? (
        <AppText variant="number" color="success">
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
      {tone === 'success' ? (
        <AppText variant="caption" color="muted">
          {t(`transactions.statuses.${status}`)}
        </AppText>
      ) : (
        <StatusBadge status={status} />
      )}
    </View>
  );

  return (
    <ListItem
      title={formatEntryTitle(t, entry)}
      titleVariant={isCompact ? 'label' : 'body'}
      titleAccessory={isLargeText && summary}
      subtitle={formatRelativeTime(t, entry.createdAt)}
      leading={
        !isLargeText && (
          <IconTile icon={TYPE_ICONS[entry.type]} size={isCompact ? 32 : 40} />
        )
      }
      trailing={!isLargeText && summary}
      onPress={handlePress}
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
