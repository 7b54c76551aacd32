import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import { TAX_ITEM_NUMBERS } from '../sandbox/taxNetwork.js';
import { SAMPLE_MERCHANTS } from './merchants.js';
import { createSlipPayload, type SlipOptions } from './taxSlips.js';

interface SampleCode {
  title: string;
  qrPayload: string;
}

const PAST_DUE_SLIP = { fiscalYear: 2025, dueDate: '2025-06-02' };

const SAMPLE_SLIPS: [string, SlipOptions][] = [
  ['Light vehicle tax', {}],
  [
    'Automobile tax',
    {
      taxItemNumber: TAX_ITEM_NUMBERS.automobile,
      institutionCode: '14000',
      amountYen: 36_000,
    },
  ],
  ...[1, 2, 3, 4].map((period): [string, SlipOptions] => [
    `Property and city planning tax, period ${period}`,
    {
      taxItemNumber: TAX_ITEM_NUMBERS.fixedPropertyWithCityPlanning,
      period: String(period),
      amountYen: 32_000,
    },
  ]),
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

export function listSampleCodes(): SampleCode[] {
  const { cafe, grocery, closed } = SAMPLE_MERCHANTS;
  return [
    {
      title: `Store: ${cafe.storeName}`,
      qrPayload: formatMerchantQrCode(cafe),
    },
    {
      title: 'Store: fixed amount',
      qrPayload: formatMerchantQrCode({ ...grocery, amountYen: 864 }),
    },
    { title: 'Store: closed', qrPayload: formatMerchantQrCode(closed) },
    {
      title: 'Store: not a Jikapay merchant',
      qrPayload: formatMerchantQrCode({ merchantCode: '9'.repeat(29) }),
    },
    ...SAMPLE_SLIPS.map(([title, options], index) => ({
      title,
      qrPayload: createSlipPayload({
        paymentNumber: String(202_600_000_123_400 + index),
        ...options,
      }),
    })),
    {
      title: 'Tax slip: damaged',
      qrPayload: createSlipPayload({ paymentNumber: '1' }).slice(0, -1),
    },
    { title: 'Not a payment code', qrPayload: 'https://example.com/' },
  ];
}
