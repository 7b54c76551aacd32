import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingYen } from '../../../hooks/useDailyLimits';
import type { LimitType } from '../../../utils/dailyLimits';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText } from '../../ui';

interface RemainingLimitNoteProps {
  limitType: LimitType;
}

/** Says what is left of the user's daily limit. It renders nothing without a limit. */
export function RemainingLimitNote({
  limitType,
}: RemainingLimitNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingYen = useRemainingYen(limitType);
  return remainingYen === Infinity ? null : (
    <AppText
      variant="label"
      color={remainingYen > 0 ? 'secondary' : 'warning'}
      align="center"
    >
      {t('dailyLimits.remaining', { amount: formatYen(remainingYen) })}
    </AppText>
  );
}
