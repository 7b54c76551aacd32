import { getPeriodRange, listWindowMonths, parseTypedDate } from './periods';

test.each([
  ['2026-05', '2026-05', '2025-12'],
  ['2025-12', '2026-05', '2025-12'],
  ['2025-11', '2025-11', '2025-06'],
])('puts %s in the window from %s back to %s', (month, newest, oldest) => {
  const months = listWindowMonths('2026-05-31', month);

  expect([months[0], months.at(-1)]).toEqual([newest, oldest]);
});

test.each([
  ['2028-02', 'month', { from: '2028-02-01', to: '2028-02-29' }],
  ['2026', 'year', { from: '2026-01-01', to: '2026-12-31' }],
] as const)('gives %s its first and last day', (period, unit, expected) => {
  expect(getPeriodRange(period, unit)).toEqual(expected);
});

test.each(['20260401', '2026/4/1', ' 2026-04-01 ', '２０２６年４月１日'])(
  'parses the date "%s"',
  (typedDate) => {
    expect(parseTypedDate(typedDate)).toBe('2026-04-01');
  }
);

test.each(['', '4/1', '2026/2/30', '2026041'])(
  'rejects the date "%s"',
  (typedDate) => {
    expect(parseTypedDate(typedDate)).toBeUndefined();
  }
);
