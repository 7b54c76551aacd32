import { countCharacters, countDigits, getInitial } from './text';

test('counts a surrogate pair as one character', () => {
  expect(countCharacters('𠮷田')).toBe(2);
});

test('counts no invisible mark of pasted text', () => {
  expect(countCharacters('\u202D山田\u202C')).toBe(2);
});

test('does not split a surrogate pair for an initial', () => {
  expect(getInitial('𠮷田')).toBe('𠮷');
});

test('counts full-width digits and skips separators', () => {
  expect(countDigits('１００-0001')).toBe(7);
});
