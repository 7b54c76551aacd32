import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useServices } from '../../../hooks/useRuntime';

/** True also while NFC is turned off, because the user can turn it on. */
export function useHasNfc(): boolean {
  const { nfc } = useServices();
  const { data: status } = useQuery({
    ...DEVICE_QUERY,
    queryKey: queryKeys.nfcStatus,
    queryFn: () => nfc.getStatus(),
  });
  return status !== 'unsupported';
}
