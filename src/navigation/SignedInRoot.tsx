import type { ReactElement } from 'react';
import { useLanguageSync } from '../components/settings';
import { useBackgroundFinalization } from '../hooks/useFinalization';
import { TabNavigator } from './TabNavigator';
import { useAppLinks } from './useAppLinks';
import { useLaunchRoute } from './useLaunchRoute';
import { useNotifications } from './useNotifications';
import { usePushUpdates } from './usePushUpdates';

/** A component of its own, so that its state changes do not render the tabs. */
function SessionEffects(): null {
  usePushUpdates();
  useNotifications();
  useBackgroundFinalization();
  useLanguageSync();
  useLaunchRoute();
  useAppLinks();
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
