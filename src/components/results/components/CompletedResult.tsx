import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import {
  ExitButton,
  getAccountDetail,
  getNumberDetail,
  getTimeDetail,
  listTypeDetails,
} from '../../common';
import { Button, DetailList, ScanLineIcon, Screen, TextButton } from '../../ui';
import { CompletionHeader } from './CompletionHeader';

interface CompletedResultProps {
  transaction: Transaction;
}

/** The result of a completed transfer or tax payment. */
export function CompletedResult({
  transaction,
}: CompletedResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: transactionId, accountId } = transaction;
  const isTax = transaction.type === 'taxPayment';
  const details = isTax
    ? [
        { label: t('tax.receiptNumber'), value: transaction.receiptNo },
        { label: t('tax.municipality'), value: transaction.municipalityName },
      ]
    : [...listTypeDetails(t, transaction), getNumberDetail(t, transaction)];

  return (
    <Screen
      footer={
        <>
          {isTax && (
            <Button
              variant="secondary"
              icon={ScanLineIcon}
              label={t('tax.scanNext')}
              onPress={() =>
                navigation.replace('Scan', { accountId, target: 'taxSlip' })
              }
            />
          )}
          <ExitButton label={t('common.done')} tab="Home" />
        </>
      }
    >
      <CompletionHeader transaction={transaction} />
      <View>
        <DetailList
          details={[
            ...details,
            getAccountDetail(t, transaction),
            getTimeDetail(t, transaction),
          ]}
        />
        {isTax && (
          <TextButton
            label={t('tax.openReceipt')}
            onPress={() => navigation.navigate('Receipt', { transactionId })}
          />
        )}
      </View>
    </Screen>
  );
}
