import { createPayment, createTransfer } from '../../../../dev/api/factories';
import { createI18n } from '../../../i18n';
import { createEventNotification } from './notificationContent';

const { t } = createI18n('en');
const createdAt = '2026-05-15T03:00:00.000Z';

test('a refund names its own amount', () => {
  const transaction = createPayment({
    refundedYen: 700,
    refunds: [
      { id: 'first', amountYen: 200, completedAt: createdAt },
      { id: 'later', amountYen: 500, completedAt: '2026-05-16T03:00:00.000Z' },
    ],
  });

  const notification = createEventNotification(t, {
    id: '1',
    type: 'paymentRefunded',
    createdAt,
    transaction,
  });

  expect(notification?.body).toBe('Komugi Bakery ¥200');
});

test('a cancelled hold is not called a failure', () => {
  const transaction = createTransfer({
    status: 'failed',
    failureCode: 'CANCELLED',
  });

  const notification = createEventNotification(t, {
    id: '1',
    type: 'transactionFailed',
    createdAt,
    transaction,
  });

  expect(notification?.title).toBe('Cancelled');
});
