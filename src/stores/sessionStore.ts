import { boolean, object, string, type ObjectSchema } from 'yup';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services';
import type { ErrorCode, Schemas } from '../types/api';
import { readJson, writeJson } from './jsonStorage';
import { KEYCHAIN_SESSION_KEY, STORAGE_KEYS } from './storageKeys';

export interface Session {
  token: string;
  step: Schemas['SignInProgress']['nextStep'] | 'resetPin' | 'signedIn';
  hasBiometrics: boolean;
  /** A write whose response has not arrived, and which explains a later refusal. */
  unconfirmedWrite?: 'newPin' | 'deletion';
}

const sessionSchema: ObjectSchema<Session> = object({
  token: string().required(),
  step: string()
    .oneOf(['createPin', 'verifyPin', 'resetPin', 'signedIn'] as const)
    .required(),
  hasBiometrics: boolean().required(),
  unconfirmedWrite: string().oneOf(['newPin', 'deletion'] as const),
});

/** What Welcome explains after a session has ended. */
export type SignOutReason =
  | { type: 'revoked'; code: ErrorCode }
  | { type: 'deleted' }
  | { type: 'forgottenPin' };

export interface SessionState {
  session: Session | null;
  isLocked: boolean;
  signOutReason: SignOutReason | undefined;
  /** The number of the user whom `signOutReason` concerns, if it is known. */
  signedOutPhone: string | undefined;
  /** The PIN that completed the sign-in. It is held in memory while biometrics are offered. */
  enrollmentPin: string | undefined;
  /** True from a sign-in without an identity case until Identity Verification has opened. */
  shouldOpenKyc: boolean;
  startSession(token: string, step: Session['step']): Promise<void>;
  updateSession(changes: Partial<Session>): Promise<void>;
  clearSession(reason?: SignOutReason, phone?: string): Promise<void>;
}

const TRANSIENT_STATE = {
  isLocked: false,
  signOutReason: undefined,
  signedOutPhone: undefined,
  enrollmentPin: undefined,
  shouldOpenKyc: false,
};

async function deleteSecrets({
  keychain,
  biometrics,
}: Services): Promise<void> {
  await Promise.all([
    keychain.removeItem(KEYCHAIN_SESSION_KEY),
    biometrics.deleteSecret(),
  ]);
}

/** Secrets without the marker are left from an earlier install or an interrupted sign-out. */
async function readSession(services: Services): Promise<Session | null> {
  const { storage, keychain } = services;
  const session =
    (await readJson(storage, STORAGE_KEYS.sessionMarker, boolean())) &&
    (await readJson(keychain, KEYCHAIN_SESSION_KEY, sessionSchema));
  if (session) {
    return session;
  }
  await deleteSecrets(services);
  return null;
}

export async function loadSessionStore(
  services: Services
): Promise<StoreApi<SessionState>> {
  const { keychain, storage } = services;
  const storedSession = await readSession(services);

  return createStore<SessionState>((set, get) => ({
    ...TRANSIENT_STATE,
    session: storedSession,
    isLocked: storedSession?.hasBiometrics ?? false,

    async startSession(token, step) {
      const session = { token, step, hasBiometrics: false };
      await writeJson(keychain, KEYCHAIN_SESSION_KEY, session);
      await writeJson(storage, STORAGE_KEYS.sessionMarker, true);
      set({ ...TRANSIENT_STATE, session });
    },

    async updateSession(changes) {
      const currentSession = get().session;
      if (currentSession) {
        const session = { ...currentSession, ...changes };
        set({ session });
        await writeJson(keychain, KEYCHAIN_SESSION_KEY, session);
      }
    },

    async clearSession(signOutReason, signedOutPhone) {
      set({ ...TRANSIENT_STATE, session: null, signOutReason, signedOutPhone });
      // Either removal alone signs the next launch out, so neither waits for the other.
      await Promise.all([
        storage.removeItem(STORAGE_KEYS.sessionMarker),
        deleteSecrets(services),
      ]);
    },
  }));
}
