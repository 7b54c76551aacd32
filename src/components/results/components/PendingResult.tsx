import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../../utils/transactions';
import { ExitButton } from '../../common';
import { ResultLayout } from './ResultLayout';

interface PendingResultProps {
  entry: HistoryEntry;
}

export function PendingResult({ entry }: PendingResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ResultLayout
      entry={entry}
      title={t('results.pendingTitle')}
      description={t('results.pendingDescription')}
      notice={t('transactions.explanations.pending')}
      footer={
        <ExitButton
          variant="secondary"
          label={t('results.viewHistory')}
          tab="History"
        />
      }
    />
  );
}
