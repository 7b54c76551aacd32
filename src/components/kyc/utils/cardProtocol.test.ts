import { generateKeyPairSync, privateEncrypt, verify } from 'node:crypto';
import {
  FakeIdentityCard,
  FILE_NOT_FOUND,
  toHex,
} from '../../../../dev/fakes/FakeIdentityCard';
import { signWithCard } from './cardProtocol';

const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});
const REQUEST = {
  message: '本人確認 challenge',
  password: 'ABC123',
  isLastAttemptAllowed: false,
  onProgress: () => undefined,
};
const WRONG_PASSWORD_REQUEST = { ...REQUEST, password: 'XYZ789' };

function createCertificate(contentLength: number): string {
  const header = Buffer.from([0x30, 0x82, 0, 0]);
  header.writeUInt16BE(contentLength, 2);
  const content = Buffer.alloc(contentLength, 'certificate');
  return Buffer.concat([header, content]).toString('base64');
}

function createCard(options = {}): FakeIdentityCard {
  return new FakeIdentityCard({
    certificate: createCertificate(300),
    password: REQUEST.password,
    signDigestInfo: async (digestInfo) => [
      ...privateEncrypt(privateKey, Buffer.from(digestInfo)),
    ],
    ...options,
  });
}

test('returns a SHA-256 signature of the UTF-8 message', async () => {
  const { signature } = await signWithCard(createCard(), REQUEST);

  expect(
    verify(
      'sha256',
      Buffer.from(REQUEST.message),
      publicKey,
      Buffer.from(signature, 'base64')
    )
  ).toBe(true);
});

test.each([256, 257, 1745])(
  'reads a whole certificate with %d content bytes',
  async (contentLength) => {
    const certificate = createCertificate(contentLength);

    const result = await signWithCard(createCard({ certificate }), REQUEST);

    expect(result.certificate).toBe(certificate);
  }
);

test('sends only the commands of the signing certificate', async () => {
  const card = createCard();
  const sendCommand = jest.spyOn(card, 'sendCommand');

  await signWithCard(card, REQUEST);

  expect(sendCommand.mock.calls.map(([command]) => toHex(command))).toEqual([
    '00a4040c0ad392f000260100000001',
    '00a4020c02001b',
    '00200080',
    '0020008006414243313233',
    '00a4020c020001',
    '00b0000004',
    '00b0000400',
    '00b001042c',
    '00a4020c02001a',
    expect.stringMatching(/^802a008033[\da-f]{102}00$/),
  ]);
});

test('uses one attempt for a wrong password', async () => {
  const card = createCard();

  await expect(
    signWithCard(card, WRONG_PASSWORD_REQUEST)
  ).rejects.toMatchObject({
    reason: 'passwordIncorrect',
    remainingAttemptCount: 4,
  });
  expect(card.remainingAttemptCount).toBe(4);
});

test('does not use the last attempt unless it is allowed', async () => {
  const card = createCard({ remainingAttemptCount: 1 });

  await expect(
    signWithCard(card, WRONG_PASSWORD_REQUEST)
  ).rejects.toMatchObject({ reason: 'lastAttempt' });
  expect(card.remainingAttemptCount).toBe(1);
});

test('reports the lock after a wrong last attempt', async () => {
  const card = createCard({ remainingAttemptCount: 1 });
  const request = { ...WRONG_PASSWORD_REQUEST, isLastAttemptAllowed: true };

  await expect(signWithCard(card, request)).rejects.toMatchObject({
    reason: 'locked',
  });
});

test.each([
  ['locked', createCard({ remainingAttemptCount: 0 })],
  ['certificateMissing', createCard({ certificate: '////////' })],
  ['unsupportedCard', { sendCommand: async () => FILE_NOT_FOUND }],
  ['connectionLost', { sendCommand: () => Promise.reject(new Error()) }],
])('fails with reason %s', async (reason, card) => {
  await expect(signWithCard(card, REQUEST)).rejects.toMatchObject({ reason });
});
