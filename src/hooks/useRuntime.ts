import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../runtime/Runtime';
import type { Services } from '../services';
import type { PreferenceState } from '../stores/preferenceStore';
import type { SessionState } from '../stores/sessionStore';
import type { SubmissionState } from '../stores/submissionStore';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSessionStore<Value>(
  selectValue: (state: SessionState) => Value
): Value {
  return useStore(useRuntime().sessionStore, selectValue);
}

export function useSubmissionStore<Value>(
  selectValue: (state: SubmissionState) => Value
): Value {
  return useStore(useRuntime().submissionStore, selectValue);
}

export function usePreferences(): PreferenceState {
  return useStore(useRuntime().preferenceStore);
}
