import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ScreenProps } from '../../../types/navigation';
import { ClosedMerchantFooter, TaxSlipCard } from '../../common';
import { Notice } from '../../ui';
import { useCodeRouting } from '../hooks/useCodeRouting';
import { ScanActions } from './ScanActions';
import { Scanner } from './Scanner';

export function ScanScreen({
  navigation,
  route,
}: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, target } = route.params;
  const isLargeText = useIsLargeText();
  const routing = useCodeRouting(accountId);
  const { isResolving, isPickingPhoto, rejection } = routing;
  // With large text, an error leaves room for the frame only.
  const isErrorOnly = isLargeText && rejection !== undefined;
  const instruction = isResolving
    ? t('scan.resolving')
    : t(`scan.instructions.${target}`);

  const footer = (
    <>
      {rejection && (
        <Notice
          tone="danger"
          message={rejection.message}
          action={{ label: t('scan.again'), onPress: routing.resetScanner }}
        />
      )}
      {target === 'taxSlip' && !rejection && !isLargeText && (
        <TaxSlipCard
          title={t('tax.scannerTitle')}
          description={t('tax.scannerTypes')}
        />
      )}
      {!isErrorOnly && (
        <ScanActions {...route.params} onPickPhoto={routing.pickPhoto} />
      )}
    </>
  );

  return (
    <Scanner
      title={t(`scan.titles.${target}`)}
      instruction={isErrorOnly ? undefined : instruction}
      isBusy={isResolving || isPickingPhoto}
      isPaused={isPickingPhoto}
      footer={
        rejection?.code === 'MERCHANT_CLOSED' ? (
          <ClosedMerchantFooter message={rejection.message} />
        ) : (
          footer
        )
      }
      onScan={routing.handleScan}
      onClose={navigation.goBack}
    />
  );
}
