import { runAndFlush, services } from './app';
import {
  enterPin,
  fillField,
  openTab,
  pressButton,
  pressKeys,
  selectOption,
} from './controls';

// The app reads only the prefix of a payload, and the fake API none of it.
export const MERCHANT_QR_PAYLOAD = '000201010211';
export const TAX_SLIP_QR_PAYLOAD = '00020101021227960005138000183';

/** Reports the code in 30 consecutive frames, as a real scanner does. */
export function scanCode(qrPayload: string): Promise<void> {
  return runAndFlush(() => {
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
      services.camera.emitScan(qrPayload);
    }
  });
}

export async function scanMerchantCode(): Promise<void> {
  await pressButton('Scan');
  await scanCode(MERCHANT_QR_PAYLOAD);
}

/** Goes from Home to the credential check of a ¥1,200 payment. */
export async function startPayment(): Promise<void> {
  await scanMerchantCode();
  await pressKeys('1200');
  await pressButton('Pay');
}

export async function submitPayment(): Promise<void> {
  await startPayment();
  await enterPin();
}

export async function lookUpAlias(): Promise<void> {
  await pressButton('Send');
  await fillField('Mobile number or e-mail address', 'hanako@example.com');
  await pressButton('Look up recipient');
}

/** Goes from Home to the Confirm step of a ¥5,000 transfer. */
export async function openTransferConfirmation(): Promise<void> {
  await lookUpAlias();
  await pressButton('Yes, enter amount');
  await pressKeys('5000');
  await pressButton('Confirm');
}

export async function submitTransfer(): Promise<void> {
  await openTransferConfirmation();
  await pressButton('Send money');
  await enterPin();
}

export async function scanTaxSlip(): Promise<void> {
  await pressButton('Pay Tax');
  await scanCode(TAX_SLIP_QR_PAYLOAD);
}

export async function submitTaxPayment(): Promise<void> {
  await scanTaxSlip();
  await pressButton('Pay tax');
  await enterPin();
}

export async function selectSecondAccount(): Promise<void> {
  await pressButton(/Everyday/);
  await selectOption(/Travel/);
}

export async function openSetting(name: string | RegExp): Promise<void> {
  await openTab('Settings');
  await pressButton(name);
}

export async function signOut(): Promise<void> {
  await openSetting('Sign out');
  await pressButton('Sign out');
}

export async function requestSmsCode(): Promise<void> {
  await fillField('Mobile number', '09011110001');
  await pressButton('Send me a code');
}

export async function verifyPhone(): Promise<void> {
  await requestSmsCode();
  await fillField('Verification code', '135790');
}

export async function signIn(): Promise<void> {
  await verifyPhone();
  await enterPin();
  await pressButton('Not now');
}
