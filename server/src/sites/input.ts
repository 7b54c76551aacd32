import { ApiError, type ErrorCode } from '../errors.js';

/** The error code of each refused form field. */
export type FieldErrors = Record<string, ErrorCode>;

export const FIELD_ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  FIELD_REQUIRED: '入力してください。',
  TEXT_TOO_LONG: '文字数が上限を超えています。',
  INVALID_CHARACTERS: '使用できない文字が含まれています。',
  INVALID_PHONE: '携帯電話番号を入力してください。',
  PHONE_IN_USE: 'この番号は別の利用者が使用しています。',
  INVALID_EMAIL: 'メールアドレスの形式が正しくありません。',
  INVALID_POSTAL_CODE: '7桁の数字で入力してください。',
  CODE_INCORRECT: 'コードが正しくありません。',
  CODE_LOCKED: '3回間違えたため、このコードは使えません。再送してください。',
  CODE_EXPIRED: 'コードの有効期限が切れています。再送してください。',
  INVALID_REQUEST: '形式が正しくありません。',
};

/** Reads a form field, query parameter or cookie. A missing or repeated one is empty. */
export function getText(
  fields: Record<string, unknown> | undefined,
  name: string
): string {
  const value = fields?.[name];
  return typeof value === 'string' ? value : '';
}

/** Rethrows any `error` that is not a service's refusal of a field. */
export function toFieldErrors(error: unknown): FieldErrors {
  if (error instanceof ApiError && error.details.field) {
    return { [error.details.field]: error.code };
  }
  throw error;
}
