import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import {
  computeSlipCrc,
  ELQR_PREFIX,
  parseSlipCode,
} from '../../src/modules/tax/elqr.js';
import { getMunicipality } from '../../src/modules/tax/municipality.js';
import {
  changeDigit,
  createDigitsArbitrary,
  getParseResult,
  PROPERTY_OPTIONS,
} from '../support/properties.js';
import taxSlipCases from './taxSlipCases.json' with { type: 'json' };

const dates = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString().slice(0, 10));

const slips = fc.record({
  amountYen: fc.integer({ min: 1, max: 99_999_999_999 }),
  taxItemNumber: createDigitsArbitrary(3),
  paymentNumber: createDigitsArbitrary(20),
  confirmationNumber: createDigitsArbitrary(6),
  institutionCode: createDigitsArbitrary(5),
  fiscalYear: fc.integer({ min: 2000, max: 2099 }),
  period: createDigitsArbitrary(2),
  dueDate: dates,
  lastAcceptedDate: dates,
});

/** Returns a sample slip with `text` at `offset` and a matching CRC. */
function createEditedPayload(offset: number, text: string) {
  const [{ qrPayload }] = taxSlipCases;
  const editedPayload =
    qrPayload.slice(0, offset) + text + qrPayload.slice(offset + text.length);
  return editedPayload.slice(0, 250) + computeSlipCrc(editedPayload);
}

describe('parseSlipCode', () => {
  it.each(taxSlipCases.filter(({ expected }) => expected !== 'rejected'))(
    'reads $title',
    ({ qrPayload, expected }) => {
      const slip = parseSlipCode(qrPayload);

      expect({
        ...slip,
        ...getMunicipality(slip.institutionCode),
      }).toMatchObject(expected);
    }
  );

  it.each(taxSlipCases.filter(({ expected }) => expected === 'rejected'))(
    'rejects $title',
    ({ qrPayload }) => {
      expect(getParseResult(parseSlipCode, qrPayload)).toBe('TAX_SLIP_DAMAGED');
    }
  );

  it.each([29, 68])('ignores the check digits at offset %i', (offset) => {
    expect(
      getParseResult(parseSlipCode, createEditedPayload(offset, '00'))
    ).toBe('parsed');
  });

  it('reads the fiscal year taxed, not the year of assessment', () => {
    expect(parseSlipCode(createEditedPayload(131, '20262025')).fiscalYear).toBe(
      2025
    );
  });

  it.each([
    ['amounts that disagree', createEditedPayload(116, '00000010801')],
    ['an amount of zero', createSlipPayload({ amountYen: 0 })],
    ['a due date that does not exist', createEditedPayload(141, '20300230')],
    ['a letter', createEditedPayload(200, 'A')],
    ['a missing digit', createSlipPayload().slice(0, -1)],
    ['an extra digit', `${createSlipPayload()}0`],
  ])('rejects a slip with %s', (_title, qrPayload) => {
    expect(getParseResult(parseSlipCode, qrPayload)).toBe('TAX_SLIP_DAMAGED');
  });

  it('reads back any generated payload', () => {
    fc.assert(
      fc.property(slips, (slip) => {
        expect(parseSlipCode(createSlipPayload(slip))).toEqual(slip);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('rejects any single changed digit', () => {
    fc.assert(
      fc.property(
        slips,
        fc.nat(),
        fc.integer({ min: 1, max: 9 }),
        (slip, digitIndex, increment) => {
          const changedPayload = changeDigit(
            createSlipPayload(slip),
            digitIndex,
            increment
          );
          expect(getParseResult(parseSlipCode, changedPayload)).not.toBe(
            'parsed'
          );
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  it('throws nothing but its own errors', () => {
    const texts = fc.string({ unit: 'binary' });
    const payloads = fc.oneof(
      texts,
      texts.map((text) => ELQR_PREFIX + text),
      fc
        .tuple(fc.nat(249), fc.oneof(texts, createDigitsArbitrary(8)))
        .map(([offset, text]) => createEditedPayload(offset, text))
    );

    fc.assert(
      fc.property(payloads, (qrPayload) => {
        expect(getParseResult(parseSlipCode, qrPayload)).toBeOneOf([
          'parsed',
          'UNSUPPORTED_CODE',
          'TAX_SLIP_DAMAGED',
        ]);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('getMunicipality', () => {
  it.each([
    ['a city', '14100', '141003', '神奈川県 横浜市'],
    ['a prefecture', '14000', '140007', '神奈川県'],
    ['a special ward', '13101', '131016', '東京都 千代田区'],
    ['an unknown code by its digits', '99999', '999997', '999997'],
  ])(
    'names %s',
    (_title, institutionCode, municipalityCode, municipalityName) => {
      expect(getMunicipality(institutionCode)).toEqual({
        municipalityCode,
        municipalityName,
      });
    }
  );
});
