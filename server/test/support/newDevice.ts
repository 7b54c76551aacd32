import { randomUUID } from 'node:crypto';
import { createApiClient } from './clients.js';
import { listMessages } from './sandbox.js';

/** Signs `user` in on a device with an unseen id, and enrolls biometrics there. */
export async function switchToNewDevice(user) {
  const { phone, pin } = user;
  await createApiClient().post('/auth/sms/start').send({ phone }).expect(200);
  const [message] = await listMessages(phone);
  const [code] = message.text.match(/\d{6}/);
  const { body: signIn } = await createApiClient()
    .post('/auth/sms/verify')
    .send({ phone, code, deviceId: randomUUID() })
    .expect(200);
  const api = createApiClient(signIn.token);
  await api.post('/auth/pin/verify').send({ pin }).expect(200);
  const { body: enrollment } = await api
    .post('/me/biometrics')
    .send({ pin })
    .expect(201);
  return { ...user, ...enrollment, token: signIn.token, api };
}
