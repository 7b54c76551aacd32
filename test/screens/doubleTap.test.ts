import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  api,
  completeApplicantStep,
  getButton,
  launchSignedIn,
  lookUpAlias,
  openApplicantStep,
  openAppLink,
  openSetting,
  PIN,
  pressButton,
  pressKeys,
  runAndFlush,
  scanMerchantCode,
} from '../support';

const POSITION = { pageX: 200, pageY: 780 };
const NEARBY_POSITION = { pageX: 210, pageY: 772 };
const DISTANT_POSITION = { pageX: 200, pageY: 720 };

function tapButton(name: string, nativeEvent = POSITION): Promise<void> {
  const button = getButton(name);
  return runAndFlush(() => fireEvent.press(button, { nativeEvent }));
}

// The guard's state belongs to the process, so it must end with its test.
afterEach(() => advanceTime(1000));

describe('after a tap on Confirm with biometrics on', () => {
  beforeEach(async () => {
    await launchSignedIn({ hasBiometrics: true });
    await lookUpAlias();
    await pressButton('Yes, enter amount');
    await pressKeys('5000');
    await tapButton('Confirm');
  });

  test('a second tap sends no money', async () => {
    await tapButton('Send money', NEARBY_POSITION);

    expect(api.listRequests('POST /transfers')).toHaveLength(0);
  });

  test('a later tap at the same position acts', async () => {
    await advanceTime(400);

    await tapButton('Send money');

    expect(api.listRequests('POST /transfers')).toHaveLength(1);
  });

  test('an immediate tap at another position acts', async () => {
    await tapButton('Send money', DISTANT_POSITION);

    expect(api.listRequests('POST /transfers')).toHaveLength(1);
  });
});

describe('the PIN pad', () => {
  test('takes no digit from a second tap on Pay', async () => {
    await launchSignedIn();
    await scanMerchantCode();
    await pressKeys('1200');
    await tapButton('Pay');

    await tapButton('0');

    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });

  test('takes the same digit twice in quick succession', async () => {
    await launchSignedIn();
    await openSetting('Change PIN');

    await tapButton('7');
    await tapButton('7');

    expect(screen.getByLabelText('2 of 6 digits entered')).toBeOnTheScreen();
  });

  test('passes no second tap on the last digit to the next step', async () => {
    await launchSignedIn();
    await openSetting('Change PIN');
    await pressKeys(PIN.slice(0, -1));
    await tapButton(PIN.slice(-1));

    await tapButton(PIN.slice(-1));

    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });
});

test('a second tap skips no identity step', async () => {
  api.state.user.kycStatus = 'none';
  await launchSignedIn();
  await openAppLink('jikapay://kyc');
  await pressButton('Start verification');
  await openApplicantStep();
  await completeApplicantStep();
  await tapButton('Take photo');

  await tapButton('Use this photo');

  expect(getButton('Use this photo')).toBeOnTheScreen();
});
