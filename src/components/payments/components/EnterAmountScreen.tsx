import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useMaintenanceEnd } from '../../../hooks/useMaintenanceEnd';
import type { ScreenProps } from '../../../types/navigation';
import { formatYen } from '../../../utils/formatNumbers';
import {
  AccountPicker,
  AmountForm,
  CounterpartyHeader,
  SubmissionFooter,
  type SubmissionDraft,
} from '../../common';
import { TitleBar } from '../../ui';

export function EnterAmountScreen({
  navigation,
  route,
}: ScreenProps<'EnterAmount'>): ReactElement {
  const { t } = useTranslation();
  const { qrPayload, merchant } = route.params;
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );
  const isUnderMaintenance = useMaintenanceEnd(account) !== undefined;
  const isFixed = merchant.amountYen !== undefined;
  const limitYen = account?.paymentLimitYen;
  const limitHint = limitYen
    ? t('payments.limit', { limit: formatYen(limitYen) })
    : '';

  function createDraft(accountId: string, amountYen: number): SubmissionDraft {
    return {
      request: { type: 'payment', input: { qrPayload, accountId, amountYen } },
      title: merchant.storeName,
      counterpartyKey: merchant.merchantCode,
      amountYen,
      retryRoute: {
        name: 'EnterAmount',
        params: { qrPayload, merchant, amountYen },
      },
    };
  }

  return (
    <AmountForm
      header={
        <TitleBar
          title={
            isFixed ? t('payments.confirmAmount') : t('payments.enterAmount')
          }
          onBack={navigation.goBack}
        />
      }
      counterparty={
        <CounterpartyHeader
          type="payment"
          name={merchant.storeName}
          category={merchant.category}
        />
      }
      accountPicker={
        <AccountPicker account={account} onSelect={selectAccount} />
      }
      initialAmountYen={merchant.amountYen ?? route.params.amountYen}
      isKeypadHidden={
        isFixed || isUnderMaintenance || account?.status === 'suspended'
      }
      dailyLimitType="payment"
      maxAmountYen={limitYen ?? Infinity}
      hint={isFixed ? t('payments.fixedAmount') : limitHint}
      overLimitMessage={t('payments.overLimit', {
        limit: formatYen(limitYen ?? 0),
      })}
      renderFooter={(amountYen, isValid) => (
        <SubmissionFooter
          label={t('payments.pay')}
          account={account}
          isDisabled={!isValid}
          createDraft={(accountId) => createDraft(accountId, amountYen)}
        />
      )}
    />
  );
}
