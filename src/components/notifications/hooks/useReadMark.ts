import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

/** Marks `items` as read once the user can see them. The loaded rows keep their unread badges. */
export function useReadMark(
  markName: keyof Schemas['ReadMarks'],
  items: { id: string; isUnread: boolean }[] | undefined
): void {
  const { api, queryClient } = useRuntime();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const newestUnreadId = items?.find(({ isUnread }) => isUnread)?.id;
  const { mutate: saveMark } = useMutation({
    mutationFn: (id: string) =>
      readData(api.PUT('/inbox/read-marks', { body: { [markName]: id } })),
    onSuccess: (alerts) => queryClient.setQueryData(queryKeys.alerts, alerts),
  });

  useEffect(() => {
    if (isVisible && newestUnreadId) {
      saveMark(newestUnreadId);
    }
  }, [isVisible, newestUnreadId, saveMark]);
}
