import type { Schemas } from './api.js';

/** What an operator can edit. */
export interface MerchantProfile {
  name: string;
  storeName: string;
  category: Schemas['MerchantCategory'];
  /** Both are null for a merchant whose address has never been entered. */
  postalCode: string | null;
  address: string | null;
}

export interface Merchant extends MerchantProfile {
  id: string;
  merchantCode: string;
  status: 'active' | 'closed';
  apiKeyHash: string | null;
  apiKeyVersion: number;
  chargesBlockedUntil: Date | null;
  createdAt: Date;
}

/** A person who can sign in to one merchant's portal. */
export interface Member {
  id: string;
  merchantId: string;
  email: string;
  role: 'owner' | 'staff';
  createdAt: Date;
}

/** One word of a search for merchants. */
export interface MerchantSearchTerm {
  /** From `toSearchText`. */
  text: string;
  /** The word without separators, if it is a number such as a postal code or a merchant code. */
  digits: string | null;
}
