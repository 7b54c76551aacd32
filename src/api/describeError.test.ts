import { createI18n } from '../i18n';
import type { ErrorCode } from '../types/api';
import { describeError } from './describeError';
import { RefusalError } from './errors';

const { t } = createI18n('en');

test('rounds the duration of a lockout up to minutes', () => {
  const error = new RefusalError(403, {
    code: 'PIN_LOCKED',
    message: '',
    retryAfterSeconds: 61,
  });

  expect(describeError(t, error)).toContain('2 min');
});

test('names the year that its era does not have', () => {
  const error = new RefusalError(400, {
    code: 'INVALID_BIRTH_DATE',
    message: '',
    eraYear: '昭和70年',
  });

  expect(describeError(t, error)).toContain('昭和70年');
});

test('shows a general message for a code of a newer server', () => {
  const error = new RefusalError(400, {
    code: 'NEW_CODE' as ErrorCode,
    message: '',
  });

  expect(describeError(t, error)).toBe(t('errors.INTERNAL_ERROR'));
});

test("does not show an exception's own message", () => {
  expect(describeError(t, new TypeError('value is undefined'))).toBe(
    t('errors.INTERNAL_ERROR')
  );
});
