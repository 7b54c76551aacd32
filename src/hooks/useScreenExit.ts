import {
  type NavigationAction,
  StackActions,
  useRoute,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { RootParamList } from '../types/navigation';
import { useRootNavigation } from './useRootNavigation';

interface ScreenExit {
  closeScreen: () => void;
  replaceScreen: <Name extends keyof RootParamList>(
    name: Name,
    params: RootParamList[Name]
  ) => void;
}

/**
 * Leaves this component's screen after a request, and does nothing if the user has left it already.
 * `goBack` and `replace` would act on whichever screen is on top by then.
 */
export function useScreenExit(): ScreenExit {
  const navigation = useRootNavigation();
  const routeKey = useRoute().key;

  return useMemo(() => {
    function dispatchToScreen(action: NavigationAction): void {
      const stack = navigation.getState();
      if (stack.routes.some(({ key }) => key === routeKey)) {
        // Only with `target` does the stack apply an action to its `source`.
        navigation.dispatch({ ...action, source: routeKey, target: stack.key });
      }
    }

    return {
      closeScreen: () => dispatchToScreen(StackActions.pop()),
      replaceScreen: (name, params) =>
        dispatchToScreen(StackActions.replace(name, params)),
    };
  }, [navigation, routeKey]);
}
