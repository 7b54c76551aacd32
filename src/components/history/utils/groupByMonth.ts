import { getJapanMonth } from '../../../utils/formatDates';
import { getEntryKey, type HistoryEntry } from '../../../utils/transactions';

export type HistoryRow =
  | { type: 'month'; key: string; month: string }
  | {
      type: 'entry';
      key: string;
      entry: HistoryEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens sorted entries into list rows, with a header before each month in Japan time. */
export function groupByMonth(entries: HistoryEntry[]): HistoryRow[] {
  const months = entries.map(({ createdAt }) => getJapanMonth(createdAt));
  return entries.flatMap((entry, index): HistoryRow[] => {
    const month = months[index] ?? '';
    const isFirst = month !== months[index - 1];
    const row: HistoryRow = {
      type: 'entry',
      key: getEntryKey(entry),
      entry,
      isFirst,
      isLast: month !== months[index + 1],
    };
    return isFirst ? [{ type: 'month', key: month, month }, row] : [row];
  });
}
