import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { usePreferences, useRuntime } from '../../../hooks/useRuntime';
import type { LocalNotification } from '../../../services/NotificationService';
import type { PushMessage } from '../../../services/PushService';
import type { SubmissionState } from '../../../stores/submissionStore';
import type { UserEvent } from '../../../types/api';
import type { RootParamList } from '../../../types/navigation';
import { areSlipsOverlapping } from '../../../utils/taxSlips';
import {
  createEventNotification,
  createNotSentNotification,
} from '../utils/notificationContent';

/** The route parameters by which a screen names the result that it shows. */
type ResultParams = Partial<
  RootParamList['ShowCode'] &
    RootParamList['SubmissionResult'] &
    RootParamList['TaxBatchConfirm'] &
    RootParamList['TransactionResult']
>;

/** Shows a local notification for each push message, and for a submission that was not sent. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const { services, sessionStore, submissionStore } = useRuntime();
  const { notifications, push, crashReports } = services;
  const navigation = useRootNavigation();
  const {
    areNotificationsEnabled,
    hasRequestedNotifications,
    updatePreferences,
  } = usePreferences();
  const { requestPermission } = useNotificationSetting();

  function showNotification(notification: LocalNotification | undefined): void {
    if (notification && areNotificationsEnabled) {
      notifications
        .showNotification(notification)
        .catch((error: unknown) => crashReports.reportError(error));
    }
  }

  /** iOS stays `inactive` for a moment after the biometric check that authorized a payment. */
  function isAppVisible(): boolean {
    return (
      AppState.currentState !== 'background' &&
      !sessionStore.getState().isLocked
    );
  }

  function getResultParams(): ResultParams {
    return (navigation.getState().routes.at(-1)?.params ?? {}) as ResultParams;
  }

  function isSubmissionOnScreen(idempotencyKey: string | null): boolean {
    return (
      isAppVisible() &&
      getResultParams().submission?.idempotencyKey === idempotencyKey
    );
  }

  /** A notification would cover the result screen that the user is showing or waiting for. */
  function isResultOnScreen({ type, transaction }: UserEvent): boolean {
    if (
      !isAppVisible() ||
      !transaction ||
      (type !== 'transactionCompleted' && type !== 'transactionFailed')
    ) {
      return false;
    }
    const { issuedCodeIds, slips, transactionId } = getResultParams();
    const isSending = submissionStore
      .getState()
      .submissions.some(
        ({ idempotencyKey, state }) =>
          state === 'sending' && idempotencyKey === transaction.idempotencyKey
      );
    const isChargeOfIssuedCode =
      transaction.type === 'payment' &&
      issuedCodeIds?.some((id) => id === transaction.presentCodeId);
    const isPaymentOfBatch =
      transaction.type === 'taxPayment' &&
      slips?.some((slip) => areSlipsOverlapping(slip, transaction));
    return (
      isSending ||
      isPaymentOfBatch ||
      isSubmissionOnScreen(transaction.idempotencyKey) ||
      isChargeOfIssuedCode ||
      transactionId === transaction.id
    );
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.type !== 'sessionEnded' && !isResultOnScreen(message)) {
      showNotification(createEventNotification(t, message));
    }
  });

  const handleSubmissionsChange = useEffectEvent(
    (current: SubmissionState, previous: SubmissionState) => {
      for (const submission of current.submissions) {
        if (
          submission.state === 'notSent' &&
          !previous.submissions.includes(submission) &&
          !isSubmissionOnScreen(submission.idempotencyKey)
        ) {
          showNotification(createNotSentNotification(t, submission));
        }
      }
    }
  );

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useEffect(
    () =>
      submissionStore.subscribe((current, previous) =>
        handleSubmissionsChange(current, previous)
      ),
    [submissionStore]
  );

  useMountEffect(() => {
    if (!hasRequestedNotifications) {
      Promise.all([
        updatePreferences({ hasRequestedNotifications: true }),
        requestPermission(),
      ]).catch((error: unknown) => crashReports.reportError(error));
    }
  });
}
