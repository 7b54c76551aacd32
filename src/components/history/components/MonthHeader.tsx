import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { HistoryFilter } from '../../../types/api';
import { formatMonth } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import { OutdatedTotalNote } from '../../common';
import { AppText, Section } from '../../ui';
import { useMonthlyTotals } from '../hooks/useMonthlyTotals';

interface MonthHeaderProps {
  month: string;
  filter: HistoryFilter;
}

export function MonthHeader({ month, filter }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { query, getTotal } = useMonthlyTotals(filter, month);
  const total = getTotal(month);
  return (
    <Section
      title={formatMonth(t, month)}
      trailing={
        total && (
          <View style={styles.totals}>
            <AppText variant="label" color="muted">
              {t('history.spent')}{' '}
              <AppText variant="labelBold">{formatYen(total.spentYen)}</AppText>
            </AppText>
            {total.receivedYen > 0 && (
              <AppText variant="caption" color="muted">
                {t('history.received')} {formatYen(total.receivedYen)}
              </AppText>
            )}
            <OutdatedTotalNote query={query} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-end', paddingVertical: spacing.sm },
});
