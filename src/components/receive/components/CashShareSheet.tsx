import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice, Sheet } from '../../ui';
import { useRequestActions } from '../hooks/useRequestActions';

export interface CashChange {
  type: 'mark' | 'unmark';
  /** The count after the change. A repeated request therefore changes nothing. */
  cashShareCount: number;
}

interface CashShareSheetProps extends CashChange {
  requestId: string;
  onClose: () => void;
}

export function CashShareSheet({
  requestId,
  type,
  cashShareCount,
  onClose,
}: CashShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setCashShareCount } = useRequestActions();
  const change = useMutation({
    mutationFn: () => setCashShareCount(requestId, cashShareCount),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t(`splits.cash.${type}.title`)} onClose={onClose}>
      <AppText color="secondary" align="center">
        {t(`splits.cash.${type}.message`)}
      </AppText>
      <ErrorNotice error={change.error} />
      <Button
        label={t(`splits.cash.${type}.action`)}
        isLoading={change.isPending}
        onPress={change.mutate}
      />
    </Sheet>
  );
}
