import { describe, expect, it } from 'vitest';
import {
  evaluateFraudRules,
  getStrictestAction,
} from '../../src/modules/fraud/rules.js';

function createInput({ activity = {}, ...fields }) {
  return {
    type: 'transfer',
    amountYen: 1000,
    isNewPayee: false,
    isNewDevice: false,
    ...fields,
    activity: {
      paymentAndTransferCount: 0,
      taxPaymentCount: 0,
      paymentAndTransferYen: 0,
      newPayeeYen: 0,
      ...activity,
    },
  };
}

function getAction(fields) {
  return getStrictestAction(evaluateFraudRules(createInput(fields)));
}

describe('the velocity rule', () => {
  it.each([
    [9, 'allow'],
    [10, 'hold'],
    [19, 'hold'],
    [20, 'block'],
  ])(
    'answers a payment after %i payments and transfers with %s',
    (paymentAndTransferCount, expectedAction) => {
      expect(
        getAction({ type: 'payment', activity: { paymentAndTransferCount } })
      ).toBe(expectedAction);
    }
  );

  it.each([
    [29, 'allow'],
    [30, 'hold'],
    [59, 'hold'],
    [60, 'block'],
  ])(
    'answers a tax payment after %i others with %s',
    (taxPaymentCount, expectedAction) => {
      expect(
        getAction({ type: 'taxPayment', activity: { taxPaymentCount } })
      ).toBe(expectedAction);
    }
  );

  it.each([
    ['taxPayment', { paymentAndTransferCount: 100 }],
    ['transfer', { taxPaymentCount: 100 }],
  ])('allows a %s despite %j', (type, activity) => {
    expect(getAction({ type, activity })).toBe('allow');
  });
});

describe('the new-payee rule', () => {
  it.each([
    [49_999, 0, 'allow'],
    [50_000, 0, 'hold'],
    [1, 49_998, 'allow'],
    [1, 49_999, 'hold'],
  ])(
    'answers %i yen after %i yen to new payees with %s',
    (amountYen, newPayeeYen, expectedAction) => {
      expect(
        getAction({ isNewPayee: true, amountYen, activity: { newPayeeYen } })
      ).toBe(expectedAction);
    }
  );

  it('ignores a known payee', () => {
    expect(
      getAction({ amountYen: 100_000, activity: { newPayeeYen: 50_000 } })
    ).toBe('allow');
  });

  it('blocks on a new device', () => {
    expect(
      getAction({ isNewPayee: true, isNewDevice: true, amountYen: 50_000 })
    ).toBe('block');
  });
});

describe('the new-device rule', () => {
  it.each([
    [29_999, 0, 'allow'],
    [30_000, 0, 'hold'],
    [1, 29_998, 'allow'],
    [1, 29_999, 'hold'],
  ])(
    'answers %i yen after %i yen with %s',
    (amountYen, paymentAndTransferYen, expectedAction) => {
      expect(
        getAction({
          isNewDevice: true,
          amountYen,
          activity: { paymentAndTransferYen },
        })
      ).toBe(expectedAction);
    }
  );

  it('ignores a tax payment', () => {
    expect(
      getAction({ type: 'taxPayment', isNewDevice: true, amountYen: 132_000 })
    ).toBe('allow');
  });
});

describe('evaluateFraudRules', () => {
  it('returns a flag for each rule that fired', () => {
    const input = createInput({
      isNewPayee: true,
      isNewDevice: true,
      amountYen: 50_000,
      activity: { paymentAndTransferCount: 10 },
    });

    expect(evaluateFraudRules(input)).toEqual([
      { rule: 'velocity', action: 'hold' },
      { rule: 'newPayee', action: 'block' },
      { rule: 'newDevice', action: 'hold' },
    ]);
  });
});
