import { screen } from '@testing-library/react-native';
import { createKycCase } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import type { Schemas } from '../../src/types/api';
import {
  advanceTime,
  api,
  completeApplicantStep,
  completePhotoStep,
  emitPushEvent,
  fillField,
  fillIdentityCase,
  getButton,
  launchSignedIn,
  openApplicantStep,
  pressButton,
  queryAlert,
  queryHeading,
  setConnected,
} from '../support';

function setKycStatus(
  status: Schemas['KycCase']['status'],
  overrides?: Partial<Schemas['KycCase']>
): void {
  api.state.user.kycStatus = status;
  api.state.kycCase = createKycCase({ status, ...overrides });
}

beforeEach(() => {
  api.state.accounts = [];
});

describe('the form', () => {
  beforeEach(async () => {
    api.state.user.kycStatus = 'none';
    await launchSignedIn();
    await pressButton('Verify my identity');
  });

  test('marks each empty field', async () => {
    await pressButton('Start verification');
    await openApplicantStep();

    await pressButton('Next');

    expect(
      screen.getAllByRole('alert', { name: en.errors.FIELD_REQUIRED })
    ).toHaveLength(5);
  });

  test.each([
    ["Driver's license", 'Back of ID'],
    ['Driving history certificate', 'Back of ID'],
    ['Special permanent resident certificate', 'Back of ID'],
    ['My Number card', 'Selfie'],
  ])(
    'follows the front and the edge of a %s with "%s"',
    async (documentName, expectedTitle) => {
      await pressButton('Start verification');
      await openApplicantStep(documentName);
      await completeApplicantStep();

      await completePhotoStep();
      await completePhotoStep();

      expect(queryHeading(expectedTitle)).toBeOnTheScreen();
    }
  );

  test('returns to the camera for a retake', async () => {
    await pressButton('Start verification');
    await openApplicantStep();
    await completeApplicantStep();
    await pressButton('Take photo');

    await pressButton('Retake');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('keeps the typed details on going back a step', async () => {
    await pressButton('Start verification');
    await openApplicantStep();
    await fillField('Full name', '山田 太郎');

    await pressButton('Back');
    await pressButton('Next');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('山田 太郎');
  });

  test('is discarded after a confirmation', async () => {
    await pressButton('Start verification');
    await openApplicantStep();
    await fillField('Full name', '山田 太郎');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Leave');

    expect(queryHeading('Verify your identity')).toBeOnTheScreen();
  });

  test('completes an upload that takes over 30 s', async () => {
    api.setFault('POST /kyc', { mode: 'delay', delayMs: 45_000 });
    await fillIdentityCase();

    await pressButton('Submit');
    await advanceTime(45_000);

    expect(queryHeading('Identity verification in progress')).toBeOnTheScreen();
  });

  test('can be submitted again after a failed upload', async () => {
    await fillIdentityCase();
    await setConnected(false);
    await pressButton('Submit');
    await setConnected(true);

    await pressButton('Submit');

    expect(queryHeading('Identity verification in progress')).toBeOnTheScreen();
  });
});

describe('a pending case', () => {
  beforeEach(async () => {
    setKycStatus('pending');
    await launchSignedIn();
  });

  test.each(['Scan', 'Show Code', 'Send', 'Pay Tax'])(
    'blocks %s and says why',
    async (name) => {
      await pressButton(name);

      expect(
        screen.getByLabelText('Identity verification in progress')
      ).toBeOnTheScreen();
    }
  );

  test('leads to the first link when its approval is pushed', async () => {
    setKycStatus('approved');

    await emitPushEvent('kycApproved');

    expect(getButton('Link your first bank account')).toBeEnabled();
  });
});

describe('a rejected case', () => {
  beforeEach(async () => {
    setKycStatus('rejected', {
      rejectReason: 'The photo is blurred',
      applicant: {
        fullName: '山田 太郎',
        fullNameKana: 'ヤマダ タロウ',
        birthDate: '1990-04-05',
        postalCode: '1000001',
        address: '東京都千代田区千代田1-1',
      },
    });
    await launchSignedIn();
    await pressButton('See why');
  });

  test('shows the reason', () => {
    expect(queryAlert('The photo is blurred')).toBeOnTheScreen();
  });

  test('prefills the resubmission', async () => {
    await pressButton('Submit again');
    await openApplicantStep();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('山田 太郎');
  });
});
