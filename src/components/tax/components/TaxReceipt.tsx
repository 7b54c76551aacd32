import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import type { TransactionOfType } from '../../../types/api';
import { formatTaxType } from '../../../utils/formatTax';
import {
  getAccountDetail,
  getNumberDetail,
  getTimeDetail,
  listTypeDetails,
} from '../../common';
import { AmountText, AppText, Logo } from '../../ui';

interface TaxReceiptProps {
  payment: TransactionOfType<'taxPayment'>;
}

/** Dark on white with square corners, because it is saved as an image and may be printed. */
export function TaxReceipt({ payment }: TaxReceiptProps): ReactElement {
  const { t } = useTranslation();
  const details = [
    ...listTypeDetails(t, payment),
    getTimeDetail(t, payment),
    getAccountDetail(t, payment),
    getNumberDetail(t, payment),
  ];
  return (
    <View style={styles.paper}>
      <View style={styles.issuer}>
        <Logo size={24} />
        <AppText variant="labelBold" color="onFill">
          {t('tax.receiptHeading')}
        </AppText>
      </View>
      <AppText variant="heading" color="onFill" align="center">
        {formatTaxType(t, payment)}
      </AppText>
      <View style={styles.amount}>
        <AmountText
          amountYen={payment.amountYen}
          color="onFill"
          maxFontSize={48}
        />
      </View>
      {details.map(({ label, value }) => (
        <View key={label} style={styles.row}>
          <AppText variant="label" color="paperMuted">
            {label}
          </AppText>
          <AppText
            variant="label"
            color="onFill"
            align="right"
            style={styles.value}
          >
            {value}
          </AppText>
        </View>
      ))}
      <View style={styles.row}>
        <AppText variant="caption" color="paperMuted">
          {t('tax.receiptDisclaimer')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.paper, padding: spacing.screen },
  issuer: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.screen,
  },
  row: {
    borderTopColor: colors.paperDivider,
    borderTopWidth: 1,
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
  },
  amount: { marginBottom: spacing.lg },
  value: { flexGrow: 1 },
});
