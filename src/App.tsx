import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { CrashScreen } from './components/common';
import { DoubleTapGuard } from './components/ui';
import { createI18n } from './i18n';
import { AppShell } from './navigation/AppShell';
import { RuntimeProvider } from './RuntimeProvider';
import type { Services } from './services';
import { colors } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [i18n] = useState(() =>
    createI18n(services.device.getPreferredLanguage())
  );
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
            <I18nextProvider i18n={i18n}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReports.reportError(error)}
              >
                <RuntimeProvider services={services}>
                  <AppShell />
                </RuntimeProvider>
              </ErrorBoundary>
            </I18nextProvider>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { backgroundColor: colors.background, flex: 1 },
});
