export const APP_LINK_PREFIX = 'jikapay://';

// The system passes on only the web links of the app's associated host.
const APP_LINK_PATTERN =
  /^(?:jikapay:\/\/|https?:\/\/[^/?#]+\/)([a-z-]+)(?:\/([\w-]+))?/;

export interface AppLink {
  /** The path with `:id` for its second segment, such as `transactions/:id`. */
  pattern: string;
  /** Empty if the path has one segment. */
  id: string;
}

export function createAppLink(path: string): string {
  return APP_LINK_PREFIX + path;
}

/** Parses a `jikapay://` link or a web link, without its query. */
export function parseAppLink(url: string): AppLink | undefined {
  const [, resource, id = ''] = APP_LINK_PATTERN.exec(url) ?? [];
  return resource
    ? { pattern: id ? `${resource}/:id` : resource, id }
    : undefined;
}
