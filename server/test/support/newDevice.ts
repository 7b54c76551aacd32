import { signIn } from './signIn.js';

/** Signs `user` in on a second device, and enrolls biometrics there. */
export async function switchToNewDevice(user) {
  const signedInUser = await signIn(user);
  const { body: enrollment } = await signedInUser.api
    .post('/me/biometrics')
    .send({ pin: user.pin })
    .expect(201);
  return { ...signedInUser, ...enrollment };
}
