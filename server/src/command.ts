import { ConfigError } from './config.js';

/** A mistake in how a command was called. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
}

/** Returns undefined for a programming error, which needs its stack trace. */
function describeFailure(error: unknown): string | undefined {
  if (error instanceof ConfigError || error instanceof UsageError) {
    return error.message;
  }
  if (!(error instanceof Error)) {
    return undefined;
  }
  // mysql2 sets `fatal` on a connection error and `sqlState` on a server error.
  if ('fatal' in error || 'sqlState' in error) {
    const reason = error.message || ('code' in error && error.code);
    return `Cannot use the database that DATABASE_URL names: ${reason}`;
  }
  return 'syscall' in error ? error.message : undefined;
}

/** Runs an entry point. A failure that its caller can correct exits with a short message and status 1. */
export async function runCommand(execute: () => Promise<void>): Promise<void> {
  try {
    await execute();
  } catch (error) {
    const message = describeFailure(error);
    if (!message) {
      throw error;
    }
    console.error(message);
    process.exit(1);
  }
}
