import { createTaxSlip } from '../../dev/api/factories';
import { createI18n } from '../i18n';
import {
  describeDueDate,
  formatFiscalPeriod,
  formatTaxTitle,
} from './formatTax';

test.each([
  [{ taxType: 'automobile' }, 'Automobile tax'],
  [{ taxType: 'lightVehicle' }, 'Light vehicle tax'],
  [{ taxType: 'cityPlanning' }, 'City planning tax'],
  [
    { taxType: 'fixedProperty', period: '02' },
    'Fixed property tax (period\u00A02)',
  ],
  [
    { taxType: 'fixedProperty', includesCityPlanningTax: true },
    'Fixed property and city planning tax',
  ],
] as const)('titles a slip with %j "%s"', (fields, expectedTitle) => {
  expect(formatTaxTitle(createI18n('en').t, createTaxSlip(fields))).toBe(
    expectedTitle
  );
});

test('names the fiscal year by its era in Japanese', () => {
  const slip = createTaxSlip({ fiscalYear: 2026 });

  expect(formatFiscalPeriod(createI18n('ja').t, slip)).toContain('令和8年度');
});

test.each([
  ['2026-05-14', 'Due May 14, 2026 · past due'],
  ['2026-05-15', 'Due May 15 · today'],
  ['2026-05-16', 'Due May 16 · tomorrow'],
  ['2027-02-28', 'Due Feb 28 · in 289 days'],
  ['2027-05-15', 'Due May 15, 2027 · in 365 days'],
])(
  'just after midnight in Japan describes %s as "%s"',
  (dueDate, expectedText) => {
    jest.useFakeTimers({ now: new Date('2026-05-15T00:01:00+09:00') });

    expect(describeDueDate(createI18n('en').t, dueDate)).toBe(expectedText);
  }
);
