import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { DEVICE_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { PermissionStatus } from '../services/types';
import { useServices } from './useRuntime';

/** Asks on mount, and checks again when the user returns from the system settings. */
export function usePermission(
  serviceName: 'camera' | 'contacts'
): PermissionStatus | undefined {
  const service = useServices()[serviceName];
  const hasAskedRef = useRef(false);

  function readPermission(): Promise<PermissionStatus> {
    if (hasAskedRef.current) {
      return service.getPermission();
    }
    hasAskedRef.current = true;
    return service.requestPermission();
  }

  const { data, isError } = useQuery({
    ...DEVICE_QUERY,
    queryKey: queryKeys.permission(serviceName),
    queryFn: readPermission,
  });
  return isError ? 'denied' : data;
}
