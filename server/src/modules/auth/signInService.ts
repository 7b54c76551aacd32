import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { consumeRateLimit } from '../../rateLimits.js';
import { parsePhone } from '../../text/phone.js';
import type { RequestBody, Schemas } from '../../types/api.js';
import { cancelSessionPinResets } from '../kyc/repository.js';
import { enqueueNotice } from '../notices/service.js';
import { formatCodeMessage } from '../notices/texts.js';
import {
  lockUserBySignInPhone,
  updateUser,
  type User,
} from '../users/repository.js';
import {
  runWithVerificationCode,
  sendVerificationCode,
} from '../verification/service.js';
import { runWithCredential } from './credentialService.js';
import { hashNewPin } from './pinHash.js';
import { revokeSession, type Session } from './sessionRepository.js';
import {
  activateSession,
  createSession,
  deactivateDevice,
  runWithUserLock,
} from './sessionService.js';
import { createUserRecord } from './userRecordService.js';

export async function startSmsVerification(
  dependencies: Dependencies,
  { phone: typedPhone, language = 'ja' }: RequestBody<'startSmsVerification'>,
  clientNetwork: string
): Promise<Schemas['VerificationChallenge']> {
  const phone = parsePhone(typedPhone, 'phone');
  await consumeRateLimit(
    dependencies.rateLimiters.smsPerAddress,
    clientNetwork
  );
  return sendVerificationCode(
    dependencies,
    { subject: phone, recipient: phone },
    (code) =>
      dependencies.gateways.sms.sendSms({
        recipient: phone,
        text: formatCodeMessage(code, language),
      })
  );
}

export async function verifySmsCode(
  dependencies: Dependencies,
  {
    phone: typedPhone,
    code,
    deviceId,
    language = 'ja',
  }: RequestBody<'verifySmsCode'>
): Promise<Schemas['SignInProgress']> {
  const phone = parsePhone(typedPhone, 'phone');
  return runWithVerificationCode(
    dependencies,
    { subject: phone, code },
    async (connection) => {
      const now = dependencies.clock.now();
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
        token: await createSession(
          connection,
          { userId: user.id, deviceId },
          now
        ),
        nextStep: user.pinHash ? 'verifyPin' : 'createPin',
      };
    }
  );
}

export async function createPin(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<User> {
  const pinHash = await hashNewPin(dependencies.config, pin);
  return runWithUserLock(
    dependencies,
    session,
    async (connection, lockedUser) => {
      if (lockedUser.pinHash) {
        throw new ApiError('PIN_ALREADY_SET', 'The user already has a PIN');
      }
      const user = await updateUser(connection, lockedUser, { pinHash });
      return activateSession(connection, user, session, {
        isSignUp: true,
        now: dependencies.clock.now(),
      });
    }
  );
}

export function verifySignInPin(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<User> {
  return runWithCredential(
    dependencies,
    session,
    { pin },
    async (connection, user) => {
      // A repeat after a lost response.
      if (user.activeSessionId === session.id) {
        return user;
      }
      const now = dependencies.clock.now();
      await enqueueNotice(connection, user, 'newSignIn', now);
      return activateSession(connection, user, session, {
        isSignUp: false,
        now,
      });
    }
  );
}

/** A sign-in or PIN reset that another device has started stays open. */
export function signOut(
  dependencies: Dependencies,
  session: Session
): Promise<void> {
  return runWithUserLock(dependencies, session, async (connection, user) => {
    await revokeSession(connection, session.id);
    await cancelSessionPinResets(connection, session);
    if (user.activeSessionId === session.id) {
      await deactivateDevice(connection, user, dependencies.clock.now());
    }
  });
}
