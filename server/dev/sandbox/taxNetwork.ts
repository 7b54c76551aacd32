import {
  getBillKey,
  parseSlipCode,
  type SlipCode,
} from '../../src/modules/tax/elqr.js';
import { formatJapanDate } from '../../src/time.js';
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

const WHOLE_YEAR_PERIOD = '00';

export const EXPIRED_SLIP_MESSAGE =
  'この納付書は取扱期限を過ぎています。発行元の自治体にお問い合わせください。';

function getSlipKey(slip: SlipCode): string {
  return [
    slip.institutionCode,
    slip.paymentNumber,
    slip.confirmationNumber,
    slip.taxItemNumber,
    slip.fiscalYear,
    slip.period,
  ].join('-');
}

/**
 * A payment at a counter also covers the slips that overlap it. A payment through the gateway
 * covers only its own slip, so that tests exercise the server's check for overlaps.
 */
function isSlipPaid({ state }: Sandbox, slip: SlipCode): boolean {
  const paidPeriods = state.counterPaidPeriods.get(getBillKey(slip)) ?? [];
  return (
    state.paidSlips.get(getSlipKey(slip)) ??
    paidPeriods.some(
      (period) =>
        period === slip.period ||
        [period, slip.period].includes(WHOLE_YEAR_PERIOD)
    )
  );
}

export function inquireSlip(
  sandbox: Sandbox,
  qrPayload: string
): GatewaySchemas['SlipInquiry'] {
  const slip = parseSlipCode(qrPayload);
  const taxType = TAX_TYPES[slip.taxItemNumber];
  if (!taxType) {
    return { status: 'unsupported' };
  }
  if (isSlipPaid(sandbox, slip)) {
    return { status: 'paid' };
  }
  const today = formatJapanDate(sandbox.clock.now());
  if (slip.lastAcceptedDate < today) {
    return { status: 'refused', message: EXPIRED_SLIP_MESSAGE };
  }
  return {
    status: 'payable',
    taxType,
    includesCityPlanningTax:
      slip.taxItemNumber === TAX_ITEM_NUMBERS.fixedPropertyWithCityPlanning,
  };
}

export function payAtCounter({ state }: Sandbox, qrPayload: string): void {
  const slip = parseSlipCode(qrPayload);
  const billKey = getBillKey(slip);
  const paidPeriods = state.counterPaidPeriods.get(billKey) ?? [];
  state.counterPaidPeriods.set(billKey, [...paidPeriods, slip.period]);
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
  const slip = parseSlipCode(request.qrPayload);
  const outcome = debitAccount(sandbox, {
    ...request,
    amountYen: slip.amountYen,
  });
  if (outcome.status === 'accepted') {
    sandbox.state.paidSlips.set(getSlipKey(slip), true);
  }
  return outcome;
}
