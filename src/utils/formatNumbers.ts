function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amountYen: number): string {
  return `¥${formatInteger(amountYen)}`;
}

/** Inserts a space after every four digits. */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** Formats a Japanese E.164 mobile number nationally. Other text is returned unchanged. */
export function formatPhone(text: string): string {
  return text.replace(/^\+81(\d{2})(\d{4})(\d{4})$/, '0$1-$2-$3');
}

export function maskAccountNumber(accountNumber: string): string {
  return `•••${accountNumber.slice(-4)}`;
}

/** Returns `m:ss`. */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
