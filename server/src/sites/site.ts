import { fileURLToPath } from 'node:url';
import type { Eta } from 'eta';
import type { Request } from 'express';

/** A server-rendered website. */
export interface Site {
  /** The directory of `server/` that holds the site's `views/` and `assets/`. */
  directoryName: string;
  /** The path that the site is mounted at. Empty for the root. */
  basePath: string;
  /** Browsers share a host's cookies between its ports, so each site has its own names. */
  cookiePrefix: string;
  /** Follows "Jikapay" in the page title and under the logo. */
  title: string;
  /** Values that every view of the site reads from `it`. */
  viewData: object;
}

interface RequestSite extends Site {
  eta: Eta;
}

declare module 'http' {
  interface IncomingMessage {
    site?: RequestSite;
  }
}

/** Returns the site whose router received the request. */
export function getSite(request: Request): RequestSite {
  if (!request.site) {
    throw new Error('request.site is not set on this route');
  }
  return request.site;
}

/** Returns the site's own directory, and then the one that all sites share. */
export function getSearchPath(
  { directoryName }: Site,
  subdirectoryName: 'views' | 'assets'
): string[] {
  return [directoryName, 'sites'].map((name) =>
    fileURLToPath(new URL(`../../${name}/${subdirectoryName}`, import.meta.url))
  );
}
