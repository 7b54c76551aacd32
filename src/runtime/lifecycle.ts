import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { createApiClient, type ApiClientOptions } from '../api/client';
import { RefusalError, type UnknownOutcomeError } from '../api/errors';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { WriteRecovery } from '../api/WriteRecovery';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/types';
import { loadPreferenceStore } from '../stores/preferenceStore';
import { loadSessionStore } from '../stores/sessionStore';
import { loadSubmissionStore } from '../stores/submissionStore';
import { ConnectivityMonitor } from './ConnectivityMonitor';
import { sendPendingSignOut } from './pendingSignOut';
import type { Runtime } from './Runtime';
import { endRevokedSession, eraseUserData } from './session';

const UPLOAD_TIMEOUT_MS = 120_000;

function handleApiError(
  runtime: Runtime,
  error: RefusalError | UnknownOutcomeError
): void {
  if (!(error instanceof RefusalError)) {
    runtime.connectivity.probeServer();
  } else if (error.status === 401) {
    endRevokedSession(runtime, error.body.code);
  } else if (error.body.updateUrls) {
    const updateUrl = error.body.updateUrls[runtime.services.device.platform];
    runtime.updateStore.setState({ updateUrl });
  }
}

/** Reads everything that the first screen needs from the device. It makes no request. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const [sessionStore, submissionStore, preferenceStore] = await Promise.all([
    loadSessionStore(services),
    loadSubmissionStore(services.storage),
    loadPreferenceStore(services),
  ]);
  const queryClient = createQueryClient();
  const apiOptions: ApiClientOptions = {
    apiUrl: services.config.apiUrl,
    transport: services.transport,
    headers: { 'App-Version': services.device.appVersion },
    writeRecovery: new WriteRecovery(queryClient),
    getToken: () => sessionStore.getState().session?.token,
    onError: (error) => handleApiError(runtime, error),
  };
  const runtime: Runtime = {
    services,
    queryClient,
    persistOptions: createPersistOptions(queryClient, services.storage),
    sessionStore,
    submissionStore,
    preferenceStore,
    updateStore: createStore(() => ({})),
    connectivity: new ConnectivityMonitor(services),
    api: createApiClient(apiOptions),
    uploadApi: createApiClient({ ...apiOptions, timeoutMs: UPLOAD_TIMEOUT_MS }),
  };

  if (sessionStore.getState().session) {
    // The library discards an unreadable cache, and the app then starts without one.
    await persistQueryClientRestore(runtime.persistOptions).catch(
      (error: unknown) => services.crashReports.reportError(error)
    );
    await queryClient.invalidateQueries();
  } else {
    await eraseUserData(runtime);
  }
  return runtime;
}

/** Starts cache persistence, connectivity probes, refetching on resume and the delivery of a sign-out. */
export function startRuntime({
  services,
  persistOptions,
  connectivity,
}: Runtime): Unsubscribe {
  const stopPersisting = persistQueryClientSubscribe(persistOptions);
  const stopProbing = connectivity.start();
  const stopSendingSignOuts = onlineManager.subscribe(
    (isOnline) => isOnline && sendPendingSignOut(services)
  );
  sendPendingSignOut(services);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` during a biometric prompt, which is no reason to refetch.
    focusManager.setFocused(state !== 'background');
    if (state === 'active') {
      connectivity.probeServer();
    }
  });
  return () => {
    stopPersisting();
    stopProbing();
    stopSendingSignOuts();
    appStateSubscription.remove();
  };
}
