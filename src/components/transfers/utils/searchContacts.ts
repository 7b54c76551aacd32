import type { Contact } from '../../../services/ContactService';

const KATAKANA_CODE_POINT_OFFSET = 0x60;

export interface ContactAddress {
  name: string;
  address: string;
}

/** Ignores width, case, spaces, dashes and the difference between hiragana and katakana. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s()\-−ー]/g, '')
    .replace(/[ぁ-ゖ]/g, (hiragana) =>
      String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_CODE_POINT_OFFSET)
    );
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
