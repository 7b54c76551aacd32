import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreeze } from '../../../hooks/useFreeze';
import type { Schemas } from '../../../types/api';
import { ConfirmationSheet } from '../../ui';
import { useCreateClaim } from '../hooks/useCreateClaim';

interface FreezeOfferSheetProps {
  claimInput: Schemas['ClaimInput'];
  onClose: () => void;
}

export function FreezeOfferSheet({
  claimInput,
  onClose,
}: FreezeOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const createClaim = useCreateClaim();
  const freeze = useFreeze();
  // The freeze ends the session, so the claim is sent before it.
  const submission = useMutation({
    mutationFn: async () => {
      await createClaim(claimInput);
      await freeze.mutateAsync();
    },
  });
  return (
    <ConfirmationSheet
      title={t('claims.freezeTitle')}
      isBusy={submission.isPending}

      message={t('claims.freezeMessage')}
      confirmLabel={t('claims.freezeAction')}
      cancelLabel={t('claims.skipFreeze')}
      isLoading={submission.isPending}
      error={submission.error}
      onConfirm={submission.mutate}
      onCancel={onClose}
    />
  );
}
