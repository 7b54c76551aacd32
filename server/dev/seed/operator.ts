import { TOTP } from 'otpauth';
import type { OperatorCredentials } from '../../src/console/operators/credentials.js';
import { createOperator } from '../../src/console/operators/service.js';
import type { Sandbox } from '../sandbox/context.js';

export const TEST_OPERATOR: OperatorCredentials = {
  username: 'operator',
  password: 'development-only',
  totpSecret: 'DEVELOPMENTONLYTOTPSECRET2345677',
};

/** Stands in for the operator's authenticator app. */
export function generateTotpCode(
  totpSecret: string,
  timestampMs = Date.now()
): string {
  return new TOTP({ secret: totpSecret }).generate({ timestamp: timestampMs });
}

/** Has no effect if the test operator exists. */
export async function seedOperator({ dependencies }: Sandbox): Promise<void> {
  await createOperator(dependencies, TEST_OPERATOR);
}
