import { beforeEach, describe, expect, it } from 'vitest';
import { SMS_TEXTS } from '../../src/modules/sms/texts.js';
import {
  linkAccount,
  relinkAccount,
  revokeConsent,
} from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  endOutage,
  flushOutbox,
  listDeliveredTexts,
  retryOutbox,
  startOutage,
} from '../support/outbox.js';
import {
  createPhoneAlias,
  findNetworkAliasLinkId,
  listAliases,
  postPhoneAlias,
} from '../support/receiveAliases.js';
import { postSandbox } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let link;

beforeEach(async () => {
  user = await createUser();
  link = await linkAccount(user);
});

function registerPhoneElsewhere() {
  return postSandbox('/external-aliases', {
    aliasValue: user.phone,
    name: 'ベツノ ヒト',
  });
}

function patchAlias(alias, accountId: string) {
  return user.api.patch(`/aliases/${alias.id}`).send({ accountId });
}

describe('POST /aliases', () => {
  it("lists the user's own number as verified", async () => {
    const response = await postPhoneAlias(user);

    expect(response.body.items).toMatchObject([
      {
        kind: 'phone',
        value: user.phone,
        accountId: user.accountId,
        verified: true,
      },
    ]);
  });

  it('registers the chosen account with the transfer network', async () => {
    await postPhoneAlias(user, link.accountId);

    expect(findNetworkAliasLinkId(user.phone)).toBe(link.id);
  });

  it('registers one alias for concurrent requests', async () => {
    const responses = await runConcurrently(4, () => postPhoneAlias(user));

    expect(countResponses(responses)).toEqual({
      201: 1,
      ALIAS_ALREADY_REGISTERED: 3,
    });
  });

  it('refuses a suspended account', async () => {
    await revokeConsent(user.accountId);

    const response = await postPhoneAlias(user);

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });

  it('refuses an alias that is registered elsewhere', async () => {
    await registerPhoneElsewhere();

    const response = await postPhoneAlias(user);

    expect(response.body.code).toBe('ALIAS_REGISTERED_ELSEWHERE');
    expect(await listAliases(user)).toEqual([]);
  });
});

describe('an alias that was created during a network outage', () => {
  let alias;

  beforeEach(async () => {
    startOutage('transfer');
    alias = await createPhoneAlias(user, link.accountId);
    endOutage();
  });

  it('is listed as unverified', () => {
    expect(alias.verified).toBe(false);
  });

  it('is registered after the outage', async () => {
    await retryOutbox();

    expect(await listAliases(user)).toMatchObject([{ verified: true }]);
    expect(findNetworkAliasLinkId(user.phone)).toBe(link.id);
  });

  it('is never registered if the user removes it first', async () => {
    await user.api.delete(`/aliases/${alias.id}`);

    await retryOutbox();

    expect(findNetworkAliasLinkId(user.phone)).toBeUndefined();
  });

  it('is removed with an SMS notice if it is registered elsewhere', async () => {
    await registerPhoneElsewhere();

    await retryOutbox();

    expect(await listAliases(user)).toEqual([]);
    expect(await listDeliveredTexts(user.phone)).toContain(
      SMS_TEXTS.aliasConflict.ja
    );
  });
});

describe('PATCH /aliases/{id}', () => {
  it('points the alias at the new account', async () => {
    const alias = await createPhoneAlias(user);

    await patchAlias(alias, link.accountId);

    expect(findNetworkAliasLinkId(user.phone)).toBe(link.id);
  });

  it('applies the change after a network outage', async () => {
    const alias = await createPhoneAlias(user);
    startOutage('transfer');
    await patchAlias(alias, link.accountId);
    endOutage();

    await retryOutbox();

    expect(findNetworkAliasLinkId(user.phone)).toBe(link.id);
  });

  it('refuses a suspended account', async () => {
    const alias = await createPhoneAlias(user);
    await revokeConsent(link.accountId);

    const response = await patchAlias(alias, link.accountId);

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });
});

describe('DELETE /aliases/{id}', () => {
  it('removes the alias from the list and from the transfer network', async () => {
    const alias = await createPhoneAlias(user);

    await user.api.delete(`/aliases/${alias.id}`);

    expect(await listAliases(user)).toEqual([]);
    expect(findNetworkAliasLinkId(user.phone)).toBeUndefined();
  });

  it('does not undo a registration that follows at once', async () => {
    const alias = await createPhoneAlias(user);
    await user.api.delete(`/aliases/${alias.id}`);
    await createPhoneAlias(user, link.accountId);

    await retryOutbox();

    expect(findNetworkAliasLinkId(user.phone)).toBe(link.id);
  });
});

describe('an alias that was deleted during a network outage', () => {
  let alias;

  beforeEach(async () => {
    alias = await createPhoneAlias(user);
    startOutage('transfer');
    await user.api.delete(`/aliases/${alias.id}`).expect(200);
    endOutage();
  });

  it('is listed as being removed while the network still delivers to it', async () => {
    expect(findNetworkAliasLinkId(user.phone)).toBeDefined();
    expect(await listAliases(user)).toMatchObject([{ isRemoving: true }]);
  });

  it('leaves the list and the network after the outage', async () => {
    await retryOutbox();

    expect(await listAliases(user)).toEqual([]);
    expect(findNetworkAliasLinkId(user.phone)).toBeUndefined();
  });

  it('can be registered again before the network confirms the removal', async () => {
    await createPhoneAlias(user, link.accountId);

    await retryOutbox();

    expect(await listAliases(user)).toMatchObject([{ isRemoving: false }]);
    expect(findNetworkAliasLinkId(user.phone)).toBe(link.id);
  });

  it('cannot move to another account', async () => {
    const response = await patchAlias(alias, link.accountId);

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe("an alias's account", () => {
  it('removes the alias when it is removed', async () => {
    await createPhoneAlias(user, link.accountId);

    await user.api.delete(`/accounts/${link.accountId}`);
    await flushOutbox();

    expect(await listAliases(user)).toEqual([]);
    expect(findNetworkAliasLinkId(user.phone)).toBeUndefined();
  });

  it('keeps the alias when another account is removed', async () => {
    const alias = await createPhoneAlias(user);

    await user.api.delete(`/accounts/${link.accountId}`).expect(200);

    expect(await listAliases(user)).toEqual([alias]);
  });

  it('registers the alias with the new consent when it is relinked', async () => {
    await createPhoneAlias(user);
    await revokeConsent(user.accountId);

    const newLink = await relinkAccount(user, user.accountId);
    await flushOutbox();

    expect(findNetworkAliasLinkId(user.phone)).toBe(newLink.id);
  });
});
