import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../../utils/formatDates';
import { AppText } from '../../ui';

interface LastUpdatedProps {
  updatedAtMs: number;
}

export function LastUpdated({ updatedAtMs }: LastUpdatedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="muted">
      {t('common.lastUpdated', { time: formatRelativeTime(t, updatedAtMs) })}
    </AppText>
  );
}
