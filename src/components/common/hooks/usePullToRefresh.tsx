import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors } from '../../../theme';

/** Returns a `refreshControl` that spins for a pull, and not for a background refetch. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>
): ReactElement<RefreshControlProps> {
  const isOnline = useIsOnline();
  const { isPending, mutate } = useMutation({ mutationFn: refresh });
  return (
    <RefreshControl
      refreshing={isPending && isOnline}
      colors={[colors.accent]}
      tintColor={colors.accent}
      progressBackgroundColor={colors.surface}
      onRefresh={() => mutate()}
    />
  );
}
