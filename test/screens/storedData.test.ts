import { screen } from '@testing-library/react-native';
import {
  api,
  getButton,
  launchApp,
  openTab,
  pressButton,
  queryHeading,
  services,
  setConnected,
} from '../support';
import storageV1 from './storageV1.json';

/** Fills the device with what release 0.1.0 stored while a payment was in flight. */
function loadStorageV1(): void {
  for (const storeName of ['storage', 'keychain'] as const) {
    for (const [key, text] of Object.entries(storageV1[storeName])) {
      services[storeName].items.set(key, text);
    }
  }
}

function replaceStoredText(
  key: keyof typeof storageV1.storage,
  searchText: string,
  replacement: string
): void {
  services.storage.items.set(
    key,
    storageV1.storage[key].replace(searchText, replacement)
  );
}

async function leaveSubmissionResult(): Promise<void> {
  await pressButton('View History');
}

beforeEach(async () => {
  loadStorageV1();
  await setConnected(false);
});

describe('the storage of release 0.1.0, opened offline,', () => {
  beforeEach(launchApp);

  test('shows its unanswered payment as pending', () => {
    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('has that payment finalized on reconnection', async () => {
    const [{ idempotencyKey }] = JSON.parse(
      storageV1.storage['jikapay.submissions.v1']
    );

    await setConnected(true);

    expect(
      api.listRequests('POST /submissions/{idempotencyKey}/finalize').at(-1)
    ).toMatchObject({ path: { idempotencyKey } });
  });

  test('shows Home', async () => {
    await leaveSubmissionResult();

    await openTab('Home');

    expect(screen.getByText('Everyday')).toBeOnTheScreen();
    expect(screen.getByText('Aoba Cafe')).toBeOnTheScreen();
  });

  test("shows History's monthly total", async () => {
    await leaveSubmissionResult();

    expect(screen.getAllByText(/¥16,480/)[0]).toBeOnTheScreen();
  });

  test.each([
    [/Aoba Cafe/, '2026/05/15 11:00:00'],
    [/サトウ ハナコ/, '2026/05/15 10:00:00'],
    [/タナカ ユイ/, '2026/05/14 10:00:00'],
    [/Light vehicle/, '2026/05/13 10:00:00'],
    [/Midori Books/, '2026/05/12 10:00:00'],
    [/スズキ イチロウ/, '2026/05/11 10:00:00'],
  ])('opens the details of %s from History', async (name, expectedTime) => {
    await leaveSubmissionResult();

    await pressButton(name);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  test('keeps its preferences', async () => {
    await leaveSubmissionResult();

    await openTab('Settings');

    expect(
      screen.getByRole('switch', { name: 'Notifications' })
    ).not.toBeChecked();
  });
});

describe('invalid stored data', () => {
  test.each(['{', '{"token":"token","step":"unknown"}'])(
    'in the session %s opens Welcome',
    async (text) => {
      services.keychain.items.set('jikapay.session.v1', text);

      await launchApp();

      expect(getButton('Send me a code')).toBeOnTheScreen();
    }
  );

  test('in place of the submissions opens Home', async () => {
    services.storage.items.set('jikapay.submissions.v1', '{}');

    await launchApp();

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });

  test('in one submission keeps the others', async () => {
    replaceStoredText('jikapay.submissions.v1', '[', '[null,');

    await launchApp();

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
  });

  test("in the language leaves the device's language", async () => {
    replaceStoredText('jikapay.preferences.v1', '"en"', '"xx"');

    await launchApp();

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('in one cached query keeps the others', async () => {
    replaceStoredText('jikapay.queryCache.v1', '"items":[', '"items":[null,');
    services.storage.items.delete('jikapay.submissions.v1');

    await launchApp();

    expect(screen.getByText('Everyday')).toBeOnTheScreen();
  });
});
