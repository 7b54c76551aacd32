import { screen } from '@testing-library/react-native';
import { createPayment } from '../../dev/api/factories';
import type { Transaction } from '../../src/types/api';
import { groupDigits } from '../../src/utils/formatNumbers';
import { api } from './app';
import { enterPin, pressButton } from './controls';

export async function openShowCode(): Promise<void> {
  await pressButton('Show Code');
  await enterPin();
}

/** Returns the index of the displayed code among the issued ones, or -1 if none is displayed. */
export function getDisplayedCodeIndex(): number {
  return api.state.presentCodes.findIndex(({ token }) =>
    screen.queryByText(groupDigits(token))
  );
}

export function chargeFirstCode(
  overrides?: Parameters<typeof createPayment>[0]
): Transaction {
  const presentCodeId = api.state.presentCodes[0]?.id;
  const charge = createPayment({
    mode: 'present',
    presentCodeId,
    ...overrides,
  });
  api.state.transactions.unshift(charge);
  return charge;
}
