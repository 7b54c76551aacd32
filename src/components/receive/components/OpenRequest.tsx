import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { spacing } from '../../../theme';
import type { PaymentRequest, Schemas } from '../../../types/api';
import { AccountPicker } from '../../common';
import { ErrorNotice, TextButton } from '../../ui';
import { ReceivedShares } from './ReceivedShares';
import { RequestCard } from './RequestCard';
import { RequestTermsSheet } from './RequestTermsSheet';

interface OpenRequestProps {
  request: PaymentRequest;
  /** A request never changes, because a payer may have read it. New terms make a new one. */
  onReplace: (input: Schemas['PaymentRequestInput']) => Promise<void>;
}

export function OpenRequest({
  request,
  onReplace,
}: OpenRequestProps): ReactElement {
  const { t } = useTranslation();
  const { accountId, amountYen, message } = request;
  const account = useAccounts().data?.find(({ id }) => id === accountId);
  const [isEditing, setIsEditing] = useState(false);
  const accountChange = useMutation({
    mutationFn: (newAccountId: string) =>
      onReplace({
        accountId: newAccountId,
        amountYen: amountYen ?? undefined,
        message,
      }),
  });

  function handleAccountSelect(selectedAccountId: string): void {
    if (selectedAccountId !== accountId) {
      accountChange.mutate(selectedAccountId);
    }
  }

  return (
    <>
      <RequestCard request={request} />
      <ReceivedShares request={request} />
      <View style={styles.controls}>
        <TextButton
          label={
            amountYen || message
              ? t('receive.changeTerms')
              : t('receive.addTerms')
          }
          onPress={() => setIsEditing(true)}
        />
        <AccountPicker account={account} onSelect={handleAccountSelect} />
      </View>
      <ErrorNotice error={accountChange.error} />
      {isEditing && (
        <RequestTermsSheet
          request={request}
          onSubmit={(terms) => onReplace({ accountId, ...terms })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The text button's touch target has its own margin.
  controls: { marginTop: -spacing.lg },
});
