import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LockScreen, useAutoLock } from '../components/auth';
import { OfflineBanner, OfflineMessageContext } from '../components/common';
import { UpdateScreen } from '../components/update';
import { useRuntime, useSessionStore } from '../hooks/useRuntime';
import { colors } from '../theme';
import type { RootParamList } from '../types/navigation';
import { RootNavigator } from './RootNavigator';
import { useAppLinks } from './useAppLinks';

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
function LockableNavigator(): ReactElement {
  const isLocked = useSessionStore((state) => state.isLocked);
  const navigation = useNavigationContainerRef<RootParamList>();
  const { openPendingLink } = useAppLinks(navigation);
  const [offlineMessage, setOfflineMessage] = useState<string>();
  useAutoLock();
  return (
    <OfflineMessageContext value={setOfflineMessage}>
      <OfflineBanner screenMessage={offlineMessage} />
      <View style={styles.fill}>
        <View
          aria-hidden={isLocked}
          // A flattened view would re-parent the navigator each time the lock changes its style.
          collapsable={false}
          style={[styles.fill, isLocked && styles.covered]}
        >
          <NavigationContainer
            ref={navigation}
            theme={NAVIGATION_THEME}
            documentTitle={{ enabled: false }}
          >
            <RootNavigator />
          </NavigationContainer>
        </View>
        {isLocked && <LockScreen onUnlock={openPendingLink} />}
      </View>
    </OfflineMessageContext>
  );
}

export function AppShell(): ReactElement {
  const { updateUrl } = useStore(useRuntime().updateStore);
  return updateUrl ? (
    <UpdateScreen updateUrl={updateUrl} />
  ) : (
    <LockableNavigator />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
