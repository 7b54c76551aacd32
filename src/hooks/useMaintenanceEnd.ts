import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '../types/api';
import { formatRelativeTime } from '../utils/formatDates';
import { getMaintenanceEnd } from '../utils/maintenance';
import { subscribeToClock } from './useClock';
import { useRuntime } from './useRuntime';

/** Returns the formatted end time while the account's bank is under maintenance. */
export function useMaintenanceEnd(
  account: LinkedAccount | undefined
): string | undefined {
  const { t } = useTranslation();
  const { connectivity } = useRuntime();
  const endsAt = useSyncExternalStore(
    subscribeToClock,
    () => account && getMaintenanceEnd(account, connectivity.getServerTimeMs())
  );
  return endsAt && formatRelativeTime(t, endsAt);
}
