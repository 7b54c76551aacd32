import { parseRequestToken } from '../../../utils/requestCodes';
import { isTaxSlipCode } from '../../../utils/taxSlips';

const EMVCO_PREFIX = '000201';

/** Only routes the payload. The server parses it. */
export function classifyCode(
  qrPayload: string
): 'taxSlip' | 'merchant' | 'request' | 'unsupported' {
  if (parseRequestToken(qrPayload)) {
    return 'request';
  }
  // An eL-QR code also has the EMVCo prefix.
  if (isTaxSlipCode(qrPayload)) {
    return 'taxSlip';
  }
  return qrPayload.startsWith(EMVCO_PREFIX) ? 'merchant' : 'unsupported';
}

export function isSupportedCode(qrPayload: string): boolean {
  return classifyCode(qrPayload) !== 'unsupported';
}
