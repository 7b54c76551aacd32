import { runCommand } from './command.js';
import { parseConfig } from './config.js';
import { applyPrimarySecrets } from './secretRotation.js';
import { closeDependencies, createDependencies } from './server.js';
import { MINUTE_MS, systemClock } from './time.js';

await runCommand(async () => {
  // Counting the PINs reads every user.
  const config = {
    ...parseConfig(process.env),
    DATABASE_TIMEOUT_MS: 10 * MINUTE_MS,
  };
  const dependencies = createDependencies(config, systemClock);
  const result = await applyPrimarySecrets(dependencies);
  await closeDependencies(dependencies);
  console.log(`Re-encrypted values      ${result.reencryptedCount}
Recomputed fingerprints  ${result.fingerprintCount}
PINs not yet rehashed    ${result.outdatedPinCount}`);
});
