import type { ReactElement } from 'react';
import { useNotifications, usePushUpdates } from '../components/notifications';
import { useLanguageSync } from '../components/settings';
import { useSlipReminders } from '../components/tax';
import { usePayeeReminderSchedule } from '../components/transfers';
import { useBackgroundFinalization } from '../hooks/useFinalization';
import { TabNavigator } from './TabNavigator';
import { useLaunchRoute } from './useLaunchRoute';

/** A component of its own, so that its state changes do not render the tabs. */
function SessionEffects(): null {
  usePushUpdates();
  useNotifications();
  useSlipReminders();
  usePayeeReminderSchedule();
  useBackgroundFinalization();
  useLanguageSync();
  useLaunchRoute();
  return null;
}

/** The bottom of the signed-in stack, which stays mounted for the whole session. */
export function SignedInRoot(): ReactElement {
  return (
    <>
      <TabNavigator />
      <SessionEffects />
    </>
  );
}
