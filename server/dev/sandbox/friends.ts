import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { selectRows } from '../../src/db/queries.js';
import { authenticateSignIn } from '../../src/modules/auth/sessionService.js';
import type { PaymentRequest } from '../../src/modules/paymentRequests/repository.js';
import { formatRequestUrl } from '../../src/modules/paymentRequests/serializer.js';
import { createPaymentRequest } from '../../src/modules/paymentRequests/service.js';
import { resolveRecipient } from '../../src/modules/transfers/recipientService.js';
import { submitTransfer } from '../../src/modules/transfers/service.js';
import type { Transaction } from '../../src/types/transaction.js';
import { createTestUser } from '../seed/users.js';
import type { Sandbox } from './context.js';

/** What a friend pays to a request without an amount. */
const DEFAULT_AMOUNT_YEN = 1500;

export const requestPaymentSchema = z.object({
  requestToken: z.string(),
  fullNameKana: z.string().default('スズキ イチロウ'),
});

/** Creates a friend with a receive code and a split. */
export async function createFriendRequests(sandbox: Sandbox): Promise<void> {
  const { dependencies } = sandbox;
  const friend = await createTestUser(sandbox, {
    fullName: '森 さくら',
    fullNameKana: 'モリ サクラ',
  });
  const session = await authenticateSignIn(dependencies, friend.token);
  const [accountId = ''] = friend.accountIds;
  await createPaymentRequest(dependencies, session, { accountId });
  await createPaymentRequest(dependencies, session, {
    accountId,
    message: '忘年会',
    split: { totalYen: 15_502, participantCount: 5 },
  });
}

/** Pays a request as a new user. */
export async function payRequestAsFriend(
  sandbox: Sandbox,
  { requestToken, fullNameKana }: z.infer<typeof requestPaymentSchema>
): Promise<Pick<Transaction, 'id' | 'status'>> {
  const { dependencies } = sandbox;
  const friend = await createTestUser(sandbox, { fullNameKana });
  const [accountId = ''] = friend.accountIds;
  const { recipientId, amountYen, message } = await resolveRecipient(
    dependencies,
    friend.userId,
    { method: 'request', requestToken }
  );
  const { transaction } = await submitTransfer(
    dependencies,
    {
      type: 'user',
      session: await authenticateSignIn(dependencies, friend.token),
      credential: { biometricSecret: friend.biometricSecret },
      idempotencyKey: randomUUID(),
    },
    {
      recipientId,
      accountId,
      amountYen: amountYen ?? DEFAULT_AMOUNT_YEN,
      message,
    }
  );
  return { id: transaction.id, status: transaction.status };
}

/** Lists the codes of every user's latest requests. */
export async function listRequestCodes({
  dependencies: { pool, config },
}: Sandbox): Promise<{ title: string; token: string; qrPayload: string }[]> {
  const requests = await selectRows<PaymentRequest>(
    pool,
    `SELECT token, requester_name AS requesterName, amount_yen AS amountYen
     FROM payment_requests ORDER BY id DESC LIMIT 5`
  );
  return requests.map(({ token, requesterName, amountYen }) => ({
    title: `Request: ${requesterName}, ${amountYen ? `¥${amountYen}` : 'any amount'}`,
    token,
    qrPayload: formatRequestUrl(config, token),
  }));
}
