import { createPayment } from '../../../../dev/api/factories';
import { groupByMonth } from './groupByMonth';

test('starts a group at midnight of the first day in Japan', () => {
  const entries = [
    '2026-05-02T00:00:00Z',
    '2026-04-30T15:00:00Z',
    '2026-04-30T14:59:59Z',
  ].map((createdAt) => createPayment({ createdAt }));

  expect(groupByMonth(entries)).toMatchObject([
    { month: '2026-05' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { month: '2026-04' },
    { isFirst: true, isLast: true },
  ]);
});
