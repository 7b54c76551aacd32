import type { ReactElement } from 'react';
import { radii } from '../../../theme';
import { ListSkeleton, Skeleton } from '../../ui';

interface RequestSkeletonProps {
  cardHeight: number;
}

export function RequestSkeleton({
  cardHeight,
}: RequestSkeletonProps): ReactElement {
  return (
    <>
      <Skeleton height={cardHeight} borderRadius={radii.card} />
      <ListSkeleton rowCount={2} />
    </>
  );
}
