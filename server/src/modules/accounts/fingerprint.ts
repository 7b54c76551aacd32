import { computeHmac } from '../../crypto.js';
import { iterateKeys } from '../../db/keyIteration.js';
import type { Dependencies } from '../../dependencies.js';
import { decryptAccountNumber } from './access.js';
import { getAccount, updateFingerprint, type Account } from './repository.js';

/** Returns the text whose HMAC is the account's fingerprint. */
export function formatFingerprintText(
  {
    bankCode,
    branchCode,
    accountType,
  }: Pick<Account, 'bankCode' | 'branchCode' | 'accountType'>,
  accountNumber: string
): string {
  return [bankCode, branchCode, accountType, accountNumber].join();
}

/** Recomputes every fingerprint with the primary key, and returns how many changed. */
export async function recomputeFingerprints({
  pool,
  config,
}: Dependencies): Promise<number> {
  let changedCount = 0;
  for await (const accountId of iterateKeys(pool, 'linked_accounts', 'id')) {
    const account = await getAccount(pool, accountId);
    const accountNumber = decryptAccountNumber(config, account);
    const fingerprint = computeHmac(
      config.HMAC_KEY,
      formatFingerprintText(account, accountNumber)
    );
    if (fingerprint !== account.fingerprint) {
      await updateFingerprint(pool, accountId, fingerprint);
      changedCount++;
    }
  }
  return changedCount;
}
