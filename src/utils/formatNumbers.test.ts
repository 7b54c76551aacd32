import {
  formatDuration,
  formatPhone,
  formatYen,
  groupDigits,
  maskAccountNumber,
} from './formatNumbers';

test.each([
  [0, '¥0'],
  [999, '¥999'],
  [1000, '¥1,000'],
  [12_345_678, '¥12,345,678'],
])('formats %i yen as %s', (amountYen, expectedText) => {
  expect(formatYen(amountYen)).toBe(expectedText);
});

test('groups digits without a trailing space', () => {
  expect(groupDigits('12345678')).toBe('1234 5678');
});

test('formats an E.164 number nationally', () => {
  expect(formatPhone('+819012345678')).toBe('090-1234-5678');
});

test('leaves an e-mail alias unchanged', () => {
  expect(formatPhone('hanako@example.com')).toBe('hanako@example.com');
});

test('masks all but the last four digits of an account number', () => {
  expect(maskAccountNumber('1234567')).toBe('•••4567');
});

test('pads the seconds of a duration', () => {
  expect(formatDuration(65)).toBe('1:05');
});
