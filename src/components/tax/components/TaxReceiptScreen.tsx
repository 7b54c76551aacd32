import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { useTransaction } from '../../../hooks/useTransaction';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder } from '../../common';
import {
  Button,
  DetailSkeleton,
  ErrorNotice,
  Screen,
  ShareIcon,
  TitleBar,
} from '../../ui';
import { TaxReceipt } from './TaxReceipt';

export function TaxReceiptScreen({
  navigation,
  route,
}: ScreenProps<'TaxReceipt'>): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const query = useTransaction(route.params.transactionId);
  const payment = query.data?.type === 'taxPayment' ? query.data : undefined;
  const receiptRef = useRef<View>(null);
  const sharing = useMutation({ mutationFn: shareReceipt });

  async function shareReceipt(transactionNumber: string): Promise<void> {
    if (receiptRef.current) {
      await share.shareViewAsImage(
        receiptRef.current,
        `tax-receipt-${transactionNumber}`
      );
    }
  }

  return (
    <Screen
      header={
        <TitleBar title={t('tax.receiptTitle')} onBack={navigation.goBack} />
      }
      footer={
        payment && (
          <>
            <ErrorNotice error={sharing.error} />
            <Button
              icon={ShareIcon}
              label={t('tax.shareReceipt')}
              isLoading={sharing.isPending}
              onPress={() => sharing.mutate(payment.transactionNumber)}
            />
          </>
        )
      }
    >
      {payment ? (
        <View ref={receiptRef} collapsable={false}>
          <TaxReceipt payment={payment} />
        </View>
      ) : (
        <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
