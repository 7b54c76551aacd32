import { formatMerchantQrCode } from '../../src/modules/merchants/jpqr.js';
import { SAMPLE_MERCHANTS } from './merchants.js';
import { listSampleSlips } from './sampleSlips.js';
import { createSlipPayload } from './taxSlips.js';

interface SampleCode {
  title: string;
  qrPayload: string;
  /** Set for a tax slip. */
  elNumber?: string;
}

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
    ...listSampleSlips(),
    {
      title: 'Tax slip: damaged',
      qrPayload: createSlipPayload({ paymentNumber: '1' }).slice(0, -1),
    },
    { title: 'Not a payment code', qrPayload: 'https://example.com/' },
  ];
}
