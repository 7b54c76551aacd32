import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, maxFontScales, spacing } from '../../../theme';
import type { MonthlyTotal } from '../../../types/api';
import { formatMonth, formatShortMonth } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText, Touchable } from '../../ui';
import { SPENDING_TYPES } from '../utils/spendingTypes';

interface MonthBarProps {
  month: string;
  total: MonthlyTotal | undefined;
  /** The amount of a bar of full height. */
  maxYen: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A month's spending, stacked by type. Its label is the chart's text alternative. */
export function MonthBar({
  month,
  total,
  maxYen,
  isSelected,
  onPress,
}: MonthBarProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useIsCompactScreen() ? 48 : 80;
  const segments = SPENDING_TYPES.map(({ type, color }) => ({
    type,
    color,
    amountYen: total?.spentYenByType?.[type] ?? 0,
  })).filter(({ amountYen }) => amountYen > 0);
  const labelParts = [
    formatMonth(t, month),
    total && `${t('history.spent')} ${formatYen(total.spentYen)}`,
    ...segments.map(
      ({ type, amountYen }) =>
        `${t(`history.types.${type}`)} ${formatYen(amountYen)}`
    ),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.column}
      onPress={onPress}
    >
      <View
        style={[
          styles.bar,
          { height: maxHeight },
          !isSelected && styles.dimmedBar,
        ]}
      >
        {segments.map(({ type, color, amountYen }) => (
          <View
            key={type}
            style={[
              styles.segment,
              {
                backgroundColor: colors[color],
                height: (maxHeight * amountYen) / maxYen,
              },
            ]}
          />
        ))}
        {segments.length === 0 && <View style={styles.segment} />}
      </View>
      <AppText
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'text' : 'muted'}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {formatShortMonth(t, month)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', flex: 1, gap: spacing.xs },
  bar: { flexDirection: 'column-reverse', gap: 2, width: 28 },
  dimmedBar: { opacity: 0.55 },
  segment: {
    backgroundColor: colors.border,
    borderRadius: 4,
    flexShrink: 1,
    minHeight: 4,
  },
});
