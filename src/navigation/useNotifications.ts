import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useMountEffect } from '../hooks/useMountEffect';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { usePreferences, useRuntime } from '../hooks/useRuntime';
import type { LocalNotification } from '../services/NotificationService';
import type { PushMessage } from '../services/PushService';
import type { SubmissionState } from '../stores/submissionStore';
import type { UserEvent } from '../types/api';
import {
  createEventNotification,
  createNotSentNotification,
} from './notificationContent';

/** Shows a local notification for each push message, and for a submission that was not sent. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const { services, submissionStore } = useRuntime();
  const { notifications, push, crashReports } = services;
  const navigation = useRootNavigation();
  const isAppActive = useIsAppActive();
  const {
    areNotificationsEnabled,
    hasRequestedNotifications,
    updatePreferences,
  } = usePreferences();

  function showNotification(notification: LocalNotification | undefined): void {
    if (notification && areNotificationsEnabled) {
      notifications
        .showNotification(notification)
        .catch((error: unknown) => crashReports.reportError(error));
    }
  }

  /** A notification would cover the result screen that the user is showing or waiting for. */
  function isResultOnScreen({ type, transaction }: UserEvent): boolean {
    if (
      !isAppActive ||
      !transaction ||
      (type !== 'transactionCompleted' && type !== 'transactionFailed')
    ) {
      return false;
    }
    const { name, params = {} } = navigation.getState().routes.at(-1) ?? {};
    const isSending = submissionStore
      .getState()
      .submissions.some(
        ({ idempotencyKey, state }) =>
          state === 'sending' && idempotencyKey === transaction.idempotencyKey
      );
    const isCharge =
      transaction.type === 'payment' && transaction.mode === 'present';
    return (
      isSending ||
      (isCharge && name === 'ShowCode') ||
      ('transactionId' in params && params.transactionId === transaction.id)
    );
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.type !== 'sessionEnded' && !isResultOnScreen(message)) {
      showNotification(createEventNotification(t, message));
    }
  });

  const handleSubmissionsChange = useEffectEvent(
    (current: SubmissionState, previous: SubmissionState) => {
      const isResultOpen =
        isAppActive &&
        navigation.getState().routes.at(-1)?.name === 'SubmissionResult';
      for (const submission of current.submissions) {
        if (
          submission.state === 'notSent' &&
          !previous.submissions.includes(submission) &&
          !isResultOpen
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
      updatePreferences({ hasRequestedNotifications: true });
      notifications.requestPermission();
    }
  });
}
