import { UsageError } from './command.js';
import { disableOperator } from './console/operators/service.js';
import { runOperatorCommand } from './operatorCommand.js';

await runOperatorCommand('disable-operator', async (dependencies, username) => {
  if (!(await disableOperator(dependencies, username))) {
    throw new UsageError(
      `Operator "${username}" does not exist or is already disabled.`
    );
  }
  console.log(`Disabled operator "${username}" and ended their sessions.`);
});
