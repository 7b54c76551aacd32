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
  const { isResolving, isPickingPhoto, errorMessage } = routing;
  // With large text, an error leaves room for the frame only.
  const isErrorOnly = isLargeText && errorMessage !== undefined;
  const instruction = isResolving
    ? t('scan.resolving')
    : t(`scan.instructions.${target}`);

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Notice
          tone="danger"
          message={errorMessage}
          action={{ label: t('scan.again'), onPress: routing.resetScanner }}
        />
      )}
      {target === 'taxSlip' && errorMessage === undefined && !isLargeText && (
        <TaxSlipCard description={t('tax.supportedTypes')} />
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
        routing.isMerchantClosed ? (
          <ClosedMerchantFooter message={t('errors.MERCHANT_CLOSED')} />
        ) : (
          footer
        )
      }
      onScan={routing.handleScan}
      onClose={navigation.goBack}
    />
  );
}
