import { screen } from '@testing-library/react-native';
import { createPayment, getTimestamp } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  api,
  emitPushEvent,
  launchSignedIn,
  pressButton,
  queryButton,
  queryHeading,
} from '../support';

describe('a refund', () => {
  beforeEach(async () => {
    const transaction = createPayment({ status: 'refunded' });
    api.state.transactions = [transaction];
    await launchSignedIn();
    const type = 'paymentRefunded';
    const event = { id: '7', type, transaction, createdAt: getTimestamp() };
    api.state.inboxEvents = [{ id: '7', isUnread: true, event }];
    await emitPushEvent(type, transaction);
  });

  test('marks the bell', () => {
    expect(queryButton(en.inbox.bellWithUnread)).toBeOnTheScreen();
  });

  test('is read once the inbox has shown it', async () => {
    await pressButton(en.inbox.bellWithUnread);

    await pressButton('Back');

    expect(queryButton('Inbox')).toBeOnTheScreen();
  });

  test('opens its transaction', async () => {
    await pressButton(en.inbox.bellWithUnread);

    await pressButton(new RegExp(en.notifications.titles.paymentRefunded));

    expect(queryHeading(en.history.detailTitle)).toBeOnTheScreen();
  });
});

test("opens on an unread announcement, in the app's language", async () => {
  api.state.announcements = [
    {
      id: '1',
      isUnread: true,
      title: { ja: 'メンテナンス', en: 'Maintenance' },
      body: { ja: '日曜の2時です', en: 'On Sunday at 2:00' },
      publishedAt: getTimestamp(),
    },
  ];
  await launchSignedIn();

  await pressButton(en.inbox.bellWithUnread);

  expect(screen.getByText('On Sunday at 2:00')).toBeOnTheScreen();
});
