import { generateId } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { SECOND_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { getBillKey, parseSlipCode } from './elqr.js';
import {
  deleteSavedSlip,
  getSavedSlipId,
  listUnpaidSlips,
  upsertSavedSlip,
  type SavedSlip,
  type UnpaidSlip,
} from './savedSlipRepository.js';
import { readPrintedFields, resolveTaxSlip } from './service.js';

export const MAX_SAVED_SLIP_COUNT = 100;

/** The list is useful without the network's answer, so it does not wait for the gateway timeout. */
const LIST_INQUIRY_TIMEOUT_MS = 3 * SECOND_MS;

function serializeSlip({
  pendingPaymentCount,
  ...slip
}: UnpaidSlip): Schemas['SavedTaxSlip'] {
  return {
    ...slip,
    ...readPrintedFields(slip.qrPayload),
    isPaymentPending: pendingPaymentCount > 0,
  };
}

/** Refuses a slip that cannot be paid now, as `resolveTaxSlip` does. */
export async function saveSlip(
  dependencies: Dependencies,
  session: Session,
  scannedPayload: string
): Promise<Schemas['SavedTaxSlip']> {
  const qrPayload = scannedPayload.trim();
  const { taxType, includesCityPlanningTax, period, dueDate } =
    await resolveTaxSlip(dependencies, qrPayload);
  const slip = { qrPayload, taxType, includesCityPlanningTax };
  const { userId } = session;
  const key = { userId, billKey: getBillKey(parseSlipCode(qrPayload)), period };

  return runWithSessionUser(dependencies, session, async (connection) => {
    await upsertSavedSlip(connection, {
      ...slip,
      ...key,
      id: generateId(),
      dueDate,
      savedAt: dependencies.clock.now(),
    });
    const unpaidSlips = await listUnpaidSlips(connection, userId);
    if (unpaidSlips.length > MAX_SAVED_SLIP_COUNT) {
      throw new ApiError(
        'TAX_SLIP_LIMIT_REACHED',
        `User ${userId} has ${MAX_SAVED_SLIP_COUNT} unpaid saved slips`
      );
    }
    const id = await getSavedSlipId(connection, key);
    return serializeSlip({ ...slip, id, pendingPaymentCount: 0 });
  });
}

/** A slip counts as unpaid while the tax network does not answer. */
async function isPaidOnNetwork(
  { gateways, logger }: Dependencies,
  { id, qrPayload }: SavedSlip
): Promise<boolean> {
  try {
    const { status } = await gateways.tax.inquireSlip(
      { qrPayload },
      LIST_INQUIRY_TIMEOUT_MS
    );
    return status === 'paid';
  } catch (error) {
    logger.warn({ error, slipId: id }, 'Saved slip inquiry failed');
    return false;
  }
}

/** Deletes the slips that were paid outside Jikapay, and returns the others. */
async function removeSlipsPaidOnNetwork(
  dependencies: Dependencies,
  userId: string,
  slips: UnpaidSlip[]
): Promise<UnpaidSlip[]> {
  const { pool, rateLimiters } = dependencies;
  // One request makes an inquiry for each slip, so above the limit it makes none.
  if (
    slips.length === 0 ||
    (await rateLimiters.taxSlipRefreshesPerUser.recordUse(userId)).isExceeded
  ) {
    return slips;
  }
  const paidFlags = await Promise.all(
    slips.map((slip) => isPaidOnNetwork(dependencies, slip))
  );
  for (const { id } of slips.filter((_, index) => paidFlags[index])) {
    await deleteSavedSlip(pool, userId, id);
  }
  return slips.filter((_, index) => !paidFlags[index]);
}

export async function listSavedSlips(
  dependencies: Dependencies,
  userId: string
): Promise<Schemas['SavedTaxSlip'][]> {
  const slips = await removeSlipsPaidOnNetwork(
    dependencies,
    userId,
    await listUnpaidSlips(dependencies.pool, userId)
  );
  return slips.map(serializeSlip);
}
