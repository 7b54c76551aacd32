import { describe, expect, it } from 'vitest';
import { createApiClient, createUser } from '../support/clients.js';
import { WRONG_PIN } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

useTestServer({ SUPPORT_URL: 'https://support.example/contact' });

async function submitFreezeForm({ phone, pin }, fields = {}) {
  const client = createApiClient();
  const form = await client.get('/freeze').expect(200);
  const [, csrfToken] = /name="csrfToken" value="(.+?)"/.exec(form.text);
  return client
    .post('/freeze?lang=en')
    .type('form')
    .send({ csrfToken, phone, birthDate: '19900405', pin, ...fields });
}

describe('the freeze page', () => {
  it('freezes the user', async () => {
    const user = await createUser();

    const response = await submitFreezeForm(user);

    expect(response.text).toContain('Your account is frozen');
    await user.api.get('/me').expect(401);
  });

  it('keeps the number after a mismatch, but not the PIN', async () => {
    const user = await createUser();

    const response = await submitFreezeForm(user, { pin: WRONG_PIN });

    expect(response.text).toContain(user.phone);
    expect(response.text).not.toContain(WRONG_PIN);
  });

  it('names a mistyped field, and shows its value as text', async () => {
    const response = await submitFreezeForm(await createUser(), {
      birthDate: '"><b>',
    });

    expect(response.text).toContain('Enter a valid date of birth');
    expect(response.text).not.toContain('"><b>');
  });

  it('leads to support', async () => {
    const response = await createApiClient().get('/freeze');

    expect(response.text).toContain('href="https://support.example/contact"');
  });
});

it.each([
  { language: 'ja-JP', title: 'アカウントの削除' },
  { language: 'fr', title: 'Delete your account' },
])(
  'explains deletion to a browser in $language',
  async ({ language, title }) => {
    const response = await createApiClient()
      .get('/delete-account')
      .set('Accept-Language', language);

    expect(response.text).toContain(`<h1>${title}`);
  }
);
