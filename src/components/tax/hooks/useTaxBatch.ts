import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { describeError } from '../../../api/describeError';
import { useReplaceFlow } from '../../../hooks/useReplaceFlow';
import { useRuntime } from '../../../hooks/useRuntime';
import type {
  Credential,
  LinkedAccount,
  SavedTaxSlip,
} from '../../../types/api';
import {
  getDisplayStatus,
  type HistoryEntry,
} from '../../../utils/transactions';
import { sendDraft } from '../../common';
import { createTaxDraft } from '../utils/createTaxDraft';

interface TaxBatch {
  /** The index of the slip whose payment is in flight. */
  currentIndex: number | undefined;
  /** Pays the slips in turn and opens the result. It rejects if the first request is refused. */
  paySlips: (credential: Credential) => Promise<void>;
  /** Opens the result of a batch whose first request was refused. */
  openRefusal: (error: Error) => void;
}

/** The credential is only an argument of `paySlips`, so a batch cannot resume after the app has closed. */
export function useTaxBatch(
  slips: SavedTaxSlip[],
  account: LinkedAccount
): TaxBatch {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const replaceFlow = useReplaceFlow();
  const [currentIndex, setCurrentIndex] = useState<number>();

  function openResult(entries: HistoryEntry[], error?: unknown): void {
    const refusalMessage = error ? describeError(t, error) : undefined;
    replaceFlow('TaxBatchResult', { slips, entries, refusalMessage });
  }

  async function paySlips(credential: Credential): Promise<void> {
    const entries: HistoryEntry[] = [];
    // A suspended app would otherwise send the rest whenever it is resumed.
    let hasLeftApp = false;
    const subscription = AppState.addEventListener('change', (state) => {
      hasLeftApp ||= state === 'background';
    });
    try {
      for (const slip of slips) {
        setCurrentIndex(entries.length);
        const draft = createTaxDraft(t, slip, account.id);
        const entry = await sendDraft(runtime, draft, account, credential);
        if (!entry) {
          return;
        }
        entries.push(entry);
        if (hasLeftApp || getDisplayStatus(entry) !== 'completed') {
          break;
        }
      }
      openResult(entries);
    } catch (error) {
      if (entries.length === 0) {
        throw error;
      }
      openResult(entries, error);
    } finally {
      subscription.remove();
      setCurrentIndex(undefined);
    }
  }

  return {
    currentIndex,
    paySlips,
    openRefusal: (error) => openResult([], error),
  };
}
