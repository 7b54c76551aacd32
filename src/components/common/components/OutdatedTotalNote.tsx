import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useIsOutdated,
  type QueryFreshness,
} from '../../../hooks/useIsOutdated';
import { maxFontScales, type ColorName } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatDates';
import { AppText } from '../../ui';

interface OutdatedTotalNoteProps {
  query: QueryFreshness;
  color?: ColorName;
}

/** Dates a total that could not be refreshed. */
export function OutdatedTotalNote({
  query,
  color = 'muted',
}: OutdatedTotalNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const isOutdated = useIsOutdated(query);
  return isOutdated ? (
    <AppText
      variant="caption"
      color={color}
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {t('history.asOf', { time: formatRelativeTime(t, query.dataUpdatedAt) })}
    </AppText>
  ) : null;
}
