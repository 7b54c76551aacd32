import QRCode from 'qrcode';
import { selectRows } from '../../src/db/queries.js';
import { listPendingKycCases } from '../../src/modules/kyc/repository.js';
import { listTransactions } from '../../src/modules/transactions/repository.js';
import { toJapanTime } from '../../src/time.js';
import { TEST_CARD_PASSWORD } from '../seed/identityCards.js';
import { SEEDED_OWNER_EMAIL } from '../seed/merchants.js';
import { listSampleCodes } from '../seed/sampleCodes.js';
import { MAINTENANCE_ACCOUNT_NUMBER } from './bankNetwork.js';
import type { Sandbox } from './context.js';
import { listRequestCodes } from './friends.js';
import { listMessages } from './inbox.js';
import {
  EXTERNAL_ALIAS_NAMES,
  PROVIDER_USER_NAMES,
  UNKNOWN_ACCOUNT_NUMBER,
} from './transferNetwork.js';

const MESSAGE_COUNT = 5;
const TRANSACTION_COUNT = 12;

/** The data of `views/sandbox.eta`. */
export async function loadPageData({
  state,
  dependencies,
  apiUrls,
}: Sandbox): Promise<object> {
  return {
    merchants: state.merchants.list(),
    portalUrl: `${apiUrls[0]}/portal`,
    ownerEmail: SEEDED_OWNER_EMAIL,
    accounts: await selectRows(
      dependencies.pool,
      `SELECT linked_accounts.id, phone, bank_name AS bankName, account_number_last4 AS accountNumberLast4
       FROM linked_accounts JOIN users ON users.id = user_id
       WHERE linked_accounts.status = 'active' ORDER BY linked_accounts.id LIMIT 200`
    ),
    sampleCodes: await Promise.all(
      listSampleCodes().map(async (sample) => ({
        ...sample,
        imageUrl: await QRCode.toDataURL(sample.qrPayload),
      }))
    ),
    cardPassword: TEST_CARD_PASSWORD,
    aliasValues: [...EXTERNAL_ALIAS_NAMES.keys()],
    providerUserIds: [...PROVIDER_USER_NAMES.keys()],
    unknownAccountNumber: UNKNOWN_ACCOUNT_NUMBER,
    maintenanceAccountNumber: MAINTENANCE_ACCOUNT_NUMBER,
  };
}

/** The data of `views/live.eta`, which the page reloads every second. */
export async function loadLiveData(sandbox: Sandbox): Promise<object> {
  const { state, clock } = sandbox;
  const { pool } = sandbox.dependencies;
  return {
    japanTime: toJapanTime(clock.now()).format('YYYY-MM-DD HH:mm'),
    isReviewerEnabled: state.getSettings().isReviewerEnabled,
    messages: listMessages(state).slice(0, MESSAGE_COUNT),
    kycCases: await listPendingKycCases(pool),
    requestCodes: await listRequestCodes(sandbox),
    transactions: await listTransactions(pool, [], {
      after: undefined,
      rowCount: TRANSACTION_COUNT,
    }),
  };
}
