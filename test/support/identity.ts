import { FakeIdentityCard } from '../../dev/fakes/FakeIdentityCard';
import type { FakeCard } from '../../dev/fakes/FakeNfcService';
import { runAndFlush, services } from './app';
import { fillField, pressButton, queryHeading, selectOption } from './controls';

export const CARD_PASSWORD = 'CARD2027';

export function createIdentityCard(options = {}): FakeIdentityCard {
  return new FakeIdentityCard({
    certificate: 'MIIAAQA=',
    password: CARD_PASSWORD,
    signDigestInfo: async (digestInfo) => digestInfo,
    ...options,
  });
}

export function presentCard(
  card: FakeCard = createIdentityCard()
): Promise<void> {
  return runAndFlush(() => services.nfc.presentCard(card));
}

export async function submitCardPassword(
  password = CARD_PASSWORD
): Promise<void> {
  await fillField('Signing password', password);
  await pressButton('Read card');
}

export async function fillDeclaration(): Promise<void> {
  await pressButton(/^Occupation:/);
  await selectOption('Company employee');
  await pressButton(/^Main use:/);
  await selectOption('Living expenses');
  await selectOption('No');
}

/** Starts on the choice of method. A sign-up also passes its declaration. */
export async function openApplicantStep(
  documentName = 'My Number card'
): Promise<void> {
  await selectOption(new RegExp(`^${documentName}`));
  await pressButton('Next');
  if (queryHeading('Occupation and purpose')) {
    await fillDeclaration();
    await pressButton('Next');
  }
}

export async function completeApplicantStep(): Promise<void> {
  await fillField('Full name', '山田 太郎');
  await fillField('Name in kana', 'ヤマダ タロウ');
  await fillField('Date of birth', '1990-04-05');
  await fillField('Postal code', '1000001');
  await pressButton('Next');
}

export async function completePhotoStep(): Promise<void> {
  await pressButton('Take photo');
  await pressButton('Use this photo');
}

/** Goes from the start of Identity Verification to its review step, with photos of a My Number card. */
export async function fillIdentityCase(): Promise<void> {
  await pressButton('Start verification');
  await openApplicantStep();
  await completeApplicantStep();
  await completePhotoStep();
  await completePhotoStep();
  await completePhotoStep();
}
