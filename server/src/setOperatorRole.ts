import { UsageError } from './command.js';
import { changeOperatorRole } from './console/operators/service.js';
import { runOperatorCommand } from './operatorCommand.js';
import { ROLES } from './types/role.js';

await runOperatorCommand(
  'set-operator-role',
  async (dependencies, username, role) => {
    if (!role) {
      throw new UsageError(`Add one of the roles ${ROLES.join(', ')}.`);
    }
    if (!(await changeOperatorRole(dependencies, username, role))) {
      throw new UsageError(
        `Operator "${username}" does not exist or is disabled.`
      );
    }
    console.log(`Operator "${username}" now has the role ${role}.`);
  }
);
