import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { CardError, signWithCard } from '../utils/cardProtocol';
import type { KycDraft } from '../utils/kycDraft';

interface CardReadingHandlers {
  onSigned: (proof: Schemas['CardProof']) => void;
  onCancel: () => void;
}

interface CardReading {
  /** From 0 to 1, or undefined until a card is found. */
  progress: number | undefined;
  error: Error | null;
  readCard: (options: { isLastAttemptAllowed: boolean }) => void;
}

/** Has the card sign a new challenge: once on mount, and again only on `readCard`. */
export function useCardReading(
  { purpose, cardPassword }: KycDraft,
  { onSigned, onCancel }: CardReadingHandlers
): CardReading {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { nfc, haptics } = services;
  const [progress, setProgress] = useState<number>();
  const isUnmountedRef = useRef(false);
  const reading = useMutation({ mutationFn: signChallenge });

  function requestChallenge(): Promise<Schemas['CardChallenge']> {
    return readData(
      purpose === 'pinReset'
        ? api.POST('/auth/pin-reset/challenges')
        : api.POST('/kyc/challenges', { params: { query: { purpose } } })
    );
  }

  async function signChallenge(options: {
    isLastAttemptAllowed: boolean;
  }): Promise<void> {
    setProgress(undefined);
    const status = await nfc.getStatus();
    if (status !== 'enabled') {
      throw new CardError(
        status === 'disabled' ? 'nfcDisabled' : 'nfcUnsupported'
      );
    }
    const { challengeId, message } = await requestChallenge();
    // A session that outlived the screen would send the password to the next card in range.
    if (isUnmountedRef.current) {
      return;
    }
    try {
      const isConnected = await nfc.openSession(t('card.prompt')).catch(() => {
        throw new CardError('connectionLost');
      });
      if (isConnected) {
        setProgress(0);
        const signedData = await signWithCard(nfc, {
          ...options,
          message,
          password: cardPassword,
          onProgress: setProgress,
        });
        haptics.playFeedback('success');
        onSigned({ challengeId, ...signedData });
      } else if (!isUnmountedRef.current) {
        onCancel();
      }
    } finally {
      await nfc.closeSession();
    }
  }

  useMountEffect(() => {
    reading.mutate({ isLastAttemptAllowed: false });
    return () => {
      isUnmountedRef.current = true;
      nfc.closeSession();
    };
  });

  return { progress, error: reading.error, readCard: reading.mutate };
}
