import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { FILE_NOT_FOUND } from '../../dev/fakes/FakeIdentityCard';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  createIdentityCard,
  fillDeclaration,
  fillField,
  launchApp,
  launchSignedIn,
  presentCard,
  pressButton,
  queryAlert,
  queryHeading,
  services,
  submitCardPassword,
  verifyPhone,
} from '../support';

const VERIFICATION_ROUTE = 'POST /kyc/card-verifications';

async function openMethodStep(): Promise<void> {
  api.state.accounts = [];
  api.state.user.kycStatus = 'none';
  await launchSignedIn();
  await pressButton('Verify my identity');
  await pressButton('Start verification');
}

describe('the choice of method', () => {
  test('is open again while photos await a review', async () => {
    api.state.accounts = [];
    api.state.user.kycStatus = 'pending';
    api.state.kycCase.status = 'pending';
    await launchSignedIn();
    await pressButton('View status');

    await pressButton(en.card.skipReview);

    expect(screen.getByText(en.card.methodTitle)).toBeOnTheScreen();
  });

  test('explains a phone without NFC', async () => {
    services.nfc.status = 'unsupported';

    await openMethodStep();

    expect(screen.getByText(en.card.nfcUnsupportedNote)).toBeOnTheScreen();
    expect(screen.queryByText(en.card.methodTitle)).not.toBeOnTheScreen();
  });

  test('offers no document once the photo method has ended', async () => {
    api.state.kycMethods = ['card'];

    await openMethodStep();

    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('a sign-up by card', () => {
  beforeEach(async () => {
    await openMethodStep();
    await pressButton('Next');
    await fillDeclaration();
    await pressButton('Next');
    await fillField('Name in kana', 'ヤマダ タロウ');
  });

  test('is approved without sending the password', async () => {
    await submitCardPassword();

    await presentCard();

    expect(queryHeading('Your identity is verified')).toBeOnTheScreen();
    expect(api.listRequests(VERIFICATION_ROUTE)[0]?.body).toEqual({
      challengeId: expect.any(String),
      certificate: 'MIIAAQA=',
      signature: expect.any(String),
      fullNameKana: 'ヤマダ タロウ',
      declaration: {
        occupation: 'employee',
        purpose: 'livingExpenses',
        nationality: 'JP',
        isForeignPep: false,
      },
    });
  });

  test('refuses a 4-digit PIN before any card is read', async () => {
    await submitCardPassword('1234');

    expect(queryAlert(en.card.invalidPassword)).toBeOnTheScreen();
    expect(services.nfc.isSessionOpen).toBe(false);
  });

  test('shows the attempts left after a wrong password, and never retries', async () => {
    const card = createIdentityCard();
    await submitCardPassword('WRONG1');

    await presentCard(card);
    await presentCard(card);

    expect(screen.getByText(/before the card locks: 4/)).toBeOnTheScreen();
    expect(card.remainingAttemptCount).toBe(4);
  });

  test('keeps the kana and clears a wrong password', async () => {
    await submitCardPassword('WRONG1');
    await presentCard();

    await pressButton('Re-enter the password');

    expect(screen.getByLabelText('Name in kana')).toHaveDisplayValue(
      'ヤマダ タロウ'
    );
    expect(screen.getByLabelText('Signing password')).toHaveDisplayValue('');
  });

  test('uses the last attempt only after asking', async () => {
    const card = createIdentityCard({ remainingAttemptCount: 1 });
    await submitCardPassword();
    await presentCard(card);

    await pressButton('Use the last attempt');
    await presentCard(card);

    expect(queryHeading('Your identity is verified')).toBeOnTheScreen();
  });

  test.each([
    ['The card is locked', createIdentityCard({ remainingAttemptCount: 0 })],
    [
      "That's another kind of card",
      { sendCommand: async () => FILE_NOT_FOUND },
    ],
    [
      "We couldn't read the card",
      { sendCommand: () => Promise.reject(new Error()) },
    ],
  ])('says "%s"', async (expectedTitle, card) => {
    await submitCardPassword();

    await presentCard(card);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['CARD_EXPIRED', 'The certificate has expired'],
    ['CARD_REVOKED', 'The certificate is revoked'],
  ] as const)('explains %s', async (code, expectedTitle) => {
    api.setFault(VERIFICATION_ROUTE, createRefusal(code));
    await submitCardPassword();

    await presentCard();

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('needs no second reading after the verifier was unavailable', async () => {
    api.setFault(
      VERIFICATION_ROUTE,
      createRefusal('GATEWAY_UNAVAILABLE', { status: 503 })
    );
    await submitCardPassword();
    await presentCard();
    await advanceTime(3000);
    api.clearFault(VERIFICATION_ROUTE);

    await pressButton('Try again');

    expect(queryHeading('Your identity is verified')).toBeOnTheScreen();
  });

  test('continues once NFC is turned on', async () => {
    services.nfc.status = 'disabled';
    await submitCardPassword();

    await pressButton('Open NFC settings');
    await pressButton('Try again');

    expect(services.nfc.isSessionOpen).toBe(true);
  });

  test('closes the NFC session on Stop', async () => {
    await submitCardPassword();

    await pressButton('Stop');

    expect(services.nfc.isSessionOpen).toBe(false);
    expect(queryHeading('Before you tap')).toBeOnTheScreen();
  });

  test('opens no NFC session for a challenge that arrives after Stop', async () => {
    api.setFault('POST /kyc/challenges', { mode: 'delay', delayMs: 2000 });
    await submitCardPassword();

    await pressButton('Stop');
    await advanceTime(2000);

    expect(services.nfc.isSessionOpen).toBe(false);
  });
});

test('a card leads from a forgotten PIN straight to the new one', async () => {
  await launchApp();
  await verifyPhone();
  await pressButton('Forgot your PIN?');
  await pressButton('Start verification');
  await pressButton('Next');
  await submitCardPassword();

  await presentCard();

  expect(screen.getByText(en.pin.enterNew)).toBeOnTheScreen();
});
