import QRCode from 'qrcode';
import { UsageError } from './command.js';
import {
  formatTotpUri,
  generateCredentials,
} from './console/operators/credentials.js';
import { createOperator } from './console/operators/service.js';
import { runOperatorCommand } from './operatorCommand.js';

await runOperatorCommand(
  'create-operator',
  async (dependencies, username, role) => {
    const credentials = generateCredentials(username);
    if (!(await createOperator(dependencies, credentials, role))) {
      throw new UsageError(
        `Operator "${username}" exists. To replace the credentials, run disable-operator first.`
      );
    }
    const qrCode = await QRCode.toString(formatTotpUri(credentials), {
      type: 'terminal',
      small: true,
    });
    console.log(`Username     ${username}
Password     ${credentials.password}
TOTP secret  ${credentials.totpSecret}

${qrCode}
Scan the code with an authenticator app. These credentials are not shown again.`);
  }
);
