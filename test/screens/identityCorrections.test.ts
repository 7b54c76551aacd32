import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  completeApplicantStep,
  fillField,
  fillIdentityCase,
  launchApp,
  launchSignedIn,
  openApplicantStep,
  pressButton,
  queryAlert,
  queryHeading,
  selectOption,
  verifyPhone,
} from '../support';

function getAddressField() {
  return screen.getByLabelText('Address');
}

async function openIdentityVerification(): Promise<void> {
  api.state.accounts = [];
  api.state.user.kycStatus = 'none';
  await launchSignedIn();
  await pressButton('Verify my identity');
}

describe('a submission after one whose response was lost', () => {
  beforeEach(async () => {
    await openIdentityVerification();
    await fillIdentityCase();
  });

  test('replaces the pending case', async () => {
    await pressButton('Submit');

    expect(api.listRequests('POST /kyc')).toMatchObject([
      { query: { replacesPendingCase: 'true' } },
    ]);
  });

  test('is not shown as received if the first is already approved', async () => {
    api.setFault('POST /kyc', createRefusal('KYC_ALREADY_SUBMITTED'));

    await pressButton('Submit');

    expect(queryAlert(en.errors.KYC_ALREADY_SUBMITTED)).toBeOnTheScreen();
  });
});

describe('the postal code', () => {
  beforeEach(async () => {
    await openIdentityVerification();
    await pressButton('Start verification');
    await openApplicantStep();
  });

  test('fills in the address', async () => {
    await fillField('Postal code', '１００-０００１');

    expect(getAddressField()).toHaveDisplayValue('東京都千代田区千代田');
  });

  test('keeps an address that the user typed first', async () => {
    await fillField('Address', '大阪市北区');

    await fillField('Postal code', '1000001');

    expect(getAddressField()).toHaveDisplayValue('大阪市北区');
  });

  test('replaces the area and keeps the street when it is corrected', async () => {
    await fillField('Postal code', '1000001');
    await fillField('Address', '東京都千代田区千代田1-2-3');

    await fillField('Postal code', '2310005');

    expect(getAddressField()).toHaveDisplayValue('神奈川県横浜市中区本町1-2-3');
  });

  test('replaces the area when it is corrected after going back', async () => {
    await completeApplicantStep();
    await pressButton('Back');

    await fillField('Postal code', '2310005');

    expect(getAddressField()).toHaveDisplayValue('神奈川県横浜市中区本町');
  });

  test('lets the user choose among several areas', async () => {
    await fillField('Postal code', '6180000');

    await selectOption('大阪府三島郡島本町');

    expect(getAddressField()).toHaveDisplayValue('大阪府三島郡島本町');
  });
});

describe('a PIN reset', () => {
  async function openPinReset(): Promise<void> {
    await launchApp();
    await verifyPhone();
    await pressButton('Forgot your PIN?');
  }

  test.each(['pending', 'approved'] as const)(
    'that is %s is not discarded without a question',
    async (status) => {
      api.state.pinReset.status = status;
      await openPinReset();
      await pressButton('Back');

      await pressButton('Close');

      expect(api.listRequests('POST /auth/sign-out')).toEqual([]);
    }
  );

  test('is discarded after the confirmation', async () => {
    api.state.pinReset.status = 'pending';
    await openPinReset();
    await pressButton('Back');
    await pressButton('Close');

    await pressButton('Discard and close');

    expect(api.listRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  test('that was rejected reopens with the typed details', async () => {
    Object.assign(api.state.pinReset, {
      status: 'rejected',
      applicant: { fullName: '山田 太郎' },
    });
    await openPinReset();

    await pressButton('Submit again');
    await openApplicantStep();

    expect(queryHeading('Your details')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('山田 太郎');
  });
});
