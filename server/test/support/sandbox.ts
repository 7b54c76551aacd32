import supertest from 'supertest';
import { executeDueInstructions } from '../../dev/sandbox/submissions.js';
import { deliverWebhooks } from '../../dev/sandbox/webhooks.js';
import { JOBS } from '../../src/jobs/index.js';
import { server } from './testServer.js';

export async function postSandbox(path: string, body: object) {
  const response = await supertest(server.sandbox.url)
    .post(`/sandbox${path}`)
    .send(body)
    .expect(200);
  return response.body;
}

async function listSandboxItems(path: string, query: object) {
  const response = await supertest(server.sandbox.url)
    .get(`/sandbox${path}`)
    .query(query)
    .expect(200);
  return response.body.items;
}

export function listLedgerEntries(accountId: string) {
  return listSandboxItems('/ledger', { accountId });
}

/** Newest first. */
export function listMessages(recipient: string) {
  return listSandboxItems('/messages', { recipient });
}

export function advanceClock(durationMs: number) {
  server.sandbox.clock.advance(durationMs);
}

/** Runs each of the server's jobs once. */
export async function runServerJobs() {
  for (const job of JOBS) {
    await job.run(server.dependencies);
  }
}

/** Executes the sandbox's due instructions and delivers its webhooks. */
export async function runSandboxJobs() {
  await executeDueInstructions(server.sandbox);
  await deliverWebhooks(server.sandbox);
}
