import type { TFunction } from 'i18next';
import { object, string } from 'yup';
import type { HistoryFilter } from '../../../types/api';
import { getJapanMonth } from '../../../utils/formatDates';
import { validateValues, type FieldErrors } from '../../../utils/validation';
import {
  getPeriodRange,
  parseTypedDate,
  type DateRange,
  type PeriodUnit,
} from './periods';

export interface ExportValues {
  unit: PeriodUnit | 'range';
  month: string;
  year: string;
  /** The dates of a range, as typed. */
  from?: string;
  to?: string;
  accountId?: string;
}

/** Starts from the month and the account that History shows. */
export function getInitialExportValues(
  filter: HistoryFilter,
  today: string
): ExportValues {
  const month = filter.month ?? getJapanMonth(today);
  return {
    unit: 'month',
    month,
    year: month.slice(0, 4),
    from: `${month}-01`.replaceAll('-', '/'),
    to: today.replaceAll('-', '/'),
    accountId: filter.accountId,
  };
}

/** A typed date that is invalid becomes an empty string. */
export function getExportRange(values: ExportValues): DateRange {
  return values.unit === 'range'
    ? {
        from: parseTypedDate(values.from) ?? '',
        to: parseTypedDate(values.to) ?? '',
      }
    : getPeriodRange(values[values.unit], values.unit);
}

export function validateExportValues(
  t: TFunction,
  values: ExportValues
): FieldErrors {
  const range = getExportRange(values);
  const dateSchema = string().required(t('history.export.invalidDate'));
  const schema = object({
    from: dateSchema,
    to: dateSchema.test(
      'order',
      t('history.export.reversedRange'),
      (to) => !to || range.from <= to
    ),
  });
  return validateValues(schema, range);
}
