import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { formatTaxType } from '../../../utils/formatTax';
import { AmountText, AppText, LockIcon } from '../../ui';

interface SlipAmountProps {
  slip: Schemas['TaxSlip'];
}

export function SlipAmount({ slip }: SlipAmountProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <AppText variant="heading" align="center">
        {formatTaxType(t, slip)}
      </AppText>
      <AmountText amountYen={slip.amountYen} maxFontSize={48} />
      <View style={styles.note}>
        <LockIcon size={14} color={colors.muted} />
        <AppText variant="label" color="muted">
          {t('tax.fixedAmount')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.md },
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
  },
});
