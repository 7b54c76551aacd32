import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toJapanTime } from '../time.js';

export function formatYen(amountYen: number): string {
  const sign = amountYen < 0 ? '−' : '';
  return `${sign}¥${Math.abs(amountYen).toLocaleString('ja-JP')}`;
}

export function formatDateTime(date: Date): string {
  return toJapanTime(date).format('YYYY/MM/DD HH:mm:ss');
}

/** `isoDate` is `YYYY-MM-DD`. Adds the year of the Japanese era, which ID cards print. */
export function formatBirthDate(isoDate: string): string {
  const date = new Date(isoDate);
  const gregorianDate = date.toLocaleDateString('ja-JP', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const eraYear = date.toLocaleDateString('ja-JP-u-ca-japanese', {
    era: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return `${gregorianDate}（${eraYear}）`;
}

/** Rounds down to the largest unit that fits. */
export function formatDuration(start: Date, end: Date): string {
  const durationMs = end.getTime() - start.getTime();
  if (durationMs >= DAY_MS) {
    return `${Math.floor(durationMs / DAY_MS)}日`;
  }
  if (durationMs >= HOUR_MS) {
    return `${Math.floor(durationMs / HOUR_MS)}時間`;
  }
  return durationMs >= MINUTE_MS
    ? `${Math.floor(durationMs / MINUTE_MS)}分`
    : '1分未満';
}

/** Rounds up to whole seconds, minutes or hours. */
export function formatRetryDelay(retryAfterSeconds: number): string {
  const delayMs = retryAfterSeconds * SECOND_MS;
  if (delayMs > HOUR_MS) {
    return `${Math.ceil(delayMs / HOUR_MS)}時間`;
  }
  return delayMs > MINUTE_MS
    ? `${Math.ceil(delayMs / MINUTE_MS)}分`
    : `${retryAfterSeconds}秒`;
}

/** Formats an E.164 number for Japan. Other text, such as an e-mail alias, is unchanged. */
export function formatPhone(phone: string): string {
  return (
    parsePhoneNumberFromString(phone, { extract: false })?.formatNational() ??
    phone
  );
}

export function formatPostalCode(postalCode: string): string {
  return `〒${postalCode.slice(0, 3)}-${postalCode.slice(3)}`;
}

export function formatTransactionNumber(transactionNumber: string): string {
  return transactionNumber.replace(/(\d{4})(?=\d)/g, '$1 ');
}

export function formatMerchantCode(merchantCode: string): string {
  return merchantCode.replace(/^(\d{13})(\d{4})(\d{6})/, '$1-$2-$3-');
}
