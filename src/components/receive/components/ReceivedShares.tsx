import type { ReactElement } from 'react';
import type { PaymentRequest } from '../../../types/api';
import { Card } from '../../ui';
import { ShareItem } from './ShareItem';

/** History has the earlier ones. */
const VISIBLE_SHARE_COUNT = 3;

interface ReceivedSharesProps {
  request: PaymentRequest;
}

export function ReceivedShares({
  request: { shares },
}: ReceivedSharesProps): ReactElement | null {
  return shares.length > 0 ? (
    <Card>
      {shares.slice(0, VISIBLE_SHARE_COUNT).map((share) => (
        <ShareItem key={share.id} share={share} />
      ))}
    </Card>
  ) : null;
}
