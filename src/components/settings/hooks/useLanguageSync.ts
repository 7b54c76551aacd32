import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePreferences, useRuntime } from '../../../hooks/useRuntime';
import { useUser } from '../../../hooks/useUser';
import type { Language } from '../../../types/api';

/** Keeps the language of the server's SMS and mail the same as the app's. */
export function useLanguageSync(): void {
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const appLanguage = usePreferences().language;
  const serverLanguage = useUser().data?.language;
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (language: Language) =>
      readData(api.PATCH('/me', { body: { language } })),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.user }),
  });

  useEffect(() => {
    if (isOnline && serverLanguage && serverLanguage !== appLanguage) {
      saveLanguage(appLanguage);
    }
  }, [isOnline, serverLanguage, appLanguage, saveLanguage]);
}
