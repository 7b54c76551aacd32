import { parseAppLink } from './appLinks';

const REQUEST_TOKEN_PATTERN = /^[0-9a-f]{32}$/;

/** Returns the token of a receive code, or an empty string for any other payload. The host is never contacted. */
export function parseRequestToken(qrPayload: string): string {
  const link = parseAppLink(qrPayload);
  return link?.pattern === 'r/:id' && REQUEST_TOKEN_PATTERN.test(link.id)
    ? link.id
    : '';
}
