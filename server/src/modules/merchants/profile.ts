import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parsePostalCode } from '../../text/postalCode.js';
import { toSearchText } from '../../text/search.js';
import type { MerchantProfile } from '../../types/merchant.js';
import type { SearchableProfile } from './repository.js';

const CATEGORIES: MerchantProfile['category'][] = [
  'restaurant',
  'cafe',
  'grocery',
  'convenience',
  'drugstore',
  'books',
  'fashion',
  'beauty',
  'transport',
  'leisure',
  'other',
];

/** A profile as an operator typed it. */
export type MerchantProfileInput = Record<keyof MerchantProfile, string>;

function parseCategory(typedCategory: string): MerchantProfile['category'] {
  const category = CATEGORIES.find((name) => name === typedCategory);
  if (!category) {
    throw new ApiError(
      'INVALID_REQUEST',
      `category must be one of ${CATEGORIES.join(', ')}`,
      { field: 'category' }
    );
  }
  return category;
}

export function parseMerchantProfile(
  input: MerchantProfileInput
): MerchantProfile {
  const { maxNameLength, maxAddressLength } = LIMITS;
  return {
    name: parseRequiredText(input.name, 'name', maxNameLength),
    storeName: parseRequiredText(input.storeName, 'storeName', maxNameLength),
    category: parseCategory(input.category),
    postalCode: parsePostalCode(input.postalCode),
    address: parseRequiredText(input.address, 'address', maxAddressLength),
  };
}

export function addSearchTexts<Profile extends MerchantProfile>(
  profile: Profile
): Profile & SearchableProfile {
  return {
    ...profile,
    searchName: toSearchText(profile.name),
    searchStoreName: toSearchText(profile.storeName),
    searchAddress: toSearchText(profile.address ?? ''),
  };
}
