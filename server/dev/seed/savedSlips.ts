import { authenticateSession } from '../../src/modules/auth/sessionService.js';
import { saveSlip } from '../../src/modules/tax/savedSlipService.js';
import type { Sandbox } from '../sandbox/context.js';
import { TAX_ITEM_NUMBERS } from '../sandbox/taxNetwork.js';
import { getDateAfter } from './sampleSlips.js';
import { createSlipPayload } from './taxSlips.js';

export async function seedSavedSlips(
  { dependencies }: Sandbox,
  token: string
): Promise<void> {
  const session = await authenticateSession(dependencies, token);
  const qrPayloads = [
    createSlipPayload({
      taxItemNumber: TAX_ITEM_NUMBERS.fixedProperty,
      period: '04',
      amountYen: 32_000,
      dueDate: getDateAfter(7),
    }),
    createSlipPayload({ dueDate: getDateAfter(45) }),
  ];
  for (const qrPayload of qrPayloads) {
    await saveSlip(dependencies, session, qrPayload);
  }
}
