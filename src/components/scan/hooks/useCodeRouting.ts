import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { describeError } from '../../../api/describeError';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { classifyCode } from '../utils/classifyCode';

interface CodeRouting {
  isResolving: boolean;
  errorMessage: string | undefined;
  handleScan: (qrPayload: string) => void;
  /** Clears the error, so that the same code is read again. */
  resetScanner: () => void;
}

export function useCodeRouting(accountId: string | undefined): CodeRouting {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const navigation = useRootNavigation();
  const [errorMessage, setErrorMessage] = useState<string>();
  // The scanner reports a code on every frame, which is faster than state changes render.
  const isBusyRef = useRef(false);
  const rejectedPayloadsRef = useRef(new Set<string>());
  const merchantLookup = useMutation({
    mutationFn: (qrPayload: string) =>
      readData(
        api.GET('/merchants/resolve', { params: { query: { qrPayload } } })
      ),
  });

  const resetScanner = useCallback(() => {
    isBusyRef.current = false;
    rejectedPayloadsRef.current.clear();
    setErrorMessage(undefined);
  }, []);
  useFocusEffect(resetScanner);

  /** Other codes are still read, because a counter often displays several. */
  function rejectPayload(qrPayload: string, message: string): void {
    rejectedPayloadsRef.current.add(qrPayload);
    isBusyRef.current = false;
    setErrorMessage(message);
  }

  function handleScan(scannedText: string): void {
    const qrPayload = scannedText.trim();
    if (isBusyRef.current || rejectedPayloadsRef.current.has(qrPayload)) {
      return;
    }
    isBusyRef.current = true;
    setErrorMessage(undefined);
    services.haptics.playFeedback('selection');

    switch (classifyCode(qrPayload)) {
      case 'taxSlip':
        navigation.navigate('TaxConfirm', { qrPayload, accountId });
        break;
      case 'store':
        merchantLookup.mutate(qrPayload, {
          onSuccess: (merchant) =>
            navigation.navigate('EnterAmount', {
              qrPayload,
              merchant,
              accountId,
            }),
          onError: (error) => rejectPayload(qrPayload, describeError(t, error)),
        });
        break;
      case 'unsupported':
        rejectPayload(qrPayload, t('errors.UNSUPPORTED_CODE'));
    }
  }

  return {
    isResolving: merchantLookup.isPending,
    errorMessage,
    handleScan,
    resetScanner,
  };
}
