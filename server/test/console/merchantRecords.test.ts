import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { listMembers } from '../../src/modules/merchants/memberRepository.js';
import { formatMerchantCode } from '../../src/sites/formatters.js';
import {
  generateEmail,
  isSignedIn,
  signInToPortal,
} from '../portal/support/clients.js';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import { server } from '../support/testServer.js';
import {
  createSignedInOperator,
  getLatestAuditEntry,
  postForm,
} from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';
import { getMerchantPath } from './support/merchants.js';

useConsoleServer();

const PROFILE = {
  name: 'ベーカリー表',
  storeName: 'ベーカリー表',
  category: 'grocery',
  postalCode: '101-0047',
  address: '東京都千代田区内神田1-2-3',
};

let operator;
let merchant;
let merchantPath: string;

beforeAll(async () => {
  operator = await createSignedInOperator();
});

beforeEach(async () => {
  merchant = await createMerchant(PROFILE);
  merchantPath = getMerchantPath(merchant);
});

function postAction(path: string, fields = {}) {
  return postForm(operator.client, merchantPath + path, fields);
}

describe('editing a merchant', () => {
  it('changes what a payer of the printed code sees', async () => {
    const changes = { storeName: 'ベーカリー麦', category: 'cafe' };

    await postAction('/edit', { ...PROFILE, ...changes });

    const response = await postPayment(await createUser(), merchant);
    expect(response.body).toMatchObject({ status: 'completed', ...changes });
  });

  it('records the previous value in the audit log', async () => {
    await postAction('/edit', { ...PROFILE, storeName: 'ベーカリー麦' });

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'editMerchant',
      detail: 'ベーカリー表 → ベーカリー麦',
    });
  });

  it('returns the typed values when the postal code is refused', async () => {
    const response = await postAction('/edit', {
      ...PROFILE,
      storeName: 'ベーカリー麦',
      postalCode: '101',
    });

    expect(response.text).toContain('7桁の数字で入力してください');
    expect(response.text).toContain('value="ベーカリー麦"');
  });

  it('lets the search find the new name in another case and width', async () => {
    await postAction('/edit', { ...PROFILE, storeName: 'Ｂａｋｅｒｙ 麦' });

    const response = await operator.client.get('/merchants?query=BAKERY');

    expect(response.text).toContain(merchantPath);
  });
});

describe('the merchant search', () => {
  it('finds a code as the console displays it', async () => {
    const query = formatMerchantCode(merchantPath.replace('/merchants/', ''));

    const response = await operator.client.get('/merchants').query({ query });

    expect(response.text).toContain(merchantPath);
  });
});

describe('reopening a merchant', () => {
  it('makes its printed code payable again', async () => {
    await postAction('/close');

    await postAction('/reopen');

    const response = await postPayment(await createUser(), merchant);
    expect(response.body.status).toBe('completed');
  });
});

describe('a stale merchant page', () => {
  it('does not replace the API key that another operator has issued', async () => {
    const { text: html } = await operator.client.get(merchantPath);
    const [formPath] = /\/merchants\/\d+\/api-key[^"]*/.exec(html);
    const otherOperator = await createSignedInOperator();
    const { text } = await postForm(otherOperator.client, formPath);
    const [apiKey] = /jkp_[\w-]+/.exec(text);

    await postForm(operator.client, formPath);

    const response = await createApiClient(apiKey).get('/merchant/payments');
    expect(response.status).toBe(200);
  });
});

describe('an owner whom an operator invites', () => {
  let owner;

  beforeEach(async () => {
    const email = generateEmail();
    await postAction('/owners', { email });
    owner = await signInToPortal(email);
  });

  it('can sign in to the portal', async () => {
    expect(await isSignedIn(owner)).toBe(true);
  });

  it('is signed out when an operator removes them', async () => {
    const { pool } = server.dependencies;
    const [{ id }] = await listMembers(pool, merchant.merchantId);

    await postAction(`/members/${id}/remove`);

    expect(await isSignedIn(owner)).toBe(false);
  });
});
