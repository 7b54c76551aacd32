import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useReplaceFlow } from '../../../hooks/useReplaceFlow';
import { useSaveTaxSlip } from '../../../hooks/useSavedTaxSlips';
import { Button, CalendarClockIcon, ErrorNotice } from '../../ui';

interface SaveTaxSlipsButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant'
> {
  qrPayloads: string[];
  accountId: string | undefined;
}

/** Saves slips to pay later, and opens the list of saved slips. */
export function SaveTaxSlipsButton({
  qrPayloads,
  accountId,
  ...buttonProps
}: SaveTaxSlipsButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const replaceFlow = useReplaceFlow();
  const saveSlip = useSaveTaxSlip();
  const saving = useMutation({
    mutationFn: () => Promise.all(qrPayloads.map(saveSlip)),
  });
  return (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        {...buttonProps}
        icon={CalendarClockIcon}
        isDisabled={!isOnline}
        isLoading={saving.isPending}
        onPress={() =>
          saving.mutate(undefined, {
            onSuccess: () => replaceFlow('TaxSlips', { accountId }),
          })
        }
      />
    </>
  );
}
