import { ENCRYPTED_COLUMNS, reencryptColumn } from './db/encryptedColumns.js';
import type { Dependencies } from './dependencies.js';
import { recomputeFingerprints } from './modules/accounts/fingerprint.js';
import { getSecretSuffix } from './modules/auth/pinHash.js';
import { countPinsWithoutSuffix } from './modules/users/repository.js';

interface RotationResult {
  reencryptedCount: number;
  fingerprintCount: number;
  /** PINs that have not been entered since `PIN_HASH_SECRET` got its value. */
  outdatedPinCount: number;
}

/** Moves stored data to the primary secrets. It is safe to repeat, and to run beside the server. */
export async function applyPrimarySecrets(
  dependencies: Dependencies
): Promise<RotationResult> {
  const { pool, config } = dependencies;
  let reencryptedCount = 0;
  for (const column of ENCRYPTED_COLUMNS) {
    reencryptedCount += await reencryptColumn(pool, config, column);
  }
  return {
    reencryptedCount,
    fingerprintCount: await recomputeFingerprints(dependencies),
    outdatedPinCount: await countPinsWithoutSuffix(
      pool,
      getSecretSuffix(config.PIN_HASH_SECRET)
    ),
  };
}
