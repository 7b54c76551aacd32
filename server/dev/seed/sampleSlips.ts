import { parseSlipCode } from '../../src/modules/tax/elqr.js';
import { toJapanTime } from '../../src/time.js';
import { TAX_ITEM_NUMBERS } from '../sandbox/taxNetwork.js';
import {
  createSlipPayload,
  formatElNumber,
  type SlipOptions,
} from './taxSlips.js';

interface SampleSlip {
  title: string;
  qrPayload: string;
  elNumber: string;
}

const PAST_DUE_SLIP = { fiscalYear: 2025, dueDate: '2025-06-02' };

const PROPERTY_BILL = {
  taxItemNumber: TAX_ITEM_NUMBERS.fixedPropertyWithCityPlanning,
  paymentNumber: '202600000567800',
};

/** The days from today until the due date of each period. */
const PERIOD_DAY_COUNTS = [7, 70, 225, 281];

export function getDateAfter(dayCount: number): string {
  return toJapanTime(new Date()).add(dayCount, 'day').format('YYYY-MM-DD');
}

function listSlipOptions(): [title: string, SlipOptions][] {
  return [
    ['Light vehicle tax', { dueDate: getDateAfter(7) }],
    [
      'Automobile tax',
      {
        taxItemNumber: TAX_ITEM_NUMBERS.automobile,
        institutionCode: '14000',
        amountYen: 36_000,
      },
    ],
    ...PERIOD_DAY_COUNTS.map((dayCount, index): [string, SlipOptions] => [
      `Property and city planning tax, period ${index + 1}`,
      {
        ...PROPERTY_BILL,
        period: String(index + 1),
        amountYen: 32_000,
        dueDate: getDateAfter(dayCount),
      },
    ]),
    [
      'Property and city planning tax, whole year',
      { ...PROPERTY_BILL, amountYen: 128_000, dueDate: getDateAfter(7) },
    ],
    [
      'Fixed property tax',
      { taxItemNumber: TAX_ITEM_NUMBERS.fixedProperty, amountYen: 132_000 },
    ],
    [
      'City planning tax',
      { taxItemNumber: TAX_ITEM_NUMBERS.cityPlanning, amountYen: 8400 },
    ],
    [
      'Tax slip: past due, accepted',
      { ...PAST_DUE_SLIP, lastAcceptedDate: '2099-12-31' },
    ],
    [
      'Tax slip: past due, refused',
      { ...PAST_DUE_SLIP, lastAcceptedDate: '2025-12-31' },
    ],
    [
      'Tax slip: unsupported type',
      { taxItemNumber: TAX_ITEM_NUMBERS.unsupported },
    ],
  ];
}

export function listSampleSlips(): SampleSlip[] {
  return listSlipOptions().map(([title, options], index) => {
    const qrPayload = createSlipPayload({
      paymentNumber: String(202_600_000_123_400 + index),
      ...options,
    });
    const elNumber = formatElNumber(parseSlipCode(qrPayload));
    return { title, qrPayload, elNumber };
  });
}
