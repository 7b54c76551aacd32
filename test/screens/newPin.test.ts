import { en } from '../../src/i18n/en';
import {
  enterPin,
  launchSignedIn,
  openSetting,
  pressKeys,
  queryAlert,
} from '../support';

beforeEach(async () => {
  await launchSignedIn();
  await openSetting('Change PIN');
  await enterPin();
});

test.each(['111111', '123456', '987654'])(
  'refuses the weak PIN %s at its first entry',
  async (pin) => {
    await pressKeys(pin);

    expect(queryAlert(en.errors.PIN_TOO_WEAK)).toBeOnTheScreen();
  }
);

test('refuses the current PIN at its first entry', async () => {
  await enterPin();

  expect(queryAlert(/different from your current/)).toBeOnTheScreen();
});
