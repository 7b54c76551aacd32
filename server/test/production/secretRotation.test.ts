import { randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateSecret } from '../../src/crypto.js';
import { ENCRYPTED_COLUMNS } from '../../src/db/encryptedColumns.js';
import {
  getAccount,
  updateAccount,
} from '../../src/modules/accounts/repository.js';
import { applyPrimarySecrets } from '../../src/secretRotation.js';
import { linkAccount, postAccountLink } from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { runWithLockedUser } from '../support/locks.js';
import {
  NEW_PIN,
  postSmsCode,
  requestSmsCode,
  WRONG_PIN,
} from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';
import { createPresentCode, postCharge } from '../support/transactions.js';

useTestServer();

const SECRET_NAMES = ['ENCRYPTION_KEY', 'HMAC_KEY', 'PIN_HASH_SECRET'];

let user;
let merchant;

/** Makes new secrets primary, and the former ones secondary. */
function rotateSecrets() {
  const { config } = server.dependencies;
  for (const name of SECRET_NAMES) {
    config[`${name}_SECONDARY`] = config[name];
    config[name] =
      name === 'ENCRYPTION_KEY' ? randomBytes(32) : generateSecret();
  }
}

async function finishRotation() {
  await applyPrimarySecrets(server.dependencies);
  for (const name of SECRET_NAMES) {
    server.dependencies.config[`${name}_SECONDARY`] = undefined;
  }
}

function postPin() {
  return user.api.post('/me/pin/verify').send({ pin: user.pin });
}

beforeEach(async () => {
  await finishRotation();
  server.sandbox.dependencies.config = server.dependencies.config;
  user = await createUser();
  merchant = await createMerchant();
});

describe('while the former secrets are secondary', () => {
  it('pays with a stored PIN and bank token', async () => {
    rotateSecrets();

    const response = await postPayment(user, merchant, { pin: user.pin });

    expect(response.body.status).toBe('completed');
  });

  it('accepts concurrent entries of a PIN that is being rehashed', async () => {
    rotateSecrets();

    expect(countResponses(await runConcurrently(4, postPin))).toEqual({
      204: 4,
    });
  });

  it('refuses a wrong PIN', async () => {
    rotateSecrets();

    const response = await postPayment(user, merchant, { pin: WRONG_PIN });

    expect(response.body.code).toBe('PIN_INCORRECT');
  });

  it('charges an open present code', async () => {
    const code = await createPresentCode(user);
    rotateSecrets();

    expect((await postCharge(merchant, code)).body.status).toBe('completed');
  });

  it('accepts an SMS code that was sent before', async () => {
    const code = await requestSmsCode(user.phone);
    rotateSecrets();

    expect((await postSmsCode(user.phone, code)).status).toBe(200);
  });

  it('replays a write that was made before', async () => {
    function putPin() {
      return user.api
        .put('/me/pin')
        .set('Idempotency-Key', 'pin-change')
        .send({ pin: user.pin, newPin: NEW_PIN });
    }
    await putPin().expect(204);
    rotateSecrets();

    expect((await putPin()).status).toBe(204);
  });

  it('counts one PIN fewer after it is entered', async () => {
    rotateSecrets();
    const before = await applyPrimarySecrets(server.dependencies);

    await postPin();

    expect(await applyPrimarySecrets(server.dependencies)).toEqual({
      reencryptedCount: 0,
      fingerprintCount: 0,
      outdatedPinCount: before.outdatedPinCount - 1,
    });
  });
});

describe('after the former secrets are removed', () => {
  it('pays with a re-encrypted bank token', async () => {
    rotateSecrets();
    await finishRotation();

    expect((await postPayment(user, merchant)).body.status).toBe('completed');
  });

  it('pays from an account that was renamed during its re-encryption', async () => {
    rotateSecrets();
    await runWithLockedUser(user, async (connection) => {
      const account = await getAccount(connection, user.accountId);
      await finishRotation();
      await updateAccount(connection, account, { nickname: '生活費' });
    });

    expect((await postPayment(user, merchant)).body.status).toBe('completed');
  });

  it('recognizes an account that is already linked', async () => {
    await linkAccount(user, { accountNumber: '7654321' });
    rotateSecrets();
    await finishRotation();

    const response = await postAccountLink(user, { accountNumber: '7654321' });

    expect(response.body.code).toBe('ACCOUNT_ALREADY_LINKED');
  });

  it('accepts a PIN that was entered during the rotation', async () => {
    rotateSecrets();
    await postPin();
    await finishRotation();

    expect((await postPin()).status).toBe(204);
  });

  it('asks for a reset of a PIN that was not entered', async () => {
    rotateSecrets();
    await finishRotation();

    expect((await postPin()).body.code).toBe('PIN_RESET_REQUIRED');
  });
});

it('ENCRYPTED_COLUMNS lists every encrypted column of the schema', async () => {
  const columns = await selectStoredRows(
    `SELECT CONCAT(table_name, '.', column_name) AS name FROM information_schema.columns
     WHERE table_schema = DATABASE() AND column_name LIKE 'encrypted%'`
  );

  expect(
    new Set(ENCRYPTED_COLUMNS.map(({ table, column }) => `${table}.${column}`))
  ).toEqual(new Set(columns.map(({ name }) => name)));
});
