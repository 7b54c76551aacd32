import { beforeAll, describe, expect, it } from 'vitest';
import { ROLES } from '../../src/types/role.js';
import { createUser } from '../support/clients.js';
import { createSignedInOperator, postForm } from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';

useConsoleServer();

const clients = {};

beforeAll(async () => {
  for (const role of ROLES) {
    clients[role] = (await createSignedInOperator(role)).client;
  }
});

async function findLowestPermittedRole(sendRequest) {
  for (const role of ROLES) {
    if ((await sendRequest(clients[role])).status !== 403) {
      return role;
    }
  }
}

describe('the lowest role', () => {
  it.each([
    ['/users', 'support'],
    ['/statements', 'support'],
    ['/kyc-cases/id/images/selfieImage', 'reviewer'],
    ['/KYC-cases', 'reviewer'],
    ['/audit-log', 'administrator'],
  ])('that may open %s is %s', async (path, expectedRole) => {
    expect(await findLowestPermittedRole((client) => client.get(path))).toBe(
      expectedRole
    );
  });

  it.each([
    ['/users/id/suspend', 'support'],
    ['/claims/id/answer', 'support'],
    ['/discrepancies/id/resolve', 'support'],
    ['/users/id/restore', 'reviewer'],
    ['/users/id/move-phone', 'reviewer'],
    ['/transactions/id/approve', 'reviewer'],
    ['/kyc-cases/id/approve', 'reviewer'],
    ['/discrepancies/id/adopt', 'administrator'],
    ['/merchants/code/api-key', 'administrator'],
    ['/announcements/new', 'administrator'],
  ])('that may post to %s is %s', async (path, expectedRole) => {
    expect(
      await findLowestPermittedRole((client) => postForm(client, path))
    ).toBe(expectedRole);
  });
});

it('a page offers only the actions of the role', async () => {
  const { userId } = await createUser();

  const { text } = await clients.support.get(`/users/${userId}`);

  expect(text.match(/(?<=action="\/users\/[^/]+\/)[\w-]+/g)).toEqual([
    'suspend',
  ]);
});

it('a page links only to the pages of the role', async () => {
  const { userId } = await createUser();

  const { text } = await clients.support.get(`/users/${userId}`);

  expect(text).not.toMatch(/href="\/(kyc-cases|audit-log)/);
});
