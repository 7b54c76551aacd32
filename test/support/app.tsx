import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { AppState, type AppStateStatus } from 'react-native';
import { FakeApi } from '../../dev/api/FakeApi';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { App } from '../../src/App';
import { loadSessionStore } from '../../src/stores/sessionStore';
import type { Transaction, UserEvent } from '../../src/types/api';
import { emitAppState, installFakeAppState } from './appState';

export const MINUTE_MS = 60_000;
export const REQUEST_TIMEOUT_MS = 30_000;

const TIME_STEP_MS = 1000;
/** The longest chain of render, request and cache notification that one action starts. */
const FLUSH_COUNT = 8;

/** The current test's server and device. Both outlast a restart of the app. */
export let api: FakeApi;
export let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2026-05-15T12:00:00+09:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  installFakeAppState();
  api = new FakeApi();
  services = createFakeServices(api);
});

afterEach(() => jest.clearAllTimers());

async function runTimers(durationMs: number): Promise<void> {
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
    await flushMicrotasks();
  });
}

/** Runs `action`, then every update that follows from it without a delay. */
export async function runAndFlush(action?: () => unknown): Promise<void> {
  await act(async () => {
    action?.();
  });
  for (let flushIndex = 0; flushIndex < FLUSH_COUNT; flushIndex++) {
    await runTimers(1);
  }
}

/** Advances in steps, so that a response arrives before its request's timeout fires. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await runTimers(Math.min(TIME_STEP_MS, durationMs - elapsedMs));
  }
  await runAndFlush();
}

/** Changes the wall clock and fires no timer. */
export function shiftSystemTime(offsetMs: number): void {
  jest.setSystemTime(Date.now() + offsetMs);
}

export async function launchApp(): Promise<void> {
  // These singletons would start in this state in a new process.
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  AppState.currentState = 'active';
  render(<App services={services} />);
  await runAndFlush();
}

export async function launchSignedIn({
  hasBiometrics = false,
} = {}): Promise<void> {
  const { startSession, updateSession } = (
    await loadSessionStore(services)
  ).getState();
  await startSession(api.state.signInProgress.token, 'signedIn');
  if (hasBiometrics) {
    await services.biometrics.saveSecret(api.state.biometricSecret);
    await updateSession({ hasBiometrics });
  }
  await launchApp();
}

/** Ends the process: its timers never fire, and its requests never settle. */
export function closeApp(): void {
  screen.unmount();
  jest.clearAllTimers();
}

export async function restartApp(): Promise<void> {
  closeApp();
  await launchApp();
}

/** Waits out the throttle of the query cache's writes. */
export function waitForCacheWrite(): Promise<void> {
  return advanceTime(2000);
}

export function setAppState(state: AppStateStatus): Promise<void> {
  return runAndFlush(() => emitAppState(state));
}

/** Backgrounds the app and resumes it. No timer runs in between. */
export async function suspendApp(durationMs: number): Promise<void> {
  await setAppState('background');
  shiftSystemTime(durationMs);
  await setAppState('active');
}

export function setConnected(isConnected: boolean): Promise<void> {
  api.isReachable = isConnected;
  return runAndFlush(() => services.network.setConnected(isConnected));
}

export function emitPushEvent(
  type: UserEvent['type'],
  transaction?: Transaction
): Promise<void> {
  return runAndFlush(() => services.push.emitEvent(type, transaction));
}

export function openAppLink(url: string): Promise<void> {
  return runAndFlush(() => services.browser.emitAppLink(url));
}

export function listNotificationTitles(): string[] {
  return services.notifications.shownNotifications.map(({ title }) => title);
}

/** Returns the mock that receives the crash reports. Without it, a report fails the test. */
export function captureCrashReports(): jest.Mock {
  const reportError = jest.fn();
  services.crashReports.reportError = reportError;
  return reportError;
}
