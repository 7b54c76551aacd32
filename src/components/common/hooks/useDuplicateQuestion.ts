import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../hooks/useHistory';
import { matchesFilter } from '../../../utils/historyFilter';
import {
  formatEntryTitle,
  type HistoryEntry,
} from '../../../utils/transactions';
import type { PinQuestion } from '../components/PinSheet';

/** Returns the warning against paying twice, if an entry that matches `isDuplicate` has no result yet. */
export function useDuplicateQuestion(
  isDuplicate: (entry: HistoryEntry) => boolean
): PinQuestion | undefined {
  const { t } = useTranslation();
  const pendingEntry = useHistory().entries.find(
    (entry) => matchesFilter(entry, { status: 'pending' }) && isDuplicate(entry)
  );
  return (
    pendingEntry && {
      title: t('submission.duplicateTitle'),
      message: t('submission.duplicateMessage', {
        name: formatEntryTitle(t, pendingEntry),
      }),
      confirmLabel: t('submission.duplicateAction'),
    }
  );
}
