import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing, typography } from '../../../theme';
import type { SavedTaxSlip } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { sumSlipAmounts } from '../../../utils/taxSlips';
import { AppText, Button } from '../../ui';

interface SelectionFooterProps {
  slips: SavedTaxSlip[];
  accountId: string | undefined;
}

export function SelectionFooter({
  slips,
  accountId,
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const isOnline = useIsOnline();
  const [firstSlip] = slips;

  function openConfirmation(): void {
    if (firstSlip && slips.length === 1) {
      navigate('TaxConfirm', { qrPayload: firstSlip.qrPayload, accountId });
    } else {
      navigate('TaxBatchConfirm', { slips, accountId });
    }
  }

  return (
    <>
      <View style={styles.total}>
        <AppText variant="label" color="secondary">
          {firstSlip
            ? t('tax.saved.selectedTotal', { slipCount: slips.length })
            : t('tax.saved.noSelection')}
        </AppText>
        {firstSlip && (
          <AppText variant="wordmark">
            {formatYen(sumSlipAmounts(slips))}
          </AppText>
        )}
      </View>
      <Button
        label={t('tax.saved.review')}
        isDisabled={!firstSlip || !isOnline}
        onPress={openConfirmation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: typography.wordmark.lineHeight,
  },
});
