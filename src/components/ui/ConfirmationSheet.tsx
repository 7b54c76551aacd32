import type { ReactElement } from 'react';
import { Confirmation, type ConfirmationProps } from './Confirmation';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps extends ConfirmationProps {
  title: string;
  /** While true, neither Back nor the backdrop closes the sheet. */
  isBusy?: boolean;
}

export function ConfirmationSheet({
  title,
  isBusy,
  ...confirmationProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet title={title} isBusy={isBusy} onClose={confirmationProps.onCancel}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
