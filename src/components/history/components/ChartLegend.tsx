import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import type { MonthlyTotal } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText } from '../../ui';
import { SPENDING_TYPES } from '../utils/spendingTypes';

interface ChartLegendProps {
  spentYenByType: MonthlyTotal['spentYenByType'];
}

export function ChartLegend({
  spentYenByType,
}: ChartLegendProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {SPENDING_TYPES.map(({ type, color }) => (
        <View key={type} accessible style={styles.item}>
          <View style={styles.name}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="muted">
              {t(`history.types.${type}`)}
            </AppText>
          </View>
          <AppText variant="number">
            {spentYenByType ? formatYen(spentYenByType[type]) : '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  item: { flexGrow: 1, minWidth: '30%' },
  name: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  dot: { borderRadius: radii.pill, height: 8, width: 8 },
});
