import { computeHash, generateSecret } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import { updateUser } from '../users/repository.js';
import { hashUserPin, runWithCredential } from './credentialService.js';
import { insertFormerCredentials } from './formerCredentialRepository.js';
import type { Session } from './sessionRepository.js';
import { runWithSessionUser } from './sessionService.js';

export function changeLanguage(
  dependencies: Dependencies,
  session: Session,
  language: User['language']
): Promise<User> {
  return runWithSessionUser(dependencies, session, (connection, user) =>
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

/** Also revokes the biometric secret, which anyone who knew the old PIN could have enrolled. */
export async function changePin(
  dependencies: Dependencies,
  session: Session,
  { pin, newPin }: { pin: string; newPin: string }
): Promise<void> {
  if (newPin === pin) {
    throw new ApiError('PIN_UNCHANGED', 'newPin must differ from pin');
  }
  const pinHash = await hashUserPin(dependencies, session, newPin);
  await runWithCredential(
    dependencies,
    session,
    { pin },
    async (connection, user) => {
      const now = dependencies.clock.now();
      await insertFormerCredentials(connection, user, now);
      await recordActivity(connection, user.id, { type: 'pinChanged' }, now);
      await updateUser(connection, user, {
        pinHash,
        biometricSecretHash: null,
      });
    }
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
  await runWithSessionUser(dependencies, session, (connection, user) =>
    updateUser(connection, user, { biometricSecretHash: null })
  );
}
