import { reduceAmount } from './amountReducer';

test.each([
  ['appends a digit', 12, '3', 123],
  ['appends two zeros', 12, '00', 1200],
  ['ignores a leading zero', 0, '00', 0],
  ['deletes the last digit', 123, 'delete', 12],
  ['deletes nothing from zero', 0, 'delete', 0],
  ['ignores a ninth digit', 12_345_678, '9', 12_345_678],
  ['ignores two zeros if only one fits', 1_234_567, '00', 1_234_567],
] as const)('%s', (_title, amountYen, key, expectedAmountYen) => {
  expect(reduceAmount(amountYen, key)).toBe(expectedAmountYen);
});
