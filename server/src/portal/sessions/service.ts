import { computeHash, generateSecret } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError, throwIfRefused } from '../../errors.js';
import { createSignInMail } from '../../modules/merchants/mails.js';
import { listMemberships } from '../../modules/merchants/memberRepository.js';
import {
  consumeVerificationCode,
  sendVerificationCode,
} from '../../modules/verification/service.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import {
  deletePortalSession,
  findPortalSession,
  insertPortalSession,
  type PortalSession,
} from './repository.js';

export const SESSION_LIFETIME_MS = 30 * DAY_MS;

function getCodeSubject(email: string): string {
  return `portalSignIn:${email}`;
}

/** Returns the new session's token. */
export async function createSession(
  database: Queryable,
  memberId: string,
  expiresAt: Date
): Promise<string> {
  const token = generateSecret();
  await insertPortalSession(database, {
    tokenHash: computeHash(token),
    memberId,
    expiresAt,
  });
  return token;
}

async function mailCodeToMember(
  { pool, gateways }: Dependencies,
  email: string,
  code: string
): Promise<void> {
  const memberships = await listMemberships(pool, email);
  if (memberships.length > 0) {
    await gateways.mail.sendMail(createSignInMail(email, code));
  }
}

/**
 * Stores a code for any address, and mails it only to a member. It does not await
 * the mail, whose duration or failure would show which addresses are members.
 */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  clientNetwork: string
): Promise<void> {
  const { rateLimiters, logger } = dependencies;
  await sendVerificationCode(
    dependencies,
    {
      subject: getCodeSubject(email),
      recipient: email,
      senderLimiter: rateLimiters.portalCodesPerAddress,
      senderKey: clientNetwork,
    },
    async (code) => {
      mailCodeToMember(dependencies, email, code).catch((error: unknown) =>
        logger.error({ error }, 'Portal sign-in code was not delivered')
      );
    }
  );
}

/** Returns the token of a session at the first merchant that `listMemberships` returns. */
export async function signInWithCode(
  dependencies: Dependencies,
  email: string,
  code: string
): Promise<string> {
  const { pool, clock } = dependencies;
  const subject = getCodeSubject(email);
  throwIfRefused(
    await runInTransaction(pool, (connection) =>
      consumeVerificationCode(dependencies, connection, { subject, code })
    )
  );
  const [member] = await listMemberships(pool, email);
  if (!member) {
    throw new ApiError('CODE_EXPIRED', 'email belongs to no member', {
      field: 'code',
    });
  }
  const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS);
  return createSession(pool, member.id, expiresAt);
}

export async function findActiveSession(
  { pool, clock }: Dependencies,
  token: string
): Promise<PortalSession | undefined> {
  const session = await findPortalSession(pool, computeHash(token));
  return session && session.expiresAt > clock.now() ? session : undefined;
}

/** Returns a new token, so that a form still open for the previous merchant fails its CSRF check. */
export function switchMerchant(
  { pool }: Dependencies,
  { tokenHash, email, expiresAt }: PortalSession,
  memberId: string
): Promise<string> {
  return runInTransaction(pool, async (connection) => {
    const memberships = await listMemberships(connection, email);
    if (!memberships.some(({ id }) => id === memberId)) {
      throw createNotFoundError('Membership', memberId);
    }
    await deletePortalSession(connection, tokenHash);
    return createSession(connection, memberId, expiresAt);
  });
}
