import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  fillField,
  launchSignedIn,
  pressButton,
  queryAlert,
  queryHeading,
  scanTaxSlip,
} from '../support';
import { createPropertySlip } from '../support/taxSlips';

const { fields, lookUp } = en.tax.elNumber;

async function lookUpElNumber(text = '14100-1234-246801-901'): Promise<void> {
  await pressButton('Pay Tax');
  await pressButton('eL no.');
  await fillField(fields.institutionCode, text);
  await pressButton(lookUp);
}

function getResolvedPayload(): string | undefined {
  return api.listRequests('GET /tax-slips/resolve')[0]?.query.qrPayload;
}

const firstSlip = createPropertySlip(1, '2026-06-01');
const secondSlip = createPropertySlip(2, '2026-07-31');

beforeEach(async () => {
  api.state.taxSlipMatches = [firstSlip];
  await launchSignedIn();
});

test('is offered for a damaged code', async () => {
  api.setFault('GET /tax-slips/resolve', createRefusal('TAX_SLIP_DAMAGED'));
  await scanTaxSlip();

  await pressButton('Type the eL number');

  expect(queryHeading('Enter eL Number')).toBeOnTheScreen();
});

test('opens the only matching slip', async () => {
  await lookUpElNumber();

  expect(getResolvedPayload()).toBe(firstSlip.qrPayload);
});

test('opens the slip that the user chooses among several', async () => {
  api.state.taxSlipMatches = [firstSlip, secondSlip];
  await lookUpElNumber();

  await pressButton('FY2026 (period 2)');

  expect(getResolvedPayload()).toBe(secondSlip.qrPayload);
});

test('requires all four parts', async () => {
  await lookUpElNumber('14100');

  expect(screen.getAllByText(en.errors.FIELD_REQUIRED)).toHaveLength(3);
});

test.each([
  ['TAX_SLIP_NOT_FOUND', undefined],
  ['INVALID_EL_NUMBER', 'paymentNumber'],
] as const)('shows %s and keeps the number', async (code, field) => {
  api.setFault('GET /tax-slips/search', createRefusal(code, { field }));

  await lookUpElNumber();

  expect(queryAlert(en.errors[code])).toBeOnTheScreen();
  expect(screen.getByLabelText(fields.paymentNumber)).toHaveDisplayValue(
    '1234'
  );
});
