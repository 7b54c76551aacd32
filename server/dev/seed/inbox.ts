import { generateId } from '../../src/crypto.js';
import { insertClaim } from '../../src/modules/disputes/claimRepository.js';
import { publishAnnouncement } from '../../src/modules/inbox/announcementService.js';
import { listTransactions } from '../../src/modules/transactions/repository.js';
import { runWithUserLock } from '../../src/modules/users/service.js';
import type { Sandbox } from '../sandbox/context.js';

/** Adds an announcement, and a claim about the latest payment for the console's operator to answer. */
export async function seedInbox({ dependencies }: Sandbox): Promise<void> {
  await publishAnnouncement(dependencies, {
    titleJa: '1日の利用上限を設定できます',
    bodyJa:
      'お店でのお支払いと送金に、1日の上限を設定できます。\n「設定」の「利用上限と緊急停止」からお試しください。',
    titleEn: 'You can now set daily limits',
    bodyEn:
      'Limit what you pay in stores and send each day.\nOpen "Limits and freeze" in Settings to try it.',
  });

  const payments = await listTransactions(
    dependencies.pool,
    [
      {
        sql: "type = 'payment' AND transactions.status = 'completed'",
        values: [],
      },
    ],
    { after: undefined, rowCount: 1 }
  );
  for (const { id: transactionId, userId } of payments) {
    await runWithUserLock(dependencies, userId, (connection) =>
      insertClaim(connection, {
        id: generateId(),
        userId,
        transactionId,
        reason: 'wrongAmount',
        comment: 'レシートの金額より100円多く引き落とされています。',
        createdAt: dependencies.clock.now(),
      })
    );
  }
}
