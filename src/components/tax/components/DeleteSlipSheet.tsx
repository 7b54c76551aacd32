import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { evictSavedSlip } from '../../../api/taxSlipCache';
import { useRuntime } from '../../../hooks/useRuntime';
import type { SavedTaxSlip } from '../../../types/api';
import { formatShortTaxTitle } from '../../../utils/formatTax';
import { ConfirmationSheet } from '../../ui';

interface DeleteSlipSheetProps {
  slip: SavedTaxSlip;
  onDelete?: () => void;
  onClose: () => void;
}

export function DeleteSlipSheet({
  slip,
  onDelete,
  onClose,
}: DeleteSlipSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const deletion = useMutation({
    mutationFn: () =>
      api.DELETE('/tax-slips/{id}', { params: { path: { id: slip.id } } }),
    onSuccess: () => {
      evictSavedSlip(queryClient, slip.qrPayload);
      onClose();
      onDelete?.();
    },
  });
  return (
    <ConfirmationSheet
      title={t('tax.saved.deleteTitle')}
      message={t('tax.saved.deleteMessage', {
        name: formatShortTaxTitle(t, slip),
      })}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onCancel={onClose}
    />
  );
}
