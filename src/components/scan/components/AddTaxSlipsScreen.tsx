import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useReplaceFlow } from '../../../hooks/useReplaceFlow';
import type { ScreenProps } from '../../../types/navigation';
import { formatYen } from '../../../utils/formatNumbers';
import { formatShortTaxTitle } from '../../../utils/formatTax';
import { TaxSlipCard } from '../../common';
import { Button, Notice } from '../../ui';
import { useSlipCollection } from '../hooks/useSlipCollection';
import { Scanner } from './Scanner';

export function AddTaxSlipsScreen({
  navigation,
  route,
}: ScreenProps<'AddTaxSlips'>): ReactElement {
  const { t } = useTranslation();
  const replaceFlow = useReplaceFlow();
  const { addedSlips, isSaving, rejection, handleScan, resetScanner } =
    useSlipCollection();
  const latestSlip = addedSlips.at(-1);
  const countText = t('scan.slips.addedCount', {
    slipCount: addedSlips.length,
  });
  useAnnouncement(latestSlip && countText);

  const rejectionAction =
    rejection?.code === 'TAX_SLIP_DAMAGED'
      ? {
          label: t('tax.elNumber.enter'),
          onPress: () => navigation.navigate('ElNumber', route.params),
        }
      : { label: t('scan.again'), onPress: resetScanner };

  return (
    <Scanner
      title={t('tax.add.title')}
      instruction={rejection ? undefined : t('scan.slips.instruction')}
      isBusy={isSaving}
      footer={
        <>
          {rejection && (
            <Notice
              tone="warning"
              message={rejection.message}
              action={rejectionAction}
            />
          )}
          {latestSlip ? (
            <TaxSlipCard
              title={countText}
              description={`${formatShortTaxTitle(t, latestSlip)} ${formatYen(latestSlip.amountYen)}`}
            />
          ) : (
            <TaxSlipCard description={t('scan.slips.explanation')} />
          )}
          <Button
            variant={latestSlip ? 'primary' : 'secondary'}
            label={t('common.done')}
            isLoading={isSaving}
            onPress={() => replaceFlow('TaxSlips', route.params)}
          />
        </>
      }
      onScan={handleScan}
      onClose={navigation.goBack}
    />
  );
}
