import { createTaxSlip } from '../../dev/api/factories';
import { createI18n } from '../i18n';
import { formatFiscalPeriod, formatTaxTitle } from './formatTax';

test.each([
  [{ taxType: 'automobile' }, 'Automobile tax'],
  [{ taxType: 'lightVehicle' }, 'Light vehicle tax'],
  [{ taxType: 'cityPlanning' }, 'City planning tax'],
  [{ taxType: 'fixedProperty', period: '02' }, 'Fixed property tax (period 2)'],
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
