import { Router } from 'express';
import { z } from 'zod';
import { ApiError, createNotFoundError } from '../../src/errors.js';
import { toSinglePage } from '../../src/http/operation.js';
import { listPendingKycCases } from '../../src/modules/kyc/repository.js';
import { decideKycCase } from '../../src/modules/kyc/reviewService.js';
import {
  approveHold,
  failHold,
} from '../../src/modules/transactions/holdService.js';
import {
  createSampleCards,
  createTestCard,
  signatureRequestSchema,
  signDigestInfo,
  testCardSchema,
} from '../seed/identityCards.js';
import { createTestMerchant, testMerchantSchema } from '../seed/merchants.js';
import { listSampleCodes } from '../seed/sampleCodes.js';
import { testSlipSchema } from '../seed/taxSlips.js';
import { createTestUser, testUserSchema } from '../seed/users.js';
import { revokeConsents } from './bankNetwork.js';
import type { Sandbox } from './context.js';
import {
  createFriendRequests,
  listRequestCodes,
  payRequestAsFriend,
  requestPaymentSchema,
} from './friends.js';
import { listMessages } from './inbox.js';
import { getLinkedAccountKey } from './ledger.js';
import { maintenanceSchema, scheduleMaintenance } from './maintenance.js';
import { SAMPLE_REJECT_REASON } from './reviewer.js';
import { plantStatementError, statementErrorSchema } from './statements.js';
import { payAtCounter } from './taxNetwork.js';
import { issueSlip } from './taxSlipSearch.js';
import { callMerchantApi } from './terminal.js';
import { returnTransfer } from './transferNetwork.js';

const accountSchema = z.object({ accountId: z.string() });
const wholeNumber = z.coerce.number().int().nonnegative();

const faultSchema = accountSchema.extend({
  mode: z.enum(['delay', 'dropRequest', 'dropResponse', 'unavailable']),
  delayMs: wholeNumber.default(35_000),
});

const settingsSchema = z
  .object({
    isReviewerEnabled: z.boolean().or(z.stringbool()),
    unreachableNetworks: z.array(
      z.enum(['bank', 'transfer', 'tax', 'sms', 'card'])
    ),
    webhookCopyCount: z.int().positive(),
  })
  .partial();

const kycDecisionSchema = z.object({
  userId: z.string(),
  status: z.enum(['approved', 'rejected']),
  reason: z.string().default(SAMPLE_REJECT_REASON),
});

