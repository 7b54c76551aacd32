import { runCommand, UsageError } from './command.js';
import { parseConfig } from './config.js';
import type { Dependencies } from './dependencies.js';
import { closeDependencies, createDependencies } from './server.js';
import { systemClock } from './time.js';

const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._@-]{0,63}$/;

/** Runs the npm script `scriptName`, whose only argument is an operator's username. */
export function runOperatorCommand(
  scriptName: string,
  execute: (dependencies: Dependencies, username: string) => Promise<void>
): Promise<void> {
  return runCommand(async () => {
    const [username = '', ...otherArguments] = process.argv.slice(2);
    if (!USERNAME_PATTERN.test(username) || otherArguments.length > 0) {
      throw new UsageError(
        `Usage: npm run ${scriptName} -- <username>\nA username has up to 64 lower-case letters, digits and the signs . _ @ -`
      );
    }
    const dependencies = createDependencies(
      parseConfig(process.env),
      systemClock
    );
    await execute(dependencies, username);
    await closeDependencies(dependencies);
  });
}
