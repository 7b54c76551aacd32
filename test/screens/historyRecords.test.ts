import { screen } from '@testing-library/react-native';
import { createPayment, createTransfer } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import type { Transaction } from '../../src/types/api';
import {
  api,
  fillField,
  getButton,
  launchSignedIn,
  openTab,
  pressButton,
  queryAlert,
  queryButton,
  selectOption,
  services,
} from '../support';

const { history } = en;

async function openDetails(transaction: Transaction): Promise<void> {
  api.state.transactions = [transaction];
  await launchSignedIn();
  await pressButton(/¥1,200/);
}

describe('a memo', () => {
  beforeEach(async () => {
    await openDetails(createPayment());
    await pressButton('Memo');
    await fillField(history.memoLabel, 'Team lunch');
  });

  test("appears in the transaction's row once it is saved", async () => {
    await pressButton('Save');

    await pressButton('Back');

    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Team lunch/);
  });

  test('stays in its field when the save fails', async () => {
    api.setFault(
      'PUT /transactions/{id}/memo',
      createRefusal('INVALID_CHARACTERS', { field: 'memo' })
    );

    await pressButton('Save');

    expect(queryAlert(en.errors.INVALID_CHARACTERS)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Team lunch')).toBeOnTheScreen();
  });

  test('is still there when its sheet is closed and reopened', async () => {
    await pressButton('Close');

    await pressButton('Memo');

    expect(screen.getByDisplayValue('Team lunch')).toBeOnTheScreen();
  });

  test('is not sent with over 100 characters', async () => {
    await fillField(history.memoLabel, 'あ'.repeat(101));

    await pressButton('Save');

    expect(api.listRequests('PUT /transactions/{id}/memo')).toEqual([]);
  });
});

describe('a receipt', () => {
  test.each([
    ['payment', createPayment],
    ['transfer', createTransfer],
  ])('of a %s is shared as an image', async (_type, createTransaction) => {
    const shareImage = jest.spyOn(services.share, 'shareViewAsImage');
    await openDetails(createTransaction({ transactionNumber: '123456789012' }));
    await pressButton(history.receipt.open);

    await pressButton(en.tax.shareReceipt);

    expect(shareImage.mock.lastCall?.[1]).toBe('receipt-123456789012');
  });

  test('omits the memo', async () => {
    await openDetails(createPayment({ memo: 'A present' }));

    await pressButton(history.receipt.open);

    expect(screen.queryByText('A present')).not.toBeOnTheScreen();
  });

  test.each(['pending', 'failed'] as const)(
    'is not offered for a %s payment',
    async (status) => {
      await openDetails(createPayment({ status }));

      expect(queryButton(history.receipt.open)).not.toBeOnTheScreen();
    }
  );
});

describe('the export', () => {
  const { dates, share } = history.export;
  let shareCsv: jest.SpyInstance;

  function listExportQueries() {
    return api.listRequests('GET /history/export').map(({ query }) => query);
  }

  async function enterRange(from: string, to: string): Promise<void> {
    await selectOption(history.periods.range);
    await fillField(dates.from, from);
    await fillField(dates.to, to);
  }

  beforeEach(async () => {
    shareCsv = jest.spyOn(services.share, 'shareCsv');
    api.state.transactions = [createPayment()];
    await launchSignedIn();
    await openTab('History');
    await pressButton(history.export.title);
  });

  test("shares the server's file for this month", async () => {
    await pressButton(share);

    const [content, fileName] = shareCsv.mock.lastCall;
    expect(Buffer.from(content).toString()).toBe(api.state.exportedCsv);
    expect(fileName).toBe('jikapay-2026-05-01-2026-05-31');
  });

  test('requests a year of one account', async () => {
    await selectOption(history.periods.year);
    await selectOption('2025');
    await selectOption('Travel');

    await pressButton(share);

    expect(listExportQueries()).toMatchObject([
      { from: '2025-01-01', to: '2025-12-31', accountId: 'second' },
    ]);
  });

  test('requests a typed range', async () => {
    await enterRange('２０２５年４月１日', '20260331');

    await pressButton(share);

    expect(listExportQueries()).toMatchObject([
      { from: '2025-04-01', to: '2026-03-31' },
    ]);
  });

  test.each([
    ['20260230', history.export.invalidDate],
    ['20251231', history.export.reversedRange],
  ])('refuses the last day %s', async (to, expectedError) => {
    await enterRange('20260101', to);

    await pressButton(share);

    expect(queryAlert(expectedError)).toBeOnTheScreen();
    expect(listExportQueries()).toEqual([]);
  });

  test('shares no file for a period without movements', async () => {
    api.state.exportedCsv = 'Date\r\n';

    await pressButton(share);

    expect(queryAlert(history.export.empty)).toBeOnTheScreen();
    expect(shareCsv).not.toHaveBeenCalled();
  });
});
