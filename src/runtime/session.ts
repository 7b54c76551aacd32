import { createApiClient, readData, type ApiClient } from '../api/client';
import { getRefusalCode } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import type { SignOutReason } from '../stores/sessionStore';
import type { ErrorCode, User } from '../types/api';
import type { Runtime } from './Runtime';

/** Finishes the PIN step. On a device with biometrics, the offer comes next. */
export async function completeSignIn(
  { services, queryClient, sessionStore }: Runtime,
  user: User,
  pin: string
): Promise<void> {
  queryClient.setQueryData(queryKeys.user, user);
  const supportsBiometrics = await services.biometrics.isSupported();
  sessionStore.setState({
    enrollmentPin: supportsBiometrics ? pin : undefined,
    shouldOpenKyc: user.kycStatus === 'none',
  });
  await sessionStore.getState().updateSession({ step: 'signedIn' });
}

/** Sets the PIN of a sign-up or of an approved reset, and signs in. */
export async function submitNewPin(
  runtime: Runtime,
  path: '/auth/pin' | '/auth/pin-reset/complete',
  pin: string
): Promise<void> {
  try {
    await completeSignIn(
      runtime,
      await readData(runtime.api.POST(path, { body: { pin } })),
      pin
    );
  } catch (error) {
    if (getRefusalCode(error) !== 'PIN_ALREADY_SET') {
      throw error;
    }
    // An earlier attempt set the PIN although its response was lost.
    await runtime.sessionStore.getState().updateSession({ step: 'verifyPin' });
  }
}

/** Never rejects. A launch without a session repeats it, which completes an interrupted run. */
export async function eraseUserData({
  services,
  queryClient,
  persistOptions,
  submissionStore,
}: Runtime): Promise<void> {
  queryClient.clear();
  await Promise.all([
    submissionStore.getState().clearSubmissions(),
    // Unlike a removal of the key, this also drops the writes that `clear` has queued.
    persistOptions.persister.removeClient(),
    services.notifications.clearNotifications(),
  ]).catch((error: unknown) => services.crashReports.reportError(error));
}

/** Returns to Welcome and erases the user from this device. It needs no connection, and never rejects. */
async function endSession(
  runtime: Runtime,
  reason?: SignOutReason
): Promise<void> {
  await Promise.all([
    runtime.sessionStore.getState().clearSession(reason),
    eraseUserData(runtime),
  ]).catch((error: unknown) =>
    runtime.services.crashReports.reportError(error)
  );
}

/** Has no effect after the session has ended, so Welcome keeps the first reason. */
export function endRevokedSession(runtime: Runtime, code: ErrorCode): void {
  if (runtime.sessionStore.getState().session) {
    endSession(runtime, { type: 'revoked', code });
  }
}

/** Unlike `runtime.api`, this client keeps the token and its responses after the session has ended. */
function createDetachedClient({ services, sessionStore }: Runtime): ApiClient {
  const token = sessionStore.getState().session?.token;
  return createApiClient({
    apiUrl: services.config.apiUrl,
    transport: services.transport,
    getToken: () => token,
  });
}

export function signOut(
  runtime: Runtime,
  reason?: SignOutReason
): Promise<void> {
  // If this request is lost, no copy of the token remains and the server expires it.
  createDetachedClient(runtime)
    .POST('/auth/sign-out')
    .catch(() => undefined);
  return endSession(runtime, reason);
}

export async function deleteUser(runtime: Runtime, pin: string): Promise<void> {
  await createDetachedClient(runtime).POST('/me/deletion', { body: { pin } });
  await endSession(runtime, { type: 'deleted' });
}
