import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { createPayment } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import { advanceTime, api, launchSignedIn, pressButton } from '../support';

const RETRY_DURATION_MS = 10_000;

describe('when neither the accounts nor History load', () => {
  const payment = createPayment();

  beforeEach(async () => {
    const serverError = createRefusal('INTERNAL_ERROR', { status: 500 });
    api.state.transactions = [payment];
    api.setFault('GET /accounts', serverError);
    api.setFault('GET /history', serverError);
    await launchSignedIn();
    await advanceTime(RETRY_DURATION_MS);
  });

  test('Home shows one error', () => {
    expect(screen.getAllByText(en.common.loadFailed)).toHaveLength(1);
  });

  test('its retry also loads the recent transactions', async () => {
    api.clearFault('GET /accounts');
    api.clearFault('GET /history');

    await pressButton(en.common.retry);

    expect(screen.getByText(payment.storeName)).toBeOnTheScreen();
  });
});
