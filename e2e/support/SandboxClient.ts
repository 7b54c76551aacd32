import { randomUUID } from 'node:crypto';

async function requestJson(
  url: string,
  { method = 'GET', headers = {}, body }
) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    body: response.status === 204 ? undefined : await response.json(),
  };
}

/** Plays everything outside the phone: banks, store terminals, operators and other devices. */
export class SandboxClient {
  constructor(private readonly urls: { apiUrl: string; sandboxUrl: string }) {}

  async post(path: string, body = {}) {
    const response = await requestJson(
      `${this.urls.sandboxUrl}/sandbox${path}`,
      { method: 'POST', body }
    );
    if (response.status !== 200) {
      throw new Error(`POST /sandbox${path} failed: ${response.body.message}`);
    }
    return response.body;
  }

  async listItems(path: string, query = {}) {
    const response = await requestJson(
      `${this.urls.sandboxUrl}/sandbox${path}?${new URLSearchParams(query)}`,
      {}
    );
    return response.body.items;
  }

  /** Calls the server's API with a session token or a merchant's API key. */
  callApi(bearerToken: string, method: string, path: string, body?: object) {
    const headers = {
      'Authorization': `Bearer ${bearerToken}`,
      'Idempotency-Key': randomUUID(),
    };
    return requestJson(this.urls.apiUrl + path, { method, headers, body });
  }

  createUser(options = {}) {
    return this.post('/users', options);
  }

  createMerchant(options = {}) {
    return this.post('/merchants', options);
  }

  listLedgerEntries(accountId: string) {
    return this.listItems('/ledger', { accountId });
  }

  async readLatestCode(recipient: string) {
    const messages = await this.listItems('/messages', { recipient });
    return messages.map(({ text }) => /\d{6}/.exec(text)?.[0]).find(Boolean);
  }
}
