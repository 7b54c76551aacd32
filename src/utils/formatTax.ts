import type { TFunction } from 'i18next';
import type { Schemas } from '../types/api';

type TaxSlip = Schemas['TaxSlip'];

const WHOLE_YEAR_PERIOD = '00';
const REIWA_BASE_YEAR = 2018;

export function formatTaxType(t: TFunction, slip: TaxSlip): string {
  return slip.includesCityPlanningTax
    ? t('tax.types.fixedPropertyWithCityPlanning')
    : t(`tax.types.${slip.taxType}`);
}

function formatPeriod(t: TFunction, { period }: TaxSlip): string {
  return period === WHOLE_YEAR_PERIOD
    ? t('tax.wholeYear')
    : t('tax.period', { period: Number(period) });
}

export function formatTaxTitle(t: TFunction, slip: TaxSlip): string {
  const taxType = formatTaxType(t, slip);
  return slip.period === WHOLE_YEAR_PERIOD
    ? taxType
    : `${taxType} ${formatPeriod(t, slip)}`;
}

export function formatFiscalPeriod(t: TFunction, slip: TaxSlip): string {
  const fiscalYear = t('tax.fiscalYear', {
    year: slip.fiscalYear,
    reiwaYear: slip.fiscalYear - REIWA_BASE_YEAR,
  });
  return `${fiscalYear} ${formatPeriod(t, slip)}`;
}
