import { parseYen } from './transferForm';

test.each([
  '3100',
  '¥3,100',
  '￥３，１００',
  '3100円',
  ' 03100 ',
  '\u202d3100\u202c',
])('parseYen reads %j as 3100', (text) => {
  expect(parseYen(text)).toBe(3100);
});

test.each(['', '0', '-5', '31.5', '3e3', '3千円'])(
  'parseYen does not read %j',
  (text) => {
    expect(parseYen(text)).toBeUndefined();
  }
);
