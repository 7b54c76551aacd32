import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { AmountText, AppText, LockIcon } from '../../ui';

interface SlipAmountProps {
  title: string;
  amountYen: number;
}

export function SlipAmount({
  title,
  amountYen,
}: SlipAmountProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AmountText amountYen={amountYen} maxFontSize={48} />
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
