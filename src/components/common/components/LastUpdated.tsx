import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type QueryFreshness,
  useIsOutdated,
} from '../../../hooks/useIsOutdated';
import { formatRelativeTime } from '../../../utils/formatDates';
import { AppText } from '../../ui';

interface LastUpdatedProps {
  query: QueryFreshness;
}

/** Dates a list that could not be refreshed. */
export function LastUpdated({ query }: LastUpdatedProps): ReactElement | null {
  const { t } = useTranslation();
  const isOutdated = useIsOutdated(query);

  return isOutdated ? (
    <AppText variant="caption" color="muted">
      {t('common.lastUpdated', {
        time: formatRelativeTime(t, query.dataUpdatedAt),
      })}
    </AppText>
  ) : null;
}
