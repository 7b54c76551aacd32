import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ListSkeleton, Notice } from '../../ui';

export async function loadNextPage(
  query: UseInfiniteQueryResult
): Promise<void> {
  if (query.isRefetching) {
    // Joins the refetch in flight. A page request would cancel it, and keep the stale pages.
    await query.refetch({ cancelRefetch: false });
  }
  if (query.hasNextPage) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
}

interface NextPageFooterProps {
  query: UseInfiniteQueryResult;
}

/** Ends a paged list that has a further page: offline, failed or loading. */
export function NextPageFooter({
  query,
}: NextPageFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!query.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return <Notice message={t('common.offlineDescription')} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="danger"
        message={t('common.loadFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => loadNextPage(query),
        }}
      />
    );
  }
  return <ListSkeleton rowCount={2} />;
}
