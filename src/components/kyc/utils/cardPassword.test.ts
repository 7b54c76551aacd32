import { parseCardPassword } from './cardPassword';

test.each(['ABC123', 'abc123', 'ａｂｃ１２３', ' ABC123 ', '\u200BABC123'])(
  'parses the password "%s"',
  (typedPassword) => {
    expect(parseCardPassword(typedPassword)).toBe('ABC123');
  }
);

test.each(['1234', 'ABC12', 'ABCDEFGH123456789', 'ABC-123', 'あいうえおか'])(
  'refuses the password "%s"',
  (typedPassword) => {
    expect(parseCardPassword(typedPassword)).toBeUndefined();
  }
);
