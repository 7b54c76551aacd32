import { splitElNumber } from './elNumberForm';

describe('splitElNumber', () => {
  it.each([
    '14100-12345678-246801-904',
    'eL番号：14100 12345678 246801 904\n',
    '１４１００ー１２３４５６７８ー２４６８０１ー９０４',
  ])('splits %j', (text) => {
    expect(splitElNumber(text)).toEqual(['14100', '12345678', '246801', '904']);
  });

  it('keeps the groups of a payment number together', () => {
    expect(splitElNumber('14100-1234 5678 90-246801-904')?.[1]).toBe(
      '1234 5678 90'
    );
  });

  it.each(['14100', '1234-5678-9012-3456-7890', '14100-12345678-246801-90'])(
    'returns undefined for the partial number %s',
    (text) => {
      expect(splitElNumber(text)).toBeUndefined();
    }
  );
});
