import { crc16ccitt } from 'crc';
import { ApiError } from '../../errors.js';
import { isCalendarDate } from '../../time.js';

// eL-QR (地方税統一QRコード) is 255 digits with fields at fixed offsets.

export const ELQR_PREFIX = '00020101021227960005138000183';
export const ELQR_LENGTH = 255;

export const ELQR_FIELDS = {
  amount: { offset: 42, width: 11 },
  taxItemNumber: { offset: 60, width: 3 },
  paymentNumber: { offset: 70, width: 20 },
  confirmationNumber: { offset: 90, width: 6 },
  institutionCode: { offset: 97, width: 5 },
  repeatedAmount: { offset: 116, width: 11 },
  fiscalYear: { offset: 135, width: 4 },
  period: { offset: 139, width: 2 },
  dueDate: { offset: 141, width: 8 },
  lastAcceptedDate: { offset: 149, width: 8 },
  crc: { offset: 250, width: 5 },
};

export interface SlipCode {
  amountYen: number;
  taxItemNumber: string;
  paymentNumber: string;
  confirmationNumber: string;
  institutionCode: string;
  fiscalYear: number;
  period: string;
  dueDate: string;
  lastAcceptedDate: string;
}

function createParseError(reason: string): ApiError {
  return new ApiError(
    'TAX_SLIP_DAMAGED',
    `qrPayload is a damaged eL-QR code: ${reason}`
  );
}

/** Returns the CRC of the digits before the CRC field, as five decimal digits. */
export function computeSlipCrc(qrPayload: string): string {
  const { offset, width } = ELQR_FIELDS.crc;
  return String(crc16ccitt(qrPayload.slice(0, offset))).padStart(width, '0');
}

export function parseSlipCode(qrPayload: string): SlipCode {
  function readField(name: keyof typeof ELQR_FIELDS): string {
    const { offset, width } = ELQR_FIELDS[name];
    return qrPayload.slice(offset, offset + width);
  }

  function readDate(name: 'dueDate' | 'lastAcceptedDate'): string {
    return readField(name).replace(/(\d{4})(\d{2})(\d{2})/, '$1-$2-$3');
  }

  if (!qrPayload.startsWith(ELQR_PREFIX)) {
    throw new ApiError(
      'UNSUPPORTED_CODE',
      'qrPayload does not start with the eL-QR prefix'
    );
  }
  if (qrPayload.length !== ELQR_LENGTH || !/^\d+$/.test(qrPayload)) {
    throw createParseError(`it must be ${ELQR_LENGTH} digits`);
  }
  if (readField('crc') !== computeSlipCrc(qrPayload)) {
    throw createParseError('the CRC does not match');
  }
  const amountYen = Number(readField('amount'));
  if (amountYen < 1 || readField('amount') !== readField('repeatedAmount')) {
    throw createParseError('the two amounts must be positive and equal');
  }
  const dueDate = readDate('dueDate');
  if (!isCalendarDate(dueDate)) {
    throw createParseError(`the due date ${dueDate} does not exist`);
  }

  return {
    amountYen,
    taxItemNumber: readField('taxItemNumber'),
    paymentNumber: readField('paymentNumber'),
    confirmationNumber: readField('confirmationNumber'),
    institutionCode: readField('institutionCode'),
    fiscalYear: Number(readField('fiscalYear')),
    period: readField('period'),
    dueDate,
    lastAcceptedDate: readDate('lastAcceptedDate'),
  };
}

/** Slips of one bill overlap if their periods are equal, or if either is the whole year. */
export function getBillKey(slip: SlipCode): string {
  return [
    slip.institutionCode,
    slip.paymentNumber,
    slip.taxItemNumber,
    slip.fiscalYear,
  ].join('-');
}
