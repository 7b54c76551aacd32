import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockScreen, useAutoLock } from '../components/auth';
import { OfflineBanner } from '../components/common';
import { useSessionStore } from '../hooks/useRuntime';
import { colors } from '../theme';
import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    border: colors.divider,
    card: colors.surface,
    primary: colors.accent,
  },
};

/** The lock screen covers the navigator without unmounting it, so a flow continues after unlocking. */
export function AppShell(): ReactElement {
  const isLocked = useSessionStore((state) => state.isLocked);
  useAutoLock();
  return (
    <>
      <OfflineBanner />
      <View style={styles.fill}>
        <View
          aria-hidden={isLocked}
          style={[styles.fill, isLocked && styles.covered]}
        >
          <NavigationContainer
            theme={NAVIGATION_THEME}
            documentTitle={{ enabled: false }}
          >
            <RootNavigator />
          </NavigationContainer>
        </View>
        {isLocked && <LockScreen />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
