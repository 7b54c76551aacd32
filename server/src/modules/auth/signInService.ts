import type { Connection } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, throwIfRefused } from '../../errors.js';
import { parsePhone } from '../../text/phone.js';
import type { RequestBody, Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { formatCodeMessage } from '../sms/texts.js';
import { lockUserBySignInPhone } from '../users/repository.js';
import { createUserRecord } from '../users/service.js';
import {
  consumeVerificationCode,
  sendVerificationCode,
} from '../verification/service.js';
import { createSession } from './sessionService.js';

export async function startSmsVerification(
  dependencies: Dependencies,
  { phone: typedPhone, language = 'ja' }: RequestBody<'startSmsVerification'>,
  clientNetwork: string
): Promise<Schemas['VerificationChallenge']> {
  const phone = parsePhone(typedPhone, 'phone');
  return sendVerificationCode(
    dependencies,
    {
      subject: phone,
      recipient: phone,
      senderLimiter: dependencies.rateLimiters.smsPerAddress,
      senderKey: clientNetwork,
    },
    (code) =>
      dependencies.gateways.sms.sendSms({
        recipient: phone,
        text: formatCodeMessage(code, language),
      })
  );
}

/** Starts a session for the owner of `phone`, who is created if there is none. */
async function startSignIn(
  connection: Connection,
  {
    phone,
    language,
    ...device
  }: Pick<User, 'phone' | 'language'> & {
    deviceId: string;
    deviceName?: string;
  },
  now: Date
): Promise<Schemas['SignInProgress']> {
  const user =
    (await lockUserBySignInPhone(connection, phone)) ??
    (await createUserRecord(connection, { phone, language }, now));
  if (user.status !== 'active') {
    throw new ApiError(
      'USER_SUSPENDED',
      `The user's status is "${user.status}"`
    );
  }
  return {
    token: await createSession(connection, { userId: user.id, ...device }, now),
    nextStep: user.pinHash ? 'verifyPin' : 'createPin',
    isFrozen: user.frozenAt ? true : undefined,
  };
}

export async function verifySmsCode(
  dependencies: Dependencies,
  {
    phone: typedPhone,
    code,
    deviceId,
    deviceName,
    language = 'ja',
  }: RequestBody<'verifySmsCode'>
): Promise<Schemas['SignInProgress']> {
  const { pool, clock } = dependencies;
  const phone = parsePhone(typedPhone, 'phone');
  const result = await runInTransaction(pool, async (connection) => {
    const refusal = await consumeVerificationCode(dependencies, connection, {
      subject: phone,
      code,
    });
    return (
      refusal ??
      startSignIn(
        connection,
        { phone, language, deviceId, deviceName },
        clock.now()
      )
    );
  });
  return throwIfRefused(result);
}
