import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import type { Transaction } from '../../../types/api';
import {
  formatEntryTitle,
  getDisplayStatus,
} from '../../../utils/transactions';
import {
  getAccountDetail,
  getNumberDetail,
  getTimeDetail,
  listSettlementDetails,
  listTypeDetails,
} from '../../common';
import { AmountText, AppText, Logo } from '../../ui';
import { getReceiptTexts } from '../utils/getReceiptTexts';

interface ReceiptProps {
  transaction: Transaction;
}

/** Dark on white with square corners, because it is saved as an image and may be printed. It omits the private memo. */
export function Receipt({ transaction }: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { heading, disclaimer } = getReceiptTexts(t, transaction);
  const details = [
    {
      label: t('transactions.status'),
      value: t(`transactions.statuses.${getDisplayStatus(transaction)}`),
    },
    ...listTypeDetails(t, transaction),
    getTimeDetail(t, transaction),
    ...listSettlementDetails(t, transaction),
    getAccountDetail(t, transaction),
    getNumberDetail(t, transaction),
  ].filter(({ value }) => value);
  return (
    <View style={styles.paper}>
      <View style={styles.issuer}>
        <Logo size={24} />
        <AppText variant="labelBold" color="onFill">
          {heading}
        </AppText>
      </View>
      <AppText variant="heading" color="onFill" align="center">
        {formatEntryTitle(t, transaction)}
      </AppText>
      <View style={styles.amount}>
        <AmountText
          amountYen={transaction.amountYen}
          color="onFill"
          maxFontSize={48}
        />
      </View>
      {details.map(({ label, value }, index) => (
        <View key={index} style={styles.row}>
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
          {disclaimer}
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
