import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import {
  useSavedTaxSlips,
  useSaveTaxSlip,
} from '../../../hooks/useSavedTaxSlips';
import type { SavedTaxSlip } from '../../../types/api';
import { formatShortTaxTitle } from '../../../utils/formatTax';
import { isTaxSlipCode } from '../../../utils/taxSlips';
import { createRejection, type Rejection } from '../utils/rejection';

interface SlipCollection {
  addedSlips: SavedTaxSlip[];
  isSaving: boolean;
  rejection: Rejection | undefined;
  handleScan: (qrPayload: string) => void;
  /** Clears the rejection, so that the codes that were not added are read again. */
  resetScanner: () => void;
}

/** Saves each tax slip that the camera reads. */
export function useSlipCollection(): SlipCollection {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const savedSlips = useSavedTaxSlips().data?.items;
  const saveSlip = useSaveTaxSlip();
  const [addedSlips, setAddedSlips] = useState<SavedTaxSlip[]>([]);
  const [requestCount, setRequestCount] = useState(0);
  const [rejection, setRejection] = useState<Rejection>();
  // The scanner reports a code on every frame, which is faster than state changes render.
  const readPayloadsRef = useRef(new Set<string>());
  const rejectedPayloadsRef = useRef<string[]>([]);

  function rejectPayload(qrPayload: string, reason: Rejection): void {
    rejectedPayloadsRef.current.push(qrPayload);
    haptics.playFeedback('warning');
    setRejection(reason);
  }

  async function addSlip(qrPayload: string): Promise<void> {
    setRejection(undefined);
    setRequestCount((count) => count + 1);
    try {
      const slip = await saveSlip(qrPayload);
      haptics.playFeedback('success');
      // A reissued slip has another payload, and replaces the saved one.
      setAddedSlips((slips) => [
        ...slips.filter(({ id }) => id !== slip.id),
        slip,
      ]);
    } catch (error) {
      rejectPayload(qrPayload, createRejection(t, error));
    }
    setRequestCount((count) => count - 1);
  }

  function handleScan(qrPayload: string): void {
    if (readPayloadsRef.current.has(qrPayload)) {
      return;
    }
    readPayloadsRef.current.add(qrPayload);
    const savedSlip = savedSlips?.find((slip) => slip.qrPayload === qrPayload);
    if (savedSlip) {
      const name = formatShortTaxTitle(t, savedSlip);
      rejectPayload(qrPayload, {
        message: t('scan.slips.alreadySaved', { name }),
      });
    } else if (isTaxSlipCode(qrPayload)) {
      addSlip(qrPayload);
    } else {
      rejectPayload(qrPayload, { message: t('scan.slips.notTaxSlip') });
    }
  }

  function resetScanner(): void {
    for (const qrPayload of rejectedPayloadsRef.current.splice(0)) {
      readPayloadsRef.current.delete(qrPayload);
    }
    setRejection(undefined);
  }

  return {
    addedSlips,
    isSaving: requestCount > 0,
    rejection,
    handleScan,
    resetScanner,
  };
}
