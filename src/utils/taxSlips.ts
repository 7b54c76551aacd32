const TAX_SLIP_PREFIX = '00020101021227960005138000183';

export function isTaxSlipCode(qrPayload: string): boolean {
  return qrPayload.startsWith(TAX_SLIP_PREFIX);
}
