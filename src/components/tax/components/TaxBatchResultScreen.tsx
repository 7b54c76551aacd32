import type { ReactElement } from 'react';
import { useFinalization } from '../../../hooks/useFinalization';
import { useTransaction } from '../../../hooks/useTransaction';
import type { ScreenProps } from '../../../types/navigation';
import type { StoredSubmission } from '../../../types/submission';
import { isTransaction, type HistoryEntry } from '../../../utils/transactions';
import { TaxBatchResult } from './TaxBatchResult';

interface ObserverProps<Entry> {
  entry: Entry;
  renderResult: (currentEntry: HistoryEntry) => ReactElement;
}

function TransactionObserver({
  transactionId,
  entry,
  renderResult,
}: ObserverProps<HistoryEntry> & { transactionId: string }): ReactElement {
  return renderResult(useTransaction(transactionId).data ?? entry);
}

function SubmissionObserver(
  props: ObserverProps<StoredSubmission>
): ReactElement {
  const { entry, renderResult } = props;
  const transactionId = useFinalization(entry);
  if (transactionId) {
    return <TransactionObserver {...props} transactionId={transactionId} />;
  }
  return renderResult(
    transactionId === null ? { ...entry, state: 'notSent' } : entry
  );
}

/** Follows the last payment that was sent, which is the only one whose status can still change. */
export function TaxBatchResultScreen({
  route,
}: ScreenProps<'TaxBatchResult'>): ReactElement {
  const { entries } = route.params;
  const lastEntry = entries.at(-1);

  function renderResult(currentEntry: HistoryEntry): ReactElement {
    return (
      <TaxBatchResult
        {...route.params}
        entries={[...entries.slice(0, -1), currentEntry]}
      />
    );
  }

  if (!lastEntry) {
    return <TaxBatchResult {...route.params} />;
  }
  return isTransaction(lastEntry) ? (
    <TransactionObserver
      transactionId={lastEntry.id}
      entry={lastEntry}
      renderResult={renderResult}
    />
  ) : (
    <SubmissionObserver entry={lastEntry} renderResult={renderResult} />
  );
}
