import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { ConfirmationSheet } from '../../ui';

interface DeletePayeeSheetProps {
  payee: Schemas['Payee'];
  onClose: () => void;
}

export function DeletePayeeSheet({
  payee,
  onClose,
}: DeletePayeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const deletion = useMutation({
    mutationFn: () =>
      api.DELETE('/payees/{id}', { params: { path: { id: payee.id } } }),
    onSuccess: () => {
      queryClient.setQueryData<Schemas['Payee'][]>(queryKeys.payees, (payees) =>
        payees?.filter(({ id }) => id !== payee.id)
      );
      queryClient.setQueryData<Schemas['PayeeReminder'][]>(
        queryKeys.payeeReminders,
        (reminders) => reminders?.filter(({ payeeId }) => payeeId !== payee.id)
      );
      onClose();
    },
  });
  return (
    <ConfirmationSheet
      title={t('payees.deleteTitle')}
      message={t('payees.deleteMessage', { name: payee.resolvedName })}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
