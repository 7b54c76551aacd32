import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readItems } from '../../../api/client';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { ConfirmationSheet, TextButton } from '../../ui';

interface RemoveReminderButtonProps {
  payeeId: string;
  onRemoved: (remainingReminders: Schemas['PayeeReminder'][]) => void;
}

export function RemoveReminderButton({
  payeeId: id,
  onRemoved,
}: RemoveReminderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () =>
      readItems(
        api.DELETE('/payees/{id}/reminder', { params: { path: { id } } })
      ),
    onSuccess: onRemoved,
  });

  return (
    <>
      <TextButton
        label={t('reminders.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('reminders.removeTitle')}
          message={t('reminders.removeMessage')}
          confirmLabel={t('reminders.removeAction')}
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={removal.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
