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
import { getReceiptTexts } from '../utils/getReceiptTexts';
import { Receipt } from './Receipt';

export function ReceiptScreen({
  navigation,
  route,
}: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const query = useTransaction(route.params.transactionId);
  const transaction = query.data;
  const texts = transaction && getReceiptTexts(t, transaction);
  const receiptRef = useRef<View>(null);
  const sharing = useMutation({ mutationFn: shareReceipt });

  async function shareReceipt(fileName: string): Promise<void> {
    if (receiptRef.current) {
      await share.shareViewAsImage(receiptRef.current, fileName);
    }
  }

  return (
    <Screen
      isCentered
      header={
        <TitleBar
          title={texts?.title ?? t('history.receipt.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        texts && (
          <>
            <ErrorNotice error={sharing.error} />
            <Button
              icon={ShareIcon}
              label={t('tax.shareReceipt')}
              isLoading={sharing.isPending}
              onPress={() => sharing.mutate(texts.fileName)}
            />
          </>
        )
      }
    >
      {transaction ? (
        <View ref={receiptRef} collapsable={false}>
          <Receipt transaction={transaction} />
        </View>
      ) : (
        <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
