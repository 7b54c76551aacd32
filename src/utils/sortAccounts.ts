import type { LinkedAccount } from '../types/api';

/** Puts first the account that a money flow starts with: the default, unless only another is active. */
export function sortByPreference(accounts: LinkedAccount[]): LinkedAccount[] {
  return [...accounts].sort(
    (left, right) =>
      Number(right.status === 'active') - Number(left.status === 'active') ||
      Number(right.isDefault) - Number(left.isDefault)
  );
}
