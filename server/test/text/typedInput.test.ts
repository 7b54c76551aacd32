import { describe, expect, it } from 'vitest';
import { parseBirthDate } from '../../src/text/birthDate.js';
import { parseEmail } from '../../src/text/email.js';
import { parseRequiredText } from '../../src/text/freeText.js';
import { parseKanaName, toZenginKana } from '../../src/text/kana.js';
import { parsePhone } from '../../src/text/phone.js';

function matchErrorCode(code: string) {
  return expect.objectContaining({ code });
}

describe('parsePhone', () => {
  it.each([
    ['090-1234-5678', '+819012345678'],
    ['０９０ー１２３４−５６７８', '+819012345678'],
    ['+81 90 1234 5678', '+819012345678'],
    ['+81 (0)80 1234 5678', '+818012345678'],
    ['（070）1234‐5678', '+817012345678'],
    ['\u202A090 1234 5678\u202C', '+819012345678'],
    ['090-1234\uFE0D-5678', '+819012345678'],
    ['060 1234 5678', '+816012345678'],
  ])('reads %j as %s', (input, expected) => {
    expect(parsePhone(input, 'phone')).toBe(expected);
  });

  it.each([
    '03-1234-5678',
    '050-1234-5678',
    '0800-123-4567',
    '090-1234-567',
    '090-1234-56789',
    '+1 901 234 5678',
    'tel 09012345678',
    '',
  ])('refuses %j', (input) => {
    expect(() => parsePhone(input, 'phone')).toThrow(
      matchErrorCode('INVALID_PHONE')
    );
  });
});

describe('parseEmail', () => {
  it.each([
    [' Hanako@Example.com ', 'hanako@example.com'],
    ['ｈａｎａｋｏ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'hanako@example.com'],
    ['hanako\uFE0F@example.com', 'hanako@example.com'],
    ['hanako+pay@example.com', 'hanako+pay@example.com'],
    ['hana..ko.@example.com', 'hana..ko.@example.com'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseEmail(input, 'email')).toBe(expected);
  });

  it.each([
    '',
    'hanako',
    'hanako@example',
    'はなこ@example.com',
    'a@example.com,b@example.com',
  ])('refuses %j', (input) => {
    expect(() => parseEmail(input, 'email')).toThrow(
      matchErrorCode('INVALID_EMAIL')
    );
  });
});

describe('parseBirthDate', () => {
  // 2027-01-11 in Japan.
  const now = new Date('2027-01-10T15:00:00Z');

  it.each([
    ['19900105', '1990-01-05'],
    ['1990/1/5', '1990-01-05'],
    ['１９９０年１月５日', '1990-01-05'],
    ['平成2年1月5日', '1990-01-05'],
    ['平成02年01月05日生', '1990-01-05'],
    ['平成元年2月3日', '1989-02-03'],
    ['s50.12.31', '1975-12-31'],
    ['昭55年3月2日', '1980-03-02'],
    ['平成元.1.19', '1989-01-19'],
    ['西暦1990年4月5日', '1990-04-05'],
    ['昭和64年1月7日', '1989-01-07'],
    ['\u202D19900405\u202C', '1990-04-05'],
    ['2000-02-29', '2000-02-29'],
    ['2027-01-11', '2027-01-11'],
  ])('reads %s as %s', (input, expected) => {
    expect(parseBirthDate(input, 'birthDate', now)).toBe(expected);
  });

  it.each([
    '',
    '1990-02-29',
    '1990-13-01',
    '90/1/5',
    '1899-12-31',
    '2027-01-12',
  ])('refuses %j', (input) => {
    expect(() => parseBirthDate(input, 'birthDate', now)).toThrow(
      matchErrorCode('INVALID_BIRTH_DATE')
    );
  });

  it.each([
    ['昭和70年1月1日', '昭和70年'],
    ['平成0年1月1日', '平成0年'],
    ['H32.1.1', '平成32年'],
  ])('refuses %s, naming the year %s', (input, eraYear) => {
    expect(() => parseBirthDate(input, 'birthDate', now)).toThrow(
      expect.objectContaining({ details: { field: 'birthDate', eraYear } })
    );
  });
});

describe('parseRequiredText', () => {
  it.each([
    ['a compatibility ideograph', '\uFA19田'],
    ['a variation selector', '葛\u{E0100}西'],
    ['a joiner in an emoji', '👩🏽\u200D🍳'],
    ['emoji presentation selectors', '❤\uFE0F1\uFE0F\u20E3'],
    ['Latin letters', 'LI WU'],
    ['5 supplementary-plane characters', '𠮷'.repeat(5)],
  ])('keeps %s unchanged', (_description, input) => {
    expect(parseRequiredText(input, 'fullName', 5)).toBe(input);
  });

  it.each([
    '\u202D山田 太郎\u202C',
    '\u200B 山田\u202E 太郎',
    '山田\u200D 太郎\uFE0F',
  ])('drops the invisible characters of %j', (input) => {
    expect(parseRequiredText(input, 'fullName', 5)).toBe('山田 太郎');
  });

  it('joins pasted lines', () => {
    expect(parseRequiredText('　山田\r\n太郎\n', 'fullName', 5)).toBe(
      '山田 太郎'
    );
  });

  it.each([
    ['only spaces', ' 　', 'FIELD_REQUIRED'],
    ['only invisible characters', '\u200B', 'FIELD_REQUIRED'],
    ['6 characters', 'あいうえおか', 'TEXT_TOO_LONG'],
    ['a control character', '山\u0000田', 'INVALID_CHARACTERS'],
    ['an unpaired surrogate', '山\uD842', 'INVALID_CHARACTERS'],
  ])('refuses %s', (_description, input, code) => {
    expect(() => parseRequiredText(input, 'fullName', 5)).toThrow(
      matchErrorCode(code)
    );
  });
});

describe('parseKanaName', () => {
  it.each([
    ['やまだ　しょうご', 'ヤマダ ショウゴ'],
    ['ﾔﾏﾀﾞ ｼｮｳｺﾞ', 'ヤマダ ショウゴ'],
    ['ヤマタ゛ イッヘ゜イ', 'ヤマダ イッペイ'],
    ['\u200Bヤマタ\u200B゛ タロウ', 'ヤマダ タロウ'],
    ['ジャン＝ピエール', 'ジャン・ピエール'],
    ['ジャン゠ピエール', 'ジャン・ピエール'],
    ['メアリ－・スミス', 'メアリー・スミス'],
  ])('reads %s as %s', (input, expected) => {
    expect(parseKanaName(input, 'fullNameKana', 100)).toBe(expected);
  });

  it.each(['山田 太郎', 'YAMADA', 'ー'])('refuses %s', (input) => {
    expect(() => parseKanaName(input, 'fullNameKana', 100)).toThrow(
      matchErrorCode('INVALID_KANA')
    );
  });
});

describe('toZenginKana', () => {
  it.each([
    ['ｼﾖｳｺﾞ', 'ショウゴ'],
    ['ﾊﾂﾄﾘｼﾞﾕﾝ', 'ハットリ ジュン'],
    ['ﾒｱﾘ- ｽﾐｽ', 'メアリー・スミス'],
    ['ｶｵﾙ', 'カヲル'],
    ['ｼｽﾞｴ', 'シズヱ'],
  ])("matches the bank's %s with %s", (bankName, typedName) => {
    expect(toZenginKana(bankName)).toBe(toZenginKana(typedName));
  });

  it('distinguishes voiced marks', () => {
    expect(toZenginKana('ﾔﾏｻｷ')).not.toBe(toZenginKana('ヤマザキ'));
  });
});
