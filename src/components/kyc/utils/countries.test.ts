import { getCountryName, searchCountryCodes } from './countries';

test.each([
  ['べとなむ', 'VN'],
  ['ﾈﾊﾟｰﾙ', 'NP'],
  ['韓国', 'KR'],
  ['china', 'CN'],
  ['ＵＳＡ ', 'US'],
  ['', 'JP'],
])('finds "%s" first as %s', (searchText, expectedCode) => {
  expect(searchCountryCodes(searchText)[0]).toBe(expectedCode);
});

test('names a country in Japanese', () => {
  expect(getCountryName('VN', 'ja')).toBe('ベトナム');
});
