import { runCommand, UsageError } from './command.js';
import { parseConfig } from './config.js';
import type { Dependencies } from './dependencies.js';
import { closeDependencies, createDependencies } from './server.js';
import { systemClock } from './time.js';
import { ROLES, type Role } from './types/role.js';

const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._@-]{0,63}$/;

/** Runs the npm script `scriptName`, whose arguments are an operator's username and, optionally, a role. */
export function runOperatorCommand(
  scriptName: string,
  execute: (
    dependencies: Dependencies,
    username: string,
    role: Role | undefined
  ) => Promise<void>
): Promise<void> {
  return runCommand(async () => {
    const [username = '', roleName, ...otherArguments] = process.argv.slice(2);
    const role = ROLES.find((name) => name === roleName);
    if (
      !USERNAME_PATTERN.test(username) ||
      role !== roleName ||
      otherArguments.length > 0
    ) {
      throw new UsageError(
        `Usage: npm run ${scriptName} -- <username> [${ROLES.join('|')}]\nA username has up to 64 lower-case letters, digits and the signs . _ @ -`
      );
    }
    const dependencies = createDependencies(
      parseConfig(process.env),
      systemClock
    );
    await execute(dependencies, username, role);
    await closeDependencies(dependencies);
  });
}
