import type { Schemas } from '../../../types/api';

/** The organizer takes the remainder, so nobody else pays more than an equal part. */
export function getShareYen({
  totalYen,
  participantCount,
}: Schemas['SplitInput']): number {
  return Math.floor(totalYen / participantCount);
}

export function getRemainderYen({
  totalYen,
  participantCount,
}: Schemas['SplitInput']): number {
  return totalYen % participantCount;
}

export function countReceivedShares(
  { cashShareCount }: Schemas['Split'],
  shares: Schemas['RequestShare'][]
): number {
  return (
    cashShareCount + shares.filter(({ status }) => status === 'paid').length
  );
}
