import type { PermissionStatus } from './types';

export interface Contact {
  name: string;
  /** The kana reading, or an empty string. */
  phoneticName: string;
  /** Phone numbers and e-mail addresses, as they are stored. */
  addresses: string[];
}

export interface ContactService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listContacts(): Promise<Contact[]>;
}
