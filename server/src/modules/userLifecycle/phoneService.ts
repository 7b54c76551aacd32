import { generateId } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { parsePhone } from '../../text/phone.js';
import type { RequestBody, Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import { insertAlias, listAliases, type Alias } from '../aliases/repository.js';
import { deregisterAliases } from '../aliases/service.js';
import { runWithCredential } from '../auth/credentialService.js';
import { insertFormerCredentials } from '../auth/formerCredentialRepository.js';
import { revokeSessions, type Session } from '../auth/sessionRepository.js';
import { cancelPendingCases } from '../kyc/repository.js';
import { insertOutboxTask } from '../outbox/repository.js';
import { enqueueSms } from '../sms/service.js';
import { formatCodeMessage } from '../sms/texts.js';
import { isOnNewDevice } from '../users/newDevice.js';
import {
  getUser,
  lockUserBySignInPhone,
  updateUser,
} from '../users/repository.js';
import {
  consumeVerificationCode,
  getUserCodeSubject,
  sendVerificationCode,
} from '../verification/service.js';
import { closeUserRecord } from './deletionService.js';

function assertChangeAllowed(user: User, phone: string, now: Date): void {
  if (isOnNewDevice(user, now)) {
    throw new ApiError(
      'NEW_DEVICE_RESTRICTED',
      'A new device cannot change the number'
    );
  }
  if (user.isPhoneVerified && user.phone === phone) {
    throw new ApiError('PHONE_UNCHANGED', 'phone is the current number', {
      field: 'phone',
    });
  }
}

/** Ends the sign-ins, resets and alias that rest on the user's number. Returns the removed aliases. */
export async function detachPhone(
  connection: Connection,
  { id: userId, activeSessionId }: User,
  now: Date
): Promise<Alias[]> {
  await revokeSessions(connection, userId, 'signedOut', activeSessionId);
  await cancelPendingCases(connection, userId, 'pinReset');
  const aliases = await listAliases(connection, userId);
  const phoneAliases = aliases.filter(({ kind }) => kind === 'phone');
  await deregisterAliases(connection, phoneAliases, now);
  return phoneAliases;
}

/**
 * People try to sign in with a new number first, which leaves a record without accounts or
 * transactions. Closes such a record, and throws if any other user has `phone`.
 */
async function freePhone(
  dependencies: Dependencies,
  connection: Connection,
  phone: string
): Promise<void> {
  const holder = await lockUserBySignInPhone(connection, phone);
  if (!holder) {
    return;
  }
  if (holder.status !== 'active' || holder.kycStatus === 'approved') {
    throw new ApiError('PHONE_IN_USE', 'phone belongs to another user', {
      field: 'phone',
    });
  }
  await closeUserRecord(dependencies, connection, holder, 'replaced');
}

/** Moves the user, and their phone alias, to `phone`. */
export async function assignPhone(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  phone: string
): Promise<User> {
  await freePhone(dependencies, connection, phone);
  const now = dependencies.clock.now();
  await enqueueSms(connection, lockedUser, 'phoneChanged', now);
  await recordActivity(
    connection,
    lockedUser.id,
    { type: 'phoneChanged' },
    now
  );
  for (const formerAlias of await detachPhone(connection, lockedUser, now)) {
    const alias = { ...formerAlias, id: generateId(), value: phone };
    if (await insertAlias(connection, alias)) {
      await insertOutboxTask(
        connection,
        { type: 'registerAlias', aliasId: alias.id },
        now
      );
    }
  }
  return updateUser(connection, lockedUser, { phone, isPhoneVerified: true });
}

/** The response is the same whether or not another user has the number. */
export async function startPhoneVerification(
  dependencies: Dependencies,
  session: Session,
  typedPhone: string
): Promise<Schemas['VerificationChallenge']> {
  const { pool, clock, gateways, rateLimiters } = dependencies;
  const phone = parsePhone(typedPhone, 'phone');
  const user = await getUser(pool, session.userId);
  assertChangeAllowed(user, phone, clock.now());
  return sendVerificationCode(
    dependencies,
    {
      subject: getUserCodeSubject(session.userId, phone),
      recipient: phone,
      senderLimiter: rateLimiters.smsPerUser,
      senderKey: user.id,
    },
    (code) =>
      gateways.sms.sendSms({
        recipient: phone,
        text: formatCodeMessage(code, user.language),
      })
  );
}

export async function changePhone(
  dependencies: Dependencies,
  session: Session,
  { phone: typedPhone, code, pin }: RequestBody<'changePhone'>
): Promise<User> {
  const phone = parsePhone(typedPhone, 'phone');
  const subject = getUserCodeSubject(session.userId, phone);
  return runWithCredential(
    dependencies,
    session,
    { pin },
    async (connection, user) => {
      const now = dependencies.clock.now();
      assertChangeAllowed(user, phone, now);
      const refusal = await consumeVerificationCode(dependencies, connection, {
        subject,
        code,
      });
      if (refusal) {
        return refusal;
      }
      await insertFormerCredentials(connection, user, now);
      return assignPhone(dependencies, connection, user, phone);
    }
  );
}
