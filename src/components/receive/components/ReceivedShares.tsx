import type { ReactElement } from 'react';
import type { Schemas } from '../../../types/api';
import { Card } from '../../ui';
import { ShareItem } from './ShareItem';

interface ReceivedSharesProps {
  shares: Schemas['RequestShare'][];
}

export function ReceivedShares({
  shares,
}: ReceivedSharesProps): ReactElement | null {
  return shares.length > 0 ? (
    <Card>
      {shares.map((share) => (
        <ShareItem key={share.id} share={share} />
      ))}
    </Card>
  ) : null;
}
