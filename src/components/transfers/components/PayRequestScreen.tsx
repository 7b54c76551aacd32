import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../types/navigation';
import { RecipientCheck } from './RecipientCheck';

/** Opens from another user's receive code or link. */
export function PayRequestScreen({
  route,
}: ScreenProps<'PayRequest'>): ReactElement {
  const { requestToken, accountId } = route.params;
  return (
    <RecipientCheck
      destination={{ method: 'request', requestToken }}
      accountId={accountId}
    />
  );
}
