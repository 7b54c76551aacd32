import { beforeAll, describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/http/requestValidator.js';
import { createSignedInOperator, postForm } from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';

useConsoleServer();

describe('invalid console requests', () => {
  let client;

  beforeAll(async () => {
    ({ client } = await createSignedInOperator());
  });

  it.each([
    '/unknown',
    '/kyc-cases/unknown',
    '/kyc-cases/unknown/images/selfieImage',
    '/transactions/unknown',
    '/users/unknown',
    '/merchants/unknown',
  ])('shows the not-found page for %s', async (path) => {
    const response = await client.get(path);

    expect(response.status).toBe(404);
    expect(response.text).toContain('ページが見つかりません');
  });

  it.each([
    `/kyc-cases/${'x'.repeat(40)}/approve`,
    '/transactions/unknown/approve',
    '/transactions/unknown/inquire',
    '/users/unknown/suspend',
    '/merchants/unknown/api-key',
  ])('answers a POST to %s with 404', async (path) => {
    const response = await postForm(client, path);

    expect(response.status).toBe(404);
  });

  it('refuses a form above the body limit', async () => {
    const response = await postForm(client, '/merchants/new', {
      name: 'x'.repeat(MAX_BODY_BYTES),
    });

    expect(response.status).toBe(413);
  });

  it('shows the first page for a malformed cursor', async () => {
    const response = await client
      .get('/audit-log')
      .query({ cursor: 'malformed' });

    expect(response.status).toBe(200);
  });
});