/** The calls that tests and the sandbox page use to play the world outside Jikapay. */
export function createControlRouter(sandbox: Sandbox): Router {
  const { state, dependencies } = sandbox;
  const router = Router();

  function addCall<Input>(
    method: 'get' | 'post',
    path: string,
    schema: z.ZodType<Input>,
    execute: (input: Input) => unknown
  ): void {
    router[method](path, async (request, response) => {
      const input = schema.safeParse(
        method === 'get' ? request.query : (request.body ?? {})
      );
      if (!input.success) {
        throw new ApiError('INVALID_REQUEST', z.prettifyError(input.error));
      }
      const result = await execute(input.data);
      await state.save();
      response.json(result ?? {});
    });
  }

  addCall('post', '/users', testUserSchema, (input) =>
    createTestUser(sandbox, input)
  );
  addCall('post', '/identity-cards', testCardSchema, (input) =>
    createTestCard(sandbox, input)
  );
  addCall('get', '/sample-cards', z.object({}), async () =>
    toSinglePage(await createSampleCards(sandbox))
  );
  addCall('post', '/card-signatures', signatureRequestSchema, signDigestInfo);
  addCall('post', '/merchants', testMerchantSchema, (input) =>
    createTestMerchant(sandbox, input)
  );
  addCall('post', '/tax-slips', testSlipSchema, (input) =>
    issueSlip(sandbox, input)
  );
  addCall('get', '/sample-codes', z.object({}), async () =>
    toSinglePage([...listSampleCodes(), ...(await listRequestCodes(sandbox))])
  );
  addCall('post', '/friend-requests', z.object({}), () =>
    createFriendRequests(sandbox)
  );
  addCall('post', '/request-payments', requestPaymentSchema, (input) =>
    payRequestAsFriend(sandbox, input)
  );
  addCall('post', '/statement-errors', statementErrorSchema, (input) =>
    plantStatementError(sandbox, input)
  );
  addCall('post', '/settings', settingsSchema, state.updateSettings);

  addCall(
    'post',
    '/clock',
    z.object({ advanceMs: wholeNumber }),
    ({ advanceMs }) => {
      sandbox.clock.advance(advanceMs);
      return { now: sandbox.clock.now() };
    }
  );

  addCall(
    'get',
    '/messages',
    z.object({ recipient: z.string().optional() }),
    ({ recipient }) => toSinglePage(listMessages(state, recipient))
  );

  addCall('get', '/ledger', accountSchema, async ({ accountId }) => {
    const linkedAccountKey = await getLinkedAccountKey(sandbox, accountId);
    return toSinglePage(
      state.ledger
        .list()
        .flatMap(({ accountKey, ...entry }) =>
          accountKey === linkedAccountKey ? entry : []
        )
    );
  });

  addCall('post', '/faults', faultSchema, async ({ accountId, ...fault }) =>
    state.faults.set(await getLinkedAccountKey(sandbox, accountId), fault)
  );

  addCall('post', '/maintenance-windows', maintenanceSchema, (input) =>
    scheduleMaintenance(sandbox, input)
  );

  addCall(
    'post',
    '/balances',
    accountSchema.extend({ balanceYen: wholeNumber }),
    async ({ accountId, balanceYen }) =>
      state.balancesYen.set(
        await getLinkedAccountKey(sandbox, accountId),
        balanceYen
      )
  );

  addCall(
    'post',
    '/consent-revocations',
    accountSchema,
    async ({ accountId }) =>
      revokeConsents(sandbox, await getLinkedAccountKey(sandbox, accountId))
  );

  addCall('post', '/account-closures', accountSchema, async ({ accountId }) =>
    state.closedAccounts.set(
      await getLinkedAccountKey(sandbox, accountId),
      true
    )
  );

  addCall(
    'post',
    '/returns',
    z.object({ reference: z.string() }),
    ({ reference }) => returnTransfer(sandbox, reference)
  );

  addCall(
    'post',
    '/external-aliases',
    z.object({ aliasValue: z.string(), name: z.string() }),
    ({ aliasValue, name }) => state.externalAliasNames.set(aliasValue, name)
  );

  addCall(
    'post',
    '/counter-payments',
    z.object({ qrPayload: z.string() }),
    ({ qrPayload }) => payAtCounter(sandbox, qrPayload)
  );

  addCall(
    'post',
    '/kyc-decisions',
    kycDecisionSchema,
    async ({ userId, ...decision }) => {
      const pendingCases = await listPendingKycCases(dependencies.pool);
      const kycCase = pendingCases.find(
        (pendingCase) => pendingCase.userId === userId
      );
      if (!kycCase) {
        throw createNotFoundError('A pending identity case of user', userId);
      }
      await decideKycCase(dependencies, kycCase.id, decision);
    }
  );

  addCall(
    'post',
    '/hold-decisions',
    z.object({
      transactionId: z.string(),
      decision: z.enum(['approve', 'decline']),
    }),
    async ({ transactionId, decision }) => {
      const transaction =
        decision === 'approve'
          ? await approveHold(dependencies, transactionId)
          : await failHold(dependencies, transactionId, 'REVIEW_DECLINED');
      return { isDecided: transaction !== undefined };
    }
  );

  addCall(
    'post',
    '/terminal/charges',
    z.object({
      merchantId: z.string(),
      token: z.string(),
      amountYen: wholeNumber,
    }),
    ({ merchantId, ...body }) =>
      callMerchantApi(sandbox, merchantId, {
        method: 'POST',
        path: '/charges',
        body,
      })
  );

  addCall(
    'post',
    '/terminal/refunds',
    z.object({
      merchantId: z.string(),
      paymentId: z.uuid(),
      amountYen: wholeNumber.optional(),
    }),
    ({ merchantId, paymentId, ...body }) =>
      callMerchantApi(sandbox, merchantId, {
        method: 'POST',
        path: `/payments/${paymentId}/refund`,
        body,
      })
  );

  return router;
}
