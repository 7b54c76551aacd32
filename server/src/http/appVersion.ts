import type { RequestHandler } from 'express';
import type { Config } from '../config.js';
import { ApiError } from '../errors.js';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=jp.jikapay.app';

/** Compares dotted versions by number. A missing or unreadable part counts as 0. */
function isOlderVersion(version: string, minVersion: string): boolean {
  const parts = version.split('.');
  const differences = minVersion
    .split('.')
    .map(
      (minPart, index) =>
        (Number.parseInt(parts[index] ?? '') || 0) - Number(minPart)
    );
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

/** Refuses an app below `MIN_APP_VERSION`. A request without `App-Version`, such as a terminal's, passes. */
export function createVersionCheck({
  MIN_APP_VERSION,
  APP_STORE_URL,
}: Config): RequestHandler {
  return (request, _response, next) => {
    const version = request.get('App-Version');
    if (
      version &&
      MIN_APP_VERSION &&
      APP_STORE_URL &&
      isOlderVersion(version, MIN_APP_VERSION)
    ) {
      throw new ApiError(
        'APP_UPDATE_REQUIRED',
        `App-Version is below ${MIN_APP_VERSION}`,
        {
          updateUrls: { ios: APP_STORE_URL, android: PLAY_STORE_URL },
        }
      );
    }
    next();
  };
}
