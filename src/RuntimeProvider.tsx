import { QueryClientProvider } from '@tanstack/react-query';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { I18nContext } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadingView, Logo } from './components/ui';
import { RuntimeContext } from './hooks/useRuntime';
import { loadRuntime, startRuntime } from './runtime/lifecycle';
import type { Runtime } from './runtime/Runtime';
import type { Services } from './services';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Shows the logo while the stored state loads. A read error reaches the error boundary, and erases nothing. */
export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement {
  const { i18n } = useContext(I18nContext);
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    loadRuntime(services).then((loadedRuntime) => {
      i18n.changeLanguage(loadedRuntime.preferenceStore.getState().language);
      setRuntime(loadedRuntime);
    }, showBoundary);
  }, [services, i18n, showBoundary]);

  useLayoutEffect(() => runtime && startRuntime(runtime), [runtime]);

  useEffect(
    () =>
      runtime?.preferenceStore.subscribe(({ language }) =>
        i18n.changeLanguage(language)
      ),
    [runtime, i18n]
  );

  if (!runtime) {
    return (
      <LoadingView style={styles.launchScreen}>
        <Logo size={96} />
      </LoadingView>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  launchScreen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
