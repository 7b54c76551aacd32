import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import { colors, radii, spacing } from '../../../theme';
import { formatMonth, getJapanMonth } from '../../../utils/formatDates';
import { SpentAmount } from '../../common';
import { TextButton } from '../../ui';
import { useMonthlyTotals } from '../hooks/useMonthlyTotals';
import { ChartLegend } from './ChartLegend';
import type { FilterProps } from './FilterSheet';
import { MonthBar } from './MonthBar';

/** Six months of spending by type, from the filter's account or from all. */
export function SpendingChart({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getJapanMonth(useToday());
  const selectedMonth = filter.month ?? currentMonth;
  const { query, months, getTotal } = useMonthlyTotals(
    { accountId: filter.accountId },
    selectedMonth
  );
  const selectedTotal = getTotal(selectedMonth);
  const maxYen = Math.max(
    ...months.map((month) => getTotal(month)?.spentYen ?? 0)
  );

  return (
    <View style={styles.card}>
      <SpentAmount
        monthName={formatMonth(t, selectedMonth)}
        amountYen={selectedTotal?.spentYen}
        query={query}
      />
      <View
        role="radiogroup"
        aria-label={t('history.chart')}
        style={styles.bars}
      >
        {[...months].reverse().map((month) => (
          <MonthBar
            key={month}
            month={month}
            total={getTotal(month)}
            maxYen={maxYen}
            isSelected={month === selectedMonth}
            onPress={() => onChange({ ...filter, month })}
          />
        ))}
      </View>
      <ChartLegend spentYenByType={selectedTotal?.spentYenByType} />
      {query.isError && (
        <TextButton label={t('history.reloadTotals')} onPress={query.refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.lg,
  },
  bars: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
