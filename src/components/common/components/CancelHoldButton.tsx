import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { cacheTransaction } from '../../../api/transactionCache';
import { useRuntime } from '../../../hooks/useRuntime';
import { Button, ConfirmationSheet } from '../../ui';

interface CancelHoldButtonProps {
  transactionId: string;
}

export function CancelHoldButton({
  transactionId,
}: CancelHoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () =>
      readData(
        api.POST('/transactions/{id}/cancel', {
          params: { path: { id: transactionId } },
        })
      ),
    onSuccess: (transaction) => cacheTransaction(queryClient, transaction),
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t('results.cancelHold')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('results.cancelHoldTitle')}
          message={t('results.cancelHoldMessage')}
          confirmLabel={t('results.cancelHoldAction')}
          cancelLabel={t('results.keepWaiting')}
          isLoading={cancellation.isPending}
          error={cancellation.error}
          onConfirm={cancellation.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
