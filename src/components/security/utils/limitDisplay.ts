import type { TFunction } from 'i18next';
import type { DailyLimits, LimitType } from '../../../utils/dailyLimits';
import { formatRelativeTime } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import { SendIcon, StoreIcon, type IconTileProps } from '../../ui';

export const LIMIT_STYLES: Record<LimitType, IconTileProps> = {
  payment: { icon: StoreIcon, color: 'accent' },
  transfer: { icon: SendIcon, color: 'mint' },
};

export function formatLimit(t: TFunction, limitYen: number | null): string {
  return limitYen === null ? t('dailyLimits.none') : formatYen(limitYen);
}

export function describeScheduledChange(
  t: TFunction,
  limits: DailyLimits,
  limitType: LimitType
): string | undefined {
  const change = limits.scheduledChanges.find(
    (candidate) => candidate.limitType === limitType
  );
  return (
    change &&
    t('dailyLimits.scheduledChange', {
      limit: formatLimit(t, change.limitYen),
      time: formatRelativeTime(t, change.effectiveAt),
    })
  );
}
