import type { Schemas } from '../types/api';
import { countDaysUntil } from './formatDates';

type TaxSlip = Schemas['TaxSlip'];

const TAX_SLIP_PREFIX = '00020101021227960005138000183';

export const WHOLE_YEAR_PERIOD = '00';

/** The first reminder precedes the due date by this many days. From then on, a slip is due soon. */
export const REMINDER_LEAD_DAY_COUNT = 7;

export function isTaxSlipCode(qrPayload: string): boolean {
  return qrPayload.startsWith(TAX_SLIP_PREFIX);
}

export function isDueSoon(dueDate: string): boolean {
  return countDaysUntil(dueDate) <= REMINDER_LEAD_DAY_COUNT;
}

function getBillKey(slip: TaxSlip): string {
  return [
    slip.municipalityCode,
    slip.paymentNumber,
    slip.taxType,
    slip.includesCityPlanningTax,
    slip.fiscalYear,
  ].join();
}

/** True if paying both slips would pay a period twice. A slip overlaps itself. */
export function areSlipsOverlapping(left: TaxSlip, right: TaxSlip): boolean {
  return (
    getBillKey(left) === getBillKey(right) &&
    (left.period === right.period ||
      [left.period, right.period].includes(WHOLE_YEAR_PERIOD))
  );
}

export function sumSlipAmounts(slips: TaxSlip[]): number {
  return slips.reduce((totalYen, { amountYen }) => totalYen + amountYen, 0);
}
