import { readData } from '../api/client';
import { getRefusalCode, UnknownOutcomeError } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import type { SignOutReason } from '../stores/sessionStore';
import type { ErrorCode, User } from '../types/api';
import { queueSignOut } from './pendingSignOut';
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
  await sessionStore
    .getState()
    .updateSession({ step: 'signedIn', unconfirmedWrite: undefined });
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
    await runtime.sessionStore
      .getState()
      .updateSession({ step: 'verifyPin', unconfirmedWrite: 'newPin' });
  }
}

/** Never rejects. A launch without a session repeats it, which completes an interrupted run. */
export async function eraseUserData({
  services,
  queryClient,
  persistOptions,
  submissionStore,
  preferenceStore,
}: Runtime): Promise<void> {
  queryClient.clear();
  await Promise.all([
    submissionStore.getState().clearSubmissions(),
    preferenceStore.getState().resetPreferences(),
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
  const user = runtime.queryClient.getQueryData<User>(queryKeys.user);
  await Promise.all([
    runtime.sessionStore.getState().clearSession(reason, user?.phone),
    eraseUserData(runtime),
  ]).catch((error: unknown) =>
    runtime.services.crashReports.reportError(error)
  );
}

/** Has no effect after the session has ended, so Welcome keeps the first reason. */
export function endRevokedSession(runtime: Runtime, code: ErrorCode): void {
  const { session } = runtime.sessionStore.getState();
  if (session) {
    const isDeleted =
      session.unconfirmedWrite === 'deletion' && code === 'UNAUTHENTICATED';
    endSession(
      runtime,
      isDeleted ? { type: 'deleted' } : { type: 'revoked', code }
    );
  }
}

export function signOut(
  runtime: Runtime,
  reason?: SignOutReason
): Promise<void> {
  const { session } = runtime.sessionStore.getState();
  if (session) {
    queueSignOut(runtime.services, session.token);
  }
  return endSession(runtime, reason);
}

/** The deletion revokes the token, so another call's 401 may be the only sign that it happened. */
export async function deleteUser(runtime: Runtime, pin: string): Promise<void> {
  const { updateSession } = runtime.sessionStore.getState();
  await updateSession({ unconfirmedWrite: 'deletion' });
  try {
    await runtime.api.POST('/me/deletion', { body: { pin } });
  } catch (error) {
    if (!(error instanceof UnknownOutcomeError)) {
      await updateSession({ unconfirmedWrite: undefined });
    }
    throw error;
  }
  await endSession(runtime, { type: 'deleted' });
}

/** A response also proves that an unconfirmed deletion did not happen. */
export async function fetchUser({ api, sessionStore }: Runtime): Promise<User> {
  const { session, updateSession } = sessionStore.getState();
  const user = await readData(api.GET('/me'));
  if (session?.unconfirmedWrite) {
    await updateSession({ unconfirmedWrite: undefined });
  }
  return user;
}
