import type { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { StoreApi } from 'zustand';
import type { ApiClient } from '../api/client';
import type { Services } from '../services';
import type { PreferenceState } from '../stores/preferenceStore';
import type { SessionState } from '../stores/sessionStore';
import type { SubmissionState } from '../stores/submissionStore';
import type { ConnectivityMonitor } from './ConnectivityMonitor';

/** The objects that live as long as the app does. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  /** Like `api`, with a timeout that lets photos upload on a slow connection. */
  uploadApi: ApiClient;
  queryClient: QueryClient;
  persistOptions: PersistQueryClientOptions;
  connectivity: ConnectivityMonitor;
  sessionStore: StoreApi<SessionState>;
  submissionStore: StoreApi<SubmissionState>;
  preferenceStore: StoreApi<PreferenceState>;
  /** `updateUrl` is set once the server has refused this version of the app. */
  updateStore: StoreApi<{ updateUrl?: string }>;
}
