import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CircleAlertIcon, EmptyState, OfflineIllustration } from '../../ui';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton: ReactElement;
}

/** Takes the place of a query's content while it has no data: offline, failed or loading. */
export function QueryPlaceholder({
  query,
  skeleton,
}: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        illustration={<OfflineIllustration />}
        title={t('common.offlineTitle')}
        description={t('common.offlineDescription')}
      />
    );
  }
  if (query.error) {
    const canRetry = getRefusalCode(query.error) !== 'NOT_FOUND';
    const retryAction = { label: t('common.retry'), onPress: query.refetch };
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title={t('common.loadFailed')}
        description={describeError(t, query.error)}
        action={canRetry ? retryAction : undefined}
      />
    );
  }
  return skeleton;
}
