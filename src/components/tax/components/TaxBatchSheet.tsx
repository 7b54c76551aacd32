import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount, SavedTaxSlip } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { sumSlipAmounts } from '../../../utils/taxSlips';
import { PinSheet } from '../../common';
import { useTaxBatch } from '../hooks/useTaxBatch';

interface TaxBatchSheetProps {
  slips: SavedTaxSlip[];
  account: LinkedAccount;
  onClose: () => void;
}

export function TaxBatchSheet({
  slips,
  account,
  onClose,
}: TaxBatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currentIndex, paySlips, openRefusal } = useTaxBatch(slips, account);
  const slipCount = slips.length;
  return (
    <PinSheet
      description={
        currentIndex === undefined
          ? t('tax.batch.pinDescription', {
              slipCount,
              amount: formatYen(sumSlipAmounts(slips)),
            })
          : t('tax.batch.progress', { slipCount, position: currentIndex + 1 })
      }
      onPin={(pin) => paySlips({ pin })}
      onBiometricSecret={(biometricSecret) => paySlips({ biometricSecret })}
      onOtherError={openRefusal}
      onClose={onClose}
    />
  );
}
