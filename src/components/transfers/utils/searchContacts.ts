import type { Contact } from '../../../services/ContactService';
import { toSearchKey } from '../../../utils/text';

interface ContactAddress {
  name: string;
  address: string;
}

/** Returns one item for each number or e-mail address that matches. */
export function searchContacts(
  contacts: Contact[],
  searchText: string
): ContactAddress[] {
  const searchKey = toSearchKey(searchText);
  return contacts.flatMap(({ name, phoneticName, addresses }) =>
    addresses
      .filter((address) =>
        [name, phoneticName, address].some((text) =>
          toSearchKey(text).includes(searchKey)
        )
      )
      .map((address) => ({ name, address }))
  );
}
