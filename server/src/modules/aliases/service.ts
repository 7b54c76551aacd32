import { generateId } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError, throwIfRefused } from '../../errors.js';
import { parseEmail } from '../../text/email.js';
import type { RequestBody, Schemas } from '../../types/api.js';
import { assertAccountActive, getUserAccount } from '../accounts/access.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { insertOutboxTask } from '../outbox/repository.js';
import { CODE_MAIL_SUBJECTS, formatCodeMessage } from '../sms/texts.js';
import { getUser } from '../users/repository.js';
import {
  consumeVerificationCode,
  getUserCodeSubject,
  sendVerificationCode,
} from '../verification/service.js';
import {
  attemptDeregistrations,
  attemptRegistration,
  createConflictError,
  enqueueRegistration,
} from './registrationService.js';
import {
  findAlias,
  insertAlias,
  listAliases,
  markAliasRemoving,
  updateAliasAccount,
  type Alias,
  type NewAlias,
} from './repository.js';

async function getUserAlias(
  connection: Connection,
  userId: string,
  aliasId: string
): Promise<Alias> {
  const alias = await findAlias(connection, aliasId);
  if (alias?.userId !== userId) {
    throw createNotFoundError('Alias', aliasId);
  }
  return alias;
}

async function storeAlias(
  dependencies: Dependencies,
  connection: Connection,
  alias: NewAlias
): Promise<void> {
  assertAccountActive(
    await getUserAccount(connection, alias.userId, alias.accountId)
  );
  const ownAliases = await listAliases(connection, alias.userId);
  if (ownAliases.some(({ value }) => value === alias.value)) {
    throw new ApiError(
      'ALIAS_ALREADY_REGISTERED',
      'The user has already registered this alias'
    );
  }
  if (!(await insertAlias(connection, alias))) {
    throw createConflictError();
  }
  await enqueueRegistration(dependencies, connection, alias.id);
}

export async function startEmailVerification(
  dependencies: Dependencies,
  session: Session,
  typedEmail: string
): Promise<Schemas['VerificationChallenge']> {
  const email = parseEmail(typedEmail, 'email');
  const { language } = await getUser(dependencies.pool, session.userId);
  return sendVerificationCode(
    dependencies,
    {
      subject: getUserCodeSubject(session.userId, email),
      recipient: email,
      senderLimiter: dependencies.rateLimiters.mailPerUser,
      senderKey: session.userId,
    },
    (code) =>
      dependencies.gateways.mail.sendMail({
        to: email,
        subject: CODE_MAIL_SUBJECTS[language],
        text: formatCodeMessage(code, language),
      })
  );
}

export async function createAlias(
  dependencies: Dependencies,
  session: Session,
  { kind, accountId, email = '', code = '' }: RequestBody<'createAlias'>
): Promise<void> {
  const alias = { id: generateId(), userId: session.userId, kind, accountId };
  if (kind === 'phone') {
    await runWithSessionUser(
      dependencies,
      session,
      async (connection, user) => {
        if (!user.isPhoneVerified) {
          throw new ApiError(
            'INVALID_PHONE',
            'The number has been released from this user'
          );
        }
        await storeAlias(dependencies, connection, {
          ...alias,
          value: user.phone,
        });
      }
    );
  } else {
    const value = parseEmail(email, 'email');
    const typedCode = {
      subject: getUserCodeSubject(session.userId, value),
      code,
    };
    const result = await runWithSessionUser(
      dependencies,
      session,
      async (connection) =>
        (await consumeVerificationCode(dependencies, connection, typedCode)) ??
        storeAlias(dependencies, connection, { ...alias, value })
    );
    throwIfRefused(result);
  }
  await attemptRegistration(dependencies, alias.id);
}

export async function changeAliasAccount(
  dependencies: Dependencies,
  session: Session,
  aliasId: string,
  accountId: string
): Promise<void> {
  await runWithSessionUser(dependencies, session, async (connection, user) => {
    await getUserAlias(connection, user.id, aliasId);
    assertAccountActive(await getUserAccount(connection, user.id, accountId));
    await updateAliasAccount(connection, aliasId, accountId);
    await enqueueRegistration(dependencies, connection, aliasId);
  });
  await attemptRegistration(dependencies, aliasId);
}

/** Queues the aliases' removal from the transfer network, after which they are deleted. */
export async function deregisterAliases(
  connection: Connection,
  aliases: Alias[],
  now: Date
): Promise<void> {
  for (const alias of aliases) {
    await markAliasRemoving(connection, alias.id);
    await insertOutboxTask(
      connection,
      { type: 'deregisterAlias', aliasId: alias.id },
      now
    );
  }
}

export async function removeAlias(
  dependencies: Dependencies,
  session: Session,
  aliasId: string
): Promise<void> {
  await runWithSessionUser(dependencies, session, async (connection, user) => {
    const alias = await getUserAlias(connection, user.id, aliasId);
    await deregisterAliases(connection, [alias], dependencies.clock.now());
  });
  await attemptDeregistrations(dependencies, session.userId);
}
