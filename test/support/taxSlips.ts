import { screen } from '@testing-library/react-native';
import { createSavedTaxSlip } from '../../dev/api/factories';
import { pressControl } from './controls';

/** Returns a ¥32,000 slip of one fixed property tax bill. Period 0 is the whole year. */
export function createPropertySlip(period: number, dueDate: string) {
  return createSavedTaxSlip({
    taxType: 'fixedProperty',
    period: `0${period}`,
    amountYen: 32_000,
    dueDate,
  });
}

export function querySlip(name: RegExp) {
  return screen.queryByRole('checkbox', { name });
}

export function toggleSlip(name: RegExp): Promise<void> {
  return pressControl('checkbox', name);
}
