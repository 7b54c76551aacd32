import type { TFunction } from 'i18next';
import type { Schemas } from '../types/api';
import {
  countDaysUntil,
  formatCalendarDate,
  formatMonthAndDay,
} from './formatDates';
import { WHOLE_YEAR_PERIOD } from './taxSlips';

type TaxSlip = Schemas['TaxSlip'];
type FiscalPeriod = Pick<TaxSlip, 'fiscalYear' | 'period'>;

const REIWA_BASE_YEAR = 2018;
const DAYS_PER_YEAR = 365;

export function formatTaxType(t: TFunction, slip: TaxSlip): string {
  return slip.includesCityPlanningTax
    ? t('tax.types.fixedPropertyWithCityPlanning')
    : t(`tax.types.${slip.taxType}`);
}

function formatPeriod(t: TFunction, { period }: FiscalPeriod): string {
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

/** Fits a row of a list. It names the period unless the tax is a vehicle's, which has only one. */
export function formatShortTaxTitle(t: TFunction, slip: TaxSlip): string {
  const taxType = slip.includesCityPlanningTax
    ? t('tax.shortTypes.fixedPropertyWithCityPlanning')
    : t(`tax.shortTypes.${slip.taxType}`);
  return slip.taxType === 'automobile' || slip.taxType === 'lightVehicle'
    ? taxType
    : `${taxType} ${formatPeriod(t, slip)}`;
}

export function formatFiscalPeriod(t: TFunction, slip: FiscalPeriod): string {
  const fiscalYear = t('tax.fiscalYear', {
    year: slip.fiscalYear,
    reiwaYear: slip.fiscalYear - REIWA_BASE_YEAR,
  });
  return `${fiscalYear} ${formatPeriod(t, slip)}`;
}

/** Omits the year of a date within the next twelve months. */
export function formatDueDate(t: TFunction, dueDate: string): string {
  const dayCount = countDaysUntil(dueDate);
  return t('tax.due.date', {
    date:
      dayCount >= 0 && dayCount < DAYS_PER_YEAR
        ? formatMonthAndDay(t, dueDate)
        : formatCalendarDate(t, dueDate),
  });
}

function formatRemainingDays(t: TFunction, dayCount: number): string {
  if (dayCount < 0) {
    return t('tax.due.past');
  }
  if (dayCount === 0) {
    return t('tax.due.today');
  }
  return dayCount === 1
    ? t('tax.due.tomorrow')
    : t('tax.due.remainingDays', { dayCount });
}

/** Returns the due date and the days that remain until it. */
export function describeDueDate(t: TFunction, dueDate: string): string {
  return `${formatDueDate(t, dueDate)} · ${formatRemainingDays(t, countDaysUntil(dueDate))}`;
}
