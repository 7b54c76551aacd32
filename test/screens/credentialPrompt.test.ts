import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createPayment } from '../../dev/api/factories';
import type { BiometricResult } from '../../src/services/BiometricService';
import {
  api,
  enterPin,
  launchSignedIn,
  openAppLink,
  pressButton,
  queryHeading,
  restartApp,
  runAndFlush,
  services,
  setAppState,
  startPayment,
} from '../support';

describe('a biometric prompt', () => {
  beforeEach(() => launchSignedIn({ hasBiometrics: true }));

  test('does not start in the background', async () => {
    const readSecret = jest.spyOn(services.biometrics, 'readSecret');
    await setAppState('background');

    await pressButton('Show Code');

    expect(readSecret).not.toHaveBeenCalled();
  });

  test('starts when the app becomes active', async () => {
    await setAppState('background');
    await pressButton('Show Code');
    const readSecret = jest.spyOn(services.biometrics, 'readSecret');

    await setAppState('active');

    expect(readSecret).toHaveBeenCalledTimes(1);
  });

  describe('that has not returned', () => {
    let resolveCheck: (result: BiometricResult) => void;

    function completeCheck(): Promise<void> {
      return runAndFlush(() =>
        resolveCheck({ status: 'verified', secret: api.state.biometricSecret })
      );
    }

    beforeEach(async () => {
      services.biometrics.readSecret = () =>
        new Promise((resolve) => {
          resolveCheck = resolve;
        });
      await startPayment();
    });

    test('leaves the PIN usable', async () => {
      await enterPin();

      expect(queryHeading('Payment Complete')).toBeOnTheScreen();
    });

    test('does not pay again after the PIN has paid', async () => {
      await enterPin();

      await completeCheck();

      expect(api.listRequests('POST /payments')).toHaveLength(1);
    });

    test('does not pay after its sheet was closed', async () => {
      await pressButton('Close');

      await completeCheck();

      expect(api.listRequests('POST /payments')).toHaveLength(0);
    });
  });
});

describe('a link that opens another screen', () => {
  beforeEach(() => launchSignedIn());

  test("closes a payment's sheet", async () => {
    await startPayment();

    await openAppLink('jikapay://kyc');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test("closes the sheet of another transaction's detail", async () => {
    const held = createPayment({ status: 'pending', isUnderReview: true });
    api.state.transactions = [held, { ...held, id: 'other' }];
    await restartApp();
    await openAppLink(`jikapay://transactions/${held.id}`);
    await pressButton('Cancel this transaction');

    await openAppLink('jikapay://transactions/other');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test("stays open when it closes Show Code's sheet", async () => {
    await pressButton('Show Code');

    await openAppLink('jikapay://account-links/link');

    expect(queryHeading('Waiting for your bank')).toBeOnTheScreen();
  });
});
