import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/requestValidator.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createApiClient, createUser } from '../support/clients.js';
import { createImage, postKycForm } from '../support/kyc.js';
import {
  advanceClock,
  listMessages,
  runServerJobs,
} from '../support/sandbox.js';
import {
  getWrongCode,
  NEW_PIN,
  postSmsCode,
  postSmsStart,
  requestSmsCode,
  WRONG_PIN,
} from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { useTestServer } from '../support/testServer.js';
import { WRITE_CASES } from './writeCases/index.js';

useTestServer();

const { paths } = parse(readFileSync(OPENAPI_PATH, 'utf8'));

const writeOperationIds = Object.values(paths).flatMap((pathItem) =>
  ['post', 'put', 'patch', 'delete'].flatMap(
    (method) => pathItem[method]?.operationId ?? []
  )
);

let user;
let idempotencyKey;

beforeEach(async () => {
  user = await createUser();
  idempotencyKey = randomUUID();
});

function sendWithKey(request) {
  return request.set('Idempotency-Key', idempotencyKey);
}

function putPin(pin = user.pin) {
  return sendWithKey(user.api.put('/me/pin')).send({ pin, newPin: NEW_PIN });
}

function postBiometrics({ api, pin } = user) {
  return sendWithKey(api.post('/me/biometrics')).send({ pin });
}

/** Leaves out the stored responses, and the sandbox, which saves its state in the background. */
async function computeTableChecksums() {
  const tables = await selectStoredRows(
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = DATABASE() AND table_name NOT REGEXP '^(idempotent_requests|sandbox_)'`
  );
  return selectStoredRows(
    `CHECKSUM TABLE ${tables.map(({ name }) => name).join()}`
  );
}

describe('the repeat of a write that succeeded', () => {
  it.each(writeOperationIds)(
    'gets the same response from %s, and changes nothing',
    async (operationId) => {
      expect(WRITE_CASES).toHaveProperty(operationId);
      const createRequest = await WRITE_CASES[operationId](user);
      const firstResponse = await sendWithKey(createRequest());
      const expectedChecksums = await computeTableChecksums();

      const response = await sendWithKey(createRequest());

      expect(response.ok, response.text).toBe(true);
      expect(response.body).toEqual(firstResponse.body);
      expect(await computeTableChecksums()).toEqual(expectedChecksums);
    }
  );

  it('waits for the first request if that is still running', async () => {
    const responses = await Promise.all([putPin(), putPin(), putPin()]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  });

  it('is refused after the session has ended', async () => {
    await postBiometrics().expect(201);
    await user.api.post('/auth/sign-out').expect(204);

    expect((await postBiometrics()).status).toBe(401);
  });

  it('sends a new SMS once the first code has expired', async () => {
    await sendWithKey(postSmsStart(user.phone)).expect(200);
    advanceClock(5 * MINUTE_MS);

    await sendWithKey(postSmsStart(user.phone)).expect(200);

    expect(await listMessages(user.phone)).toHaveLength(2);
  });

  it('returns no token that has passed its PIN step', async () => {
    const code = await requestSmsCode(user.phone);
    const { body } = await sendWithKey(postSmsCode(user.phone, code));
    await createApiClient(body.token)
      .post('/auth/pin/verify')
      .send({ pin: user.pin })
      .expect(200);

    const response = await sendWithKey(postSmsCode(user.phone, code));

    expect(response.body.code).toBe('CODE_EXPIRED');
  });
});

describe('a used idempotency key', () => {
  it('counts the same wrong PIN each time', async () => {
    await putPin(WRONG_PIN);

    const response = await putPin(WRONG_PIN);

    expect(response.body.remainingAttemptCount).toBe(3);
  });

  it('counts a wrong PIN after a success', async () => {
    await putPin().expect(204);

    const response = await putPin(WRONG_PIN);

    expect(response.body.remainingAttemptCount).toBe(4);
  });

  it('counts the same wrong code each time', async () => {
    const wrongCode = getWrongCode(await requestSmsCode(user.phone));
    await sendWithKey(postSmsCode(user.phone, wrongCode));

    const response = await sendWithKey(postSmsCode(user.phone, wrongCode));

    expect(response.body.remainingAttemptCount).toBe(1);
  });

  it('loses its response after one wrong guess at a used code', async () => {
    const code = await requestSmsCode(user.phone);
    await sendWithKey(postSmsCode(user.phone, code)).expect(200);
    await sendWithKey(postSmsCode(user.phone, getWrongCode(code)));

    const response = await sendWithKey(postSmsCode(user.phone, code));

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it.each([
    ['field', async () => ({ fullNameKana: 'ササキ ショウコ' })],
    [
      'photo',
      async () => ({ selfieImage: await createImage(400).jpeg().toBuffer() }),
    ],
  ])(
    'does not report an identity case with a corrected %s as received',
    async (_description, createCorrection) => {
      const { api } = await createUser({ kycStatus: 'none' });
      await sendWithKey(postKycForm(api, '/kyc')).expect(201);

      const response = await sendWithKey(
        postKycForm(api, '/kyc', await createCorrection())
      );

      expect(response.body.code).toBe('KYC_ALREADY_SUBMITTED');
    }
  );

  it("gives another user nothing of the first user's response", async () => {
    const { body } = await postBiometrics().expect(201);

    const response = await postBiometrics(await createUser()).expect(201);

    expect(response.body).not.toEqual(body);
  });
});

describe('a stored response', () => {
  it('holds no secret in clear', async () => {
    const { body } = await postBiometrics().expect(201);

    const rows = await selectStoredRows('SELECT * FROM idempotent_requests');

    expect(rows).not.toEqual([]);
    expect(rows.flatMap(Object.values).join()).not.toMatch(
      new RegExp(`${body.biometricSecret}|${user.token}|\\b${user.pin}\\b`)
    );
  });

  it('is purged after a day', async () => {
    await postBiometrics().expect(201);
    advanceClock(DAY_MS);

    await runServerJobs();

    expect(await selectStoredRows('SELECT * FROM idempotent_requests')).toEqual(
      []
    );
  });
});
