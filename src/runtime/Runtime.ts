import type { QueryClient } from '@tanstack/react-query';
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
  queryClient: QueryClient;
  connectivity: ConnectivityMonitor;
  sessionStore: StoreApi<SessionState>;
  submissionStore: StoreApi<SubmissionState>;
  preferenceStore: StoreApi<PreferenceState>;
}
