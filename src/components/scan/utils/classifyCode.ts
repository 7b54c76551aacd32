const EMVCO_PREFIX = '000201';
const TAX_SLIP_PREFIX = '00020101021227960005138000183';

/** Only routes the payload. The server parses it. */
export function classifyCode(
  qrPayload: string
): 'taxSlip' | 'store' | 'unsupported' {
  // An eL-QR code also has the EMVCo prefix.
  if (qrPayload.startsWith(TAX_SLIP_PREFIX)) {
    return 'taxSlip';
  }
  return qrPayload.startsWith(EMVCO_PREFIX) ? 'store' : 'unsupported';
}
