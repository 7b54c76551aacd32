import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { maxFontScales, spacing, type ColorName } from '../../../theme';
import { AmountText, AppText, Skeleton } from '../../ui';
import { OutdatedTotalNote } from './OutdatedTotalNote';

interface SpentAmountProps {
  monthName: string;
  /** Undefined until `query` has data. */
  amountYen: number | undefined;
  query: UseQueryResult;
  labelColor?: ColorName;
  maxWidth?: number;
}

/** A month's spending as a large amount: current, dated, unavailable or loading. */
export function SpentAmount({
  monthName,
  amountYen,
  query,
  labelColor = 'muted',
  maxWidth,
}: SpentAmountProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const labelProps = {
    color: labelColor,
    maxFontSizeMultiplier: maxFontScales.compact,
  };

  function renderAmount(): ReactElement {
    if (amountYen !== undefined) {
      return (
        <AmountText
          amountYen={amountYen}
          align="left"
          maxFontSize={32}
          maxWidth={maxWidth}
        />
      );
    }
    if (!isOnline || query.isError) {
      return (
        <AppText {...labelProps} variant="label">
          {t('history.totalUnavailable')}
        </AppText>
      );
    }
    return <Skeleton height={28} width={132} />;
  }

  return (
    <View>
      <View style={styles.labels}>
        <AppText {...labelProps} variant="caption">
          {t('history.spentIn', { month: monthName })}
        </AppText>
        <OutdatedTotalNote query={query} color={labelColor} />
      </View>
      <View style={styles.amount}>{renderAmount()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  amount: { justifyContent: 'center', minHeight: 40 },
});
