import { computeHash, generateSecret } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { runWithCredential } from '../auth/credentialService.js';
import { hashNewPin } from '../auth/pinHash.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithUserLock } from '../auth/sessionService.js';
import { updateUser, type User } from './repository.js';

export function changeLanguage(
  dependencies: Dependencies,
  session: Session,
  language: User['language']
): Promise<User> {
  return runWithUserLock(dependencies, session, (connection, user) =>
    updateUser(connection, user, { language })
  );
}

export function verifyPin(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<void> {
  return runWithCredential(dependencies, session, { pin }, () =>
    Promise.resolve()
  );
}

export async function changePin(
  dependencies: Dependencies,
  session: Session,
  { pin, newPin }: { pin: string; newPin: string }
): Promise<void> {
  const pinHash = await hashNewPin(dependencies.config, newPin);
  await runWithCredential(dependencies, session, { pin }, (connection, user) =>
    updateUser(connection, user, { pinHash })
  );
}

/** Returns the new biometric secret, which replaces any earlier one. */
export async function enrollBiometrics(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<string> {
  const biometricSecret = generateSecret();
  await runWithCredential(dependencies, session, { pin }, (connection, user) =>
    updateUser(connection, user, {
      biometricSecretHash: computeHash(biometricSecret),
    })
  );
  return biometricSecret;
}

export async function disableBiometrics(
  dependencies: Dependencies,
  session: Session
): Promise<void> {
  await runWithUserLock(dependencies, session, (connection, user) =>
    updateUser(connection, user, { biometricSecretHash: null })
  );
}
