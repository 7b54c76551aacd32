import type { TFunction } from 'i18next';
import { useReminders, type Reminder } from '../../../hooks/useReminders';
import { useSavedTaxSlips } from '../../../hooks/useSavedTaxSlips';
import type { SavedTaxSlip } from '../../../types/api';
import { createAppLink } from '../../../utils/appLinks';
import { subtractDays } from '../../../utils/formatDates';
import { formatShortTaxTitle } from '../../../utils/formatTax';
import { REMINDER_LEAD_DAY_COUNT } from '../../../utils/taxSlips';

/** The texts hold no amount, because the lock screen shows them. */
function listSlipReminders(t: TFunction, slip: SavedTaxSlip): Reminder[] {
  const content = {
    body: t('tax.reminders.body', { name: formatShortTaxTitle(t, slip) }),
    url: createAppLink(`tax-slips/${slip.id}`),
  };
  return [
    {
      ...content,
      id: `${slip.id}-advance`,
      date: subtractDays(slip.dueDate, REMINDER_LEAD_DAY_COUNT),
      title: t('tax.reminders.advanceTitle'),
    },
    {
      ...content,
      id: `${slip.id}-due`,
      date: slip.dueDate,
      title: t('tax.reminders.dueTitle'),
    },
  ];
}

export function useSlipReminders(): void {
  useReminders('taxSlips', useSavedTaxSlips().data?.items, listSlipReminders);
}
