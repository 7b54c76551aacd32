import { fireEvent, screen } from '@testing-library/react-native';
import { createKycCase, getTimestamp } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  api,
  enterPin,
  fillDeclaration,
  fillField,
  launchSignedIn,
  MINUTE_MS,
  openAppLink,
  openApplicantStep,
  openSetting,
  PIN,
  presentCard,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  runAndFlush,
  selectOption,
  submitCardPassword,
} from '../support';

async function openProfile(): Promise<void> {
  await launchSignedIn();
  await openSetting(/^Profile/);
}

describe('Profile', () => {
  test('shows the registered details', async () => {
    await openProfile();

    expect(
      screen.getByText(/ヤマダ タロウ\s神奈川県横浜市中区本町1-2-3/)
    ).toBeOnTheScreen();
  });

  test('shows why a change was rejected', async () => {
    api.state.profile.openCase = createKycCase({
      status: 'rejected',
      rejectReason: 'The photo is blurred',
    });

    await openProfile();

    expect(queryAlert(/The photo is blurred/)).toBeOnTheScreen();
  });

  test('opens from a holder mismatch', async () => {
    api.state.accountLink.status = 'holderMismatch';
    await launchSignedIn();
    await openAppLink('jikapay://account-links/link');

    await pressButton('Check my profile');

    expect(queryHeading('Profile')).toBeOnTheScreen();
  });
});

describe('a change of name or address', () => {
  beforeEach(async () => {
    await openProfile();
    await pressButton(/^Name and address/);
    await enterPin();
  });

  test('sends the PIN and the corrected kana with the card', async () => {
    await pressButton('Next');
    await fillField('Name in kana', 'ヤマタ タロウ');
    await submitCardPassword();

    await presentCard();

    expect(
      api.listRequests('POST /me/profile/card-verifications')
    ).toMatchObject([{ body: { pin: PIN, fullNameKana: 'ヤマタ タロウ' } }]);
  });

  test('has no field for the birth date', async () => {
    await openApplicantStep();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('山田 太郎');
    expect(screen.queryByLabelText('Date of birth')).not.toBeOnTheScreen();
  });
});

describe('a change of number', () => {
  test('sends the PIN and the code of the new number', async () => {
    await openProfile();
    await pressButton(/^Mobile number/);
    await enterPin();
    await fillField('New mobile number', '08022223333');
    await pressButton('Send me a code');

    await fillField('Verification code', '135790');

    expect(queryHeading('Your number is changed')).toBeOnTheScreen();
    expect(api.listRequests('PUT /me/phone')).toMatchObject([
      { body: { phone: '08022223333', code: '135790', pin: PIN } },
    ]);
  });

  test('is requested on Home after the number was released', async () => {
    api.state.user.phoneVerified = false;
    await launchSignedIn();

    await pressButton(/Register your new number/);

    expect(queryHeading('Change mobile number')).toBeOnTheScreen();
  });

  test('becomes possible on a new device once the card is read', async () => {
    api.state.user.newDeviceUntil = getTimestamp(60 * MINUTE_MS);
    await openProfile();
    await pressButton(/^Mobile number/);
    await pressButton('About these limits');
    await pressButton('End the limits with my card');
    await submitCardPassword();

    await presentCard();
    await pressButton('Done');

    expect(screen.getByText(en.pin.enterCurrent)).toBeOnTheScreen();
  });
});

describe('a user without a declaration', () => {
  beforeEach(async () => {
    api.state.user.isDeclarationDue = true;
    await launchSignedIn();
    await pressButton(/Tell us your occupation/);
    await fillDeclaration();
  });

  test('is not asked again after answering', async () => {
    await pressButton('Save');

    expect(queryButton('Scan')).toBeOnTheScreen();
    expect(queryButton(/Tell us your occupation/)).not.toBeOnTheScreen();
  });

  test('is asked for the residence period as a foreign national', async () => {
    await pressButton(/^Nationality:/);
    await fillField('Country or region', 'viet');
    await selectOption(/^Viet/);
    await runAndFlush(() => fireEvent.press(screen.getAllByText('No')[0]));

    await pressButton('Save');

    expect(queryAlert(en.errors.FIELD_REQUIRED)).toBeOnTheScreen();
  });
});
