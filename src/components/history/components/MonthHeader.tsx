import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { formatMonth } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText, Section } from '../../ui';

interface MonthHeaderProps {
  month: string;
  total: Schemas['MonthlyTotal'] | undefined;
}

export function MonthHeader({ month, total }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section
      title={formatMonth(t, month)}
      trailing={
        total && (
          <View style={styles.totals}>
            <AppText variant="label" color="muted" align="right">
              {t('history.spent')}{' '}
              <AppText variant="labelBold">{formatYen(total.spentYen)}</AppText>
            </AppText>
            {total.receivedYen > 0 && (
              <AppText variant="caption" color="muted" align="right">
                {t('history.received')} {formatYen(total.receivedYen)}
              </AppText>
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.sm },
});
