import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { readData } from '../../../api/client';
import { getRefusalCode } from '../../../api/errors';
import {
  getWallClockOffsetMs,
  useHasClockMovedBack,
  useHasDeadlinePassed,
} from '../../../hooks/useClock';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { assertOnline } from '../../../runtime/ConnectivityMonitor';
import type { Credential, Schemas, Transaction } from '../../../types/api';
import { useCodeCancellation } from './useCodeCancellation';
import { useCodeStatus } from './useCodeStatus';

export interface TimedCode extends Pick<
  Schemas['PresentCode'],
  'id' | 'accountId' | 'token'
> {
  lifetimeMs: number;
  /** The expiry on this phone's clock. */
  deadlineMs: number;
  wallClockOffsetMs: number;
}

interface PresentCode {
  /** Defined only while it is unexpired and belongs to the selected account. */
  code: TimedCode | undefined;
  /** Every code that this screen has shown. A merchant can charge one just before its replacement. */
  issuedCodeIds: string[];
  polledCharge: Transaction | undefined;
  needsCredential: boolean;
  replacementError: Error | null;
  issueCode: (credential: Credential) => Promise<void>;
  retryReplacement: () => void;
}

/** Counts the lifetime from before the request, so the deadline is never late and the phone's clock may be wrong. */
async function requestTimedCode(
  sendRequest: () => Promise<Schemas['PresentCode']>
): Promise<TimedCode> {
  const requestedAtMs = Date.now();
  const wallClockOffsetMs = getWallClockOffsetMs();
  const code = await sendRequest();
  const lifetimeMs = Date.parse(code.expiresAt) - Date.parse(code.issuedAt);
  return {
    ...code,
    lifetimeMs,
    deadlineMs: requestedAtMs + lifetimeMs,
    wallClockOffsetMs,
  };
}

/** Setting the clock back would postpone the deadline, so that also expires the code. */
function useIsExpired(code: TimedCode | undefined): boolean {
  const hasDeadlinePassed = useHasDeadlinePassed(code?.deadlineMs ?? Infinity);
  const hasClockMovedBack = useHasClockMovedBack(
    code?.wallClockOffsetMs ?? -Infinity
  );
  return hasDeadlinePassed || hasClockMovedBack;
}

/** Keeps a valid code for `accountId` while `isVisible`, and cancels it on unmount. */
export function usePresentCode(
  accountId: string,
  isVisible: boolean
): PresentCode {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const [codes, setCodes] = useState<TimedCode[]>([]);
  const [authorizedCodeId, setAuthorizedCodeId] = useState<string>();
  const [unmountController] = useState(() => new AbortController());
  const issuedCodeIds = useMemo(() => codes.map(({ id }) => id), [codes]);
  const latestCode = codes.at(-1);
  const isExpired = useIsExpired(latestCode);
  const { data: codeStatus, refetch: refetchStatus } = useCodeStatus(
    latestCode?.id
  );

  const {
    mutate: replaceCode,
    reset: resetReplacement,
    isPending: isReplacing,
    error,
  } = useMutation({
    mutationFn: (id: string) =>
      requestTimedCode(() =>
        readData(
          api.POST('/present-codes/{id}/replace', {
            params: { path: { id } },
            body: { accountId },
          })
        )
      ),
    onSuccess: (code) => setCodes((earlierCodes) => [...earlierCodes, code]),
    // The cause may be a charge whose push message has not arrived.
    // Returning the promise would keep the mutation pending while offline.
    onError: () => {
      refetchStatus();
    },
  });

  // After a failed request the server may have cancelled the latest code all the same.
  const isOutdated =
    isExpired ||
    codeStatus?.status === 'cancelled' ||
    latestCode?.accountId !== accountId ||
    isReplacing ||
    error !== null;
  const codeIdToReplace =
    isOutdated && isVisible && isOnline && !isReplacing && !error
      ? latestCode?.id
      : undefined;
  useEffect(() => {
    if (codeIdToReplace) {
      replaceCode(codeIdToReplace);
    }
  }, [codeIdToReplace, replaceCode]);

  const needsCredential =
    !latestCode || getRefusalCode(error) === 'CREDENTIAL_REQUIRED';
  const replacementError = needsCredential ? null : error;

  // Another account or a restored connection may succeed where the last replacement failed.
  const retryAfterError = useEffectEvent(() => {
    if (replacementError) {
      retryReplacement();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryAfterError();
    }
  }, [accountId, isOnline]);

  useCodeCancellation(authorizedCodeId);
  // A stalled request that arrived later would cancel the code of the next visit.
  useEffect(() => () => unmountController.abort(), [unmountController]);

  function retryReplacement(): void {
    if (latestCode) {
      replaceCode(latestCode.id);
    }
  }

  async function issueCode(credential: Credential): Promise<void> {
    assertOnline();
    const code = await requestTimedCode(() =>
      readData(
        api.POST('/present-codes', {
          body: { accountId, ...credential },
          signal: unmountController.signal,
        })
      )
    );
    setCodes((earlierCodes) => [...earlierCodes, code]);
    setAuthorizedCodeId(code.id);
    resetReplacement();
  }

  return {
    code: isOutdated ? undefined : latestCode,
    issuedCodeIds,
    polledCharge: codeStatus?.payment,
    needsCredential,
    replacementError,
    issueCode,
    retryReplacement,
  };
}
