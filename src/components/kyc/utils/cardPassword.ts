import { removeInvisibleMarks } from '../../../utils/text';

/** Returns the password as the card holds it, or undefined if no card can have it. */
export function parseCardPassword(typedPassword: string): string | undefined {
  const password = removeInvisibleMarks(typedPassword).normalize('NFKC').trim();
  return /^[A-Z\d]{6,16}$/i.test(password) ? password.toUpperCase() : undefined;
}
