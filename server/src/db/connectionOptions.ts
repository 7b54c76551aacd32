import { readFileSync } from 'node:fs';
import type { ConnectionOptions } from 'mysql2/promise';
import { isLoopbackUrl, type DatabaseSettings } from '../config.js';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Requires TLS, unless the host is a loopback address and no CA is configured. */
export function getConnectionOptions({
  DATABASE_URL,
  DATABASE_CA_FILE,
}: DatabaseSettings): ConnectionOptions {
  if (isLoopbackUrl(DATABASE_URL) && !DATABASE_CA_FILE) {
    return { uri: DATABASE_URL, allowPublicKeyRetrieval: true };
  }
  return {
    uri: DATABASE_URL,
    ssl: {
      ca: DATABASE_CA_FILE && readFileSync(DATABASE_CA_FILE),
      rejectUnauthorized: true,
      verifyIdentity: true,
    },
  };
}
