import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createSignedInOperator,
  postForm,
} from '../console/support/clients.js';
import { useConsoleServer } from '../console/support/consoleServer.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';

useConsoleServer();

let operator;
let user;
let payment;

function postClaim(fields = {}, claimant = user) {
  return claimant.api
    .post('/claims')
    .send({ transactionId: payment.id, reason: 'paidTwice', ...fields });
}

beforeAll(async () => {
  operator = await createSignedInOperator();
});

beforeEach(async () => {
  user = await createUser();
  payment = (await postPayment(user, await createMerchant())).body;
});

describe('a report', () => {
  it("keeps its comment's line breaks", async () => {
    const response = await postClaim({ comment: ' 12:00\r\n\n\n12:05 ' });

    expect(response.body.comment).toBe('12:00\n\n12:05');
  });

  it('is refused with a comment of 501 characters', async () => {
    const response = await postClaim({ comment: 'あ'.repeat(501) });

    expect(response.body).toMatchObject({
      code: 'TEXT_TOO_LONG',
      field: 'comment',
    });
  });

  it('that is sent several times is one claim', async () => {
    await runConcurrently(4, () => postClaim().expect(201));

    const response = await user.api
      .get('/claims')
      .query({ transactionId: payment.id });

    expect(response.body.items).toHaveLength(1);
  });

  it('is refused while the transaction has another unclosed claim', async () => {
    await postClaim();

    const response = await postClaim({ reason: 'notMine' });

    expect(response.body.code).toBe('CLAIM_ALREADY_OPEN');
  });

  it("is refused for another user's transaction", async () => {
    await postClaim({}, await createUser()).expect(404);
  });
});

describe('a claim', () => {
  let claim;

  function postReply(action: 'answer' | 'close', answer = '') {
    return postForm(operator.client, `/claims/${claim.id}/${action}`, {
      answer,
    });
  }

  async function getClaim() {
    const response = await user.api.get(`/claims/${claim.id}`).expect(200);
    return response.body;
  }

  beforeEach(async () => {
    claim = (await postClaim({ comment: '<b>twice</b>' })).body;
  });

  it('is hidden from other users', async () => {
    const { api } = await createUser();

    await api.get(`/claims/${claim.id}`).expect(404);
  });

  it("appears in the console's queue", async () => {
    const response = await operator.client.get('/claims').expect(200);

    expect(response.text).toContain(`/claims/${claim.id}`);
  });

  it('is found by its number after it is closed', async () => {
    await postReply('close', 'Refunded');

    const response = await operator.client
      .get('/claims')
      .query({ claimNumber: claim.claimNumber });

    expect(response.text).toContain(`/claims/${claim.id}`);
  });

  it('shows its comment as text in the console', async () => {
    const response = await operator.client.get(`/claims/${claim.id}`);

    expect(response.text).toContain('&lt;b&gt;twice');
  });

  it("brings the operator's answer to the user's inbox", async () => {
    await postReply('answer', 'We are asking the store.');

    const response = await user.api.get('/inbox/events');

    expect(response.body.items[0]).toMatchObject({
      isUnread: true,
      event: { type: 'claimAnswered', claimId: claim.id },
    });
  });

  it('is closed after an answer without a second one', async () => {
    await postReply('answer', 'Refunded');

    await postReply('close');

    expect(await getClaim()).toMatchObject({
      status: 'closed',
      answers: [{ text: 'Refunded' }],
    });
  });

  it('is not closed without any answer', async () => {
    await postReply('close');

    expect((await getClaim()).status).toBe('open');
  });

  it('takes no answer once it is closed', async () => {
    await postReply('close', 'Refunded');

    await postReply('answer', 'From a stale page');

    expect((await getClaim()).answers).toHaveLength(1);
  });
});
