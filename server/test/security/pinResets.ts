import { MINUTE_MS } from '../../src/time.js';
import { approveKycCase, postKycForm } from '../support/kyc.js';
import { advanceClock } from '../support/sandbox.js';
import { NEW_PIN, startSignIn } from '../support/signIn.js';

/** Returns the client of the second device, which has submitted a reset case. */
export async function requestPinReset(user) {
  // The cooldown of an earlier SMS code.
  advanceClock(MINUTE_MS);
  const { api } = await startSignIn(user.phone);
  await postKycForm(api, '/auth/pin-reset').expect(201);
  return api;
}

export function postResetCompletion(api) {
  return api.post('/auth/pin-reset/complete').send({ pin: NEW_PIN });
}

/** Returns the user, signed in on the second device with `NEW_PIN`. */
export async function resetPin(user) {
  const api = await requestPinReset(user);
  await approveKycCase(user.userId);
  await postResetCompletion(api).expect(200);
  return { ...user, api, pin: NEW_PIN };
}
