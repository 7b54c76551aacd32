import { createApiClient } from '../api/client';
import { RefusalError } from '../api/errors';
import type { Services } from '../services';
import { KEYCHAIN_PENDING_SIGN_OUT_KEY } from '../stores/storageKeys';

/** Resolves to true if the server no longer accepts `token`. */
function revokeToken(
  { config, transport }: Services,
  token: string
): Promise<boolean> {
  const api = createApiClient({
    apiUrl: config.apiUrl,
    transport,
    getToken: () => token,
  });
  return api.POST('/auth/sign-out').then(
    () => true,
    (error: unknown) => error instanceof RefusalError && error.status === 401
  );
}

/** Revokes the token of a sign-out that the server has not confirmed. It never rejects. */
export async function sendPendingSignOut(services: Services): Promise<void> {
  const { keychain, crashReports } = services;
  try {
    const token = await keychain.getItem(KEYCHAIN_PENDING_SIGN_OUT_KEY);
    if (token && (await revokeToken(services, token))) {
      await keychain.removeItem(KEYCHAIN_PENDING_SIGN_OUT_KEY);
    }
  } catch (error) {
    crashReports.reportError(error);
  }
}

/** Keeps `token` in the keychain until the server has revoked it. It never rejects. */
export function queueSignOut(services: Services, token: string): Promise<void> {
  return services.keychain.setItem(KEYCHAIN_PENDING_SIGN_OUT_KEY, token).then(
    () => sendPendingSignOut(services),
    (error: unknown) => services.crashReports.reportError(error)
  );
}
