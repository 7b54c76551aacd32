import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies.js';
import type { Session } from '../../src/modules/auth/sessionRepository.js';
import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import { refundPayment } from '../../src/modules/payments/refundService.js';
import { submitPayment } from '../../src/modules/payments/service.js';
import { submitTaxPayment } from '../../src/modules/tax/service.js';
import type { UserCaller } from '../../src/modules/transactions/pipeline.js';
import type { DestinationInput } from '../../src/modules/transfers/destination.js';
import { resolveRecipient } from '../../src/modules/transfers/recipientService.js';
import { submitTransfer } from '../../src/modules/transfers/service.js';
import { toJapanTime } from '../../src/time.js';
import type { Sandbox } from '../sandbox/context.js';
import { backdateStatementEntries } from '../sandbox/statements.js';
import { TAX_ITEM_NUMBERS } from '../sandbox/taxNetwork.js';
import { SAMPLE_MERCHANTS } from './merchants.js';
import { createSlipPayload } from './taxSlips.js';

type HistoryEntry = { daysAgo: number; time: string; amountYen: number } & (
  | { merchant: { merchantCode: string }; refundYen?: number }
  | { destination: DestinationInput; message: string }
  | { taxPeriod: string }
);

const { cafe, grocery, bookstore, drugstore, restaurant } = SAMPLE_MERCHANTS;

const JAPAN_POST_DESTINATION: DestinationInput = {
  method: 'account',
  bankCode: '9900',
  branchCode: '238',
  accountType: 'ordinary',
  accountNumber: '1238821',
};

const WEEKLY_ENTRIES = Array.from(
  { length: 12 },
  (_, weekIndex): HistoryEntry[] => [
    {
      daysAgo: weekIndex * 7 + 1,
      time: '12:18',
      amountYen: 1200 - (weekIndex % 4) * 160,
      merchant: cafe,
    },
    {
      daysAgo: weekIndex * 7 + 4,
      time: '18:40',
      amountYen: 864 + weekIndex * 213,
      merchant: grocery,
    },
  ]
).flat();

const ENTRIES: HistoryEntry[] = [
  ...WEEKLY_ENTRIES,
  {
    daysAgo: 2,
    time: '20:05',
    amountYen: 5000,
    destination: { method: 'alias', aliasValue: 'hanako@example.com' },
    message: 'ランチ代',
  },
  { daysAgo: 3, time: '09:12', amountYen: 32_000, taxPeriod: '03' },
  {
    daysAgo: 5,
    time: '13:02',
    amountYen: 1980,
    merchant: bookstore,
    refundYen: 1980,
  },
  {
    daysAgo: 13,
    time: '10:31',
    amountYen: 4500,
    destination: JAPAN_POST_DESTINATION,
    message: '忘年会',
  },
  {
    daysAgo: 27,
    time: '21:47',
    amountYen: 3400,
    destination: { method: 'alias', aliasValue: '080-1111-0003' },
    message: '',
  },
  {
    daysAgo: 6,
    time: '17:45',
    amountYen: 2640,
    merchant: drugstore,
    refundYen: 660,
  },
  { daysAgo: 14, time: '21:14', amountYen: 15_502, merchant: restaurant },
  { daysAgo: 40, time: '16:24', amountYen: 3520, merchant: bookstore },
  { daysAgo: 80, time: '08:55', amountYen: 32_000, taxPeriod: '02' },
  { daysAgo: 105, time: '20:30', amountYen: 12_800, merchant: restaurant },
  { daysAgo: 130, time: '19:10', amountYen: 6240, merchant: grocery },
  { daysAgo: 152, time: '20:52', amountYen: 18_400, merchant: restaurant },
];

async function submitEntry(
  dependencies: Dependencies,
  caller: UserCaller,
  accountId: string,
  entry: HistoryEntry
): Promise<void> {
  const { amountYen } = entry;
  if ('taxPeriod' in entry) {
    const qrPayload = createSlipPayload({
      amountYen,
      taxItemNumber: TAX_ITEM_NUMBERS.fixedProperty,
      period: entry.taxPeriod,
    });
    await submitTaxPayment(dependencies, caller, { qrPayload, accountId });
  } else if ('destination' in entry) {
    const { recipientId } = await resolveRecipient(
      dependencies,
      caller.session.userId,
      entry.destination
    );
    await submitTransfer(dependencies, caller, {
      recipientId,
      accountId,
      amountYen,
      message: entry.message,
    });
  } else {
    const qrPayload = formatMerchantQrCode(entry.merchant);
    const { transaction } = await submitPayment(dependencies, caller, {
      qrPayload,
      accountId,
      amountYen,
    });
    if (entry.refundYen && transaction.details.type === 'payment') {
      const { merchantId } = transaction.details;
      await refundPayment(
        dependencies,
        { type: 'merchant', merchantId, idempotencyKey: randomUUID() },
        transaction.id,
        entry.refundYen
      );
    }
  }
}

/** Submits past transactions through the pipeline, so that the ledger agrees. The sample merchants must exist. */
export async function seedHistory(
  sandbox: Sandbox,
  {
    session,
    accountId,
    biometricSecret,
  }: { session: Session; accountId: string; biometricSecret: string }
): Promise<void> {
  const { dependencies, clock } = sandbox;
  for (const entry of ENTRIES.toSorted(
    (left, right) => right.daysAgo - left.daysAgo
  )) {
    const date = toJapanTime(clock.now())
      .subtract(entry.daysAgo, 'day')
      .format('YYYY-MM-DD');
    const pastClock = { now: () => new Date(`${date}T${entry.time}+09:00`) };
    const caller: UserCaller = {
      type: 'user',
      session,
      credential: { biometricSecret },
      idempotencyKey: randomUUID(),
    };
    await submitEntry(
      { ...dependencies, clock: pastClock },
      caller,
      accountId,
      entry
    );
  }
  await backdateStatementEntries(sandbox, session.userId);
}
