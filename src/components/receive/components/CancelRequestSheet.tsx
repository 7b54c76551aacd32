import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentRequest } from '../../../types/api';
import { ConfirmationSheet } from '../../ui';
import { useRequestActions } from '../hooks/useRequestActions';

interface CancelRequestSheetProps {
  request: PaymentRequest;
  onClose: () => void;
}

export function CancelRequestSheet({
  request,
  onClose,
}: CancelRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { cancelRequest } = useRequestActions();
  const kind = request.split ? 'split' : 'code';
  const cancellation = useMutation({
    mutationFn: () => cancelRequest(request.id),
    onSuccess: onClose,
  });
  return (
    <ConfirmationSheet
      title={t(`receive.cancellation.${kind}.title`)}
      message={t('receive.cancellation.message')}
      confirmLabel={t(`receive.cancellation.${kind}.action`)}
      cancelLabel={t('common.back')}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={cancellation.mutate}
      onCancel={onClose}
    />
  );
}
