import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { PaymentRequest, Schemas } from '../../../types/api';
import { AccountPicker } from '../../common';
import { ErrorNotice, ListIcon, TextButton, UsersIcon } from '../../ui';
import { ButtonRow } from './ButtonRow';
import { CancelRequestSheet } from './CancelRequestSheet';
import { ReceivedShares } from './ReceivedShares';
import { RequestCard } from './RequestCard';
import { RequestTermsSheet } from './RequestTermsSheet';

/** The screen is shown to the next payer, who has no need to see who paid long ago. */
const RECENT_SHARE_AGE_MS = 10 * 60_000;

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
  const { navigate } = useRootNavigation();
  const { accountId, amountYen, message } = request;
  const account = useAccounts().data?.find(({ id }) => id === accountId);
  const [isEditing, setIsEditing] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const nowMs = useRuntime().connectivity.getServerTimeMs();
  const recentShares = request.shares.filter(
    ({ status, createdAt }) =>
      status === 'pending' ||
      nowMs - Date.parse(createdAt) < RECENT_SHARE_AGE_MS
  );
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
      <ReceivedShares shares={recentShares} />
      <View style={styles.controls}>
        <TextButton
          label={
            amountYen || message
              ? t('receive.changeTerms')
              : t('receive.addTerms')
          }
          onPress={() => setIsEditing(true)}
        />
        <AccountPicker
          isReceiving
          account={account}
          onSelect={handleAccountSelect}
        />
      </View>
      <ErrorNotice error={accountChange.error} />
      <ButtonRow
        buttons={[
          {
            icon: UsersIcon,
            label: t('splits.start'),
            onPress: () => navigate('NewSplit', { accountId }),
          },
          {
            icon: ListIcon,
            label: t('receive.openList'),
            onPress: () => navigate('OpenRequests'),
          },
        ]}
      />
      <TextButton
        label={t('receive.cancellation.code.action')}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <CancelRequestSheet
          request={request}
          onClose={() => setIsCancelling(false)}
        />
      )}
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
