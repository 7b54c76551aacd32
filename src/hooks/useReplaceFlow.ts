import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootParamList } from '../types/navigation';
import { useRootNavigation } from './useRootNavigation';

/** The returned function replaces every screen above the tabs with one route. */
export function useReplaceFlow(): <Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name]
) => void {
  const navigation = useRootNavigation();
  return useCallback(
    (name, params) =>
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name, params }],
        })
      ),
    [navigation]
  );
}
