import { getSlipKey, parseSlipCode } from '../../src/modules/tax/elqr.js';
import { toJapanTime } from '../../src/time.js';
import type { Schemas } from '../../src/types/api.js';
import type { GatewaySchemas, Outcome } from '../../src/types/gateway.js';
import { debitAccount } from './bankNetwork.js';
import type { Sandbox } from './context.js';
import { createRefusal } from './ledger.js';

/** Only 127 comes from a public sample slip. The others are invented. */
export const TAX_ITEM_NUMBERS = {
  automobile: '127',
  fixedProperty: '901',
  cityPlanning: '902',
  lightVehicle: '903',
  fixedPropertyWithCityPlanning: '904',
  unsupported: '999',
};

const TAX_TYPES: Record<string, Schemas['TaxType']> = {
  [TAX_ITEM_NUMBERS.automobile]: 'automobile',
  [TAX_ITEM_NUMBERS.fixedProperty]: 'fixedProperty',
  [TAX_ITEM_NUMBERS.cityPlanning]: 'cityPlanning',
  [TAX_ITEM_NUMBERS.lightVehicle]: 'lightVehicle',
  [TAX_ITEM_NUMBERS.fixedPropertyWithCityPlanning]: 'fixedProperty',
};

export const EXPIRED_SLIP_MESSAGE =
  'この納付書は取扱期限を過ぎています。発行元の自治体にお問い合わせください。';

export function inquireSlip(
  { state, clock }: Sandbox,
  qrPayload: string
): GatewaySchemas['SlipInquiry'] {
  const slip = parseSlipCode(qrPayload);
  const taxType = TAX_TYPES[slip.taxItemNumber];
  if (!taxType) {
    return { status: 'unsupported' };
  }
  if (state.paidSlips.get(getSlipKey(slip))) {
    return { status: 'paid' };
  }
  if (slip.lastAcceptedDate < toJapanTime(clock.now()).format('YYYY-MM-DD')) {
    return { status: 'refused', message: EXPIRED_SLIP_MESSAGE };
  }
  return {
    status: 'payable',
    taxType,
    includesCityPlanningTax:
      slip.taxItemNumber === TAX_ITEM_NUMBERS.fixedPropertyWithCityPlanning,
  };
}

export function markSlipPaid({ state }: Sandbox, qrPayload: string): void {
  state.paidSlips.set(getSlipKey(parseSlipCode(qrPayload)), true);
}

export function executeTaxPayment(
  sandbox: Sandbox,
  request: GatewaySchemas['TaxPaymentRequest']
): Outcome {
  const inquiry = inquireSlip(sandbox, request.qrPayload);
  if (inquiry.status === 'refused') {
    return createRefusal('TAX_SLIP_REFUSED', inquiry.message);
  }
  if (inquiry.status !== 'payable') {
    return createRefusal(
      inquiry.status === 'paid' ? 'TAX_SLIP_ALREADY_PAID' : 'DECLINED'
    );
  }
  const outcome = debitAccount(sandbox, {
    ...request,
    amountYen: parseSlipCode(request.qrPayload).amountYen,
  });
  if (outcome.status === 'accepted') {
    markSlipPaid(sandbox, request.qrPayload);
  }
  return outcome;
}
