import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTaxAccountId } from '../../../hooks/useTaxAccountId';
import { parseRequestToken } from '../../../utils/requestCodes';
import { classifyCode, isSupportedCode } from '../utils/classifyCode';
import { createRejection, type Rejection } from '../utils/rejection';
import { resolveMerchant } from '../utils/resolveMerchant';

interface CodeRouting {
  isResolving: boolean;
  isPickingPhoto: boolean;
  rejection: Rejection | undefined;
  /** Opens the screen for the payload's kind of code. */
  openCode: (qrPayload: string) => void;
  /** Like `openCode`, but ignores a rejected code that stays in the camera's view. */
  handleScan: (qrPayload: string) => void;
  pickPhoto: () => void;
  /** Clears the error, so that the same code is read again. */
  resetScanner: () => void;
}

export function useCodeRouting(accountId: string | undefined): CodeRouting {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const navigation = useRootNavigation();
  const taxAccountId = useTaxAccountId(accountId);
  const [rejection, setRejection] = useState<Rejection>();
  // The scanner reports a code on every frame, which is faster than state changes render.
  const isBusyRef = useRef(false);
  const rejectedPayloadsRef = useRef(new Set<string>());
  const merchantLookup = useMutation({
    mutationFn: (qrPayload: string) => resolveMerchant(api, qrPayload),
  });
  const { isPickingPhoto, pickPhoto } = usePhotoPicker({
    accountId,
    canOpenCode: isSupportedCode,
    onOpenCode: openCode,
    onErrorChange: (message) => setRejection(message ? { message } : undefined),
  });

  const resetScanner = useCallback(() => {
    isBusyRef.current = false;
    rejectedPayloadsRef.current.clear();
    setRejection(undefined);
  }, []);
  useFocusEffect(resetScanner);

  /** Other codes are still read, because a counter often displays several. */
  function rejectPayload(qrPayload: string, reason: Rejection): void {
    rejectedPayloadsRef.current.add(qrPayload);
    isBusyRef.current = false;
    setRejection(reason);
  }

  function openCode(qrPayload: string): void {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setRejection(undefined);
    services.haptics.playFeedback('selection');

    switch (classifyCode(qrPayload)) {
      case 'taxSlip':
        navigation.navigate('TaxConfirm', {
          qrPayload,
          accountId: taxAccountId,
        });
        break;
      case 'merchant':
        merchantLookup.mutate(qrPayload, {
          onSuccess: (merchant) =>
            navigation.navigate('EnterAmount', {
              qrPayload,
              merchant,
              accountId,
            }),
          onError: (error) =>
            rejectPayload(qrPayload, createRejection(t, error)),
        });
        break;
      case 'request':
        navigation.navigate('PayRequest', {
          requestToken: parseRequestToken(qrPayload),
          accountId,
        });
        break;
      case 'unsupported':
        rejectPayload(qrPayload, { message: t('errors.UNSUPPORTED_CODE') });
    }
  }

  function handleScan(qrPayload: string): void {
    if (!rejectedPayloadsRef.current.has(qrPayload)) {
      openCode(qrPayload);
    }
  }

  return {
    isResolving: merchantLookup.isPending,
    isPickingPhoto,
    rejection,
    openCode,
    handleScan,
    pickPhoto,
    resetScanner,
  };
}
