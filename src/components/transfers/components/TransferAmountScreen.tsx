import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import type { ScreenProps } from '../../../types/navigation';
import { formatYen } from '../../../utils/formatNumbers';
import { AccountPicker, AmountForm, CounterpartyHeader } from '../../common';
import { Button, TitleBar } from '../../ui';

export function TransferAmountScreen({
  navigation,
  route,
}: ScreenProps<'TransferAmount'>): ReactElement {
  const { t } = useTranslation();
  const { recipient, message } = route.params;
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );

  // The Confirm step sets the parameters when its account or message changes.
  useEffect(() => {
    if (route.params.accountId) {
      selectAccount(route.params.accountId);
    }
  }, [route.params, selectAccount]);

  return (
    <AmountForm
      header={
        <TitleBar
          title={t('payments.enterAmount')}
          onBack={navigation.goBack}
        />
      }
      counterparty={
        <CounterpartyHeader type="transfer" name={recipient.resolvedName} />
      }
      accountPicker={
        <AccountPicker account={account} onSelect={selectAccount} />
      }
      initialAmountYen={route.params.amountYen}
      dailyLimitType="transfer"
      maxAmountYen={LIMITS.maxTransferYen}
      hint={t('transfers.limit', { limit: formatYen(LIMITS.maxTransferYen) })}
      overLimitMessage={t('errors.TRANSFER_LIMIT_EXCEEDED')}
      renderFooter={(amountYen, isValid) => (
        <Button
          label={t('transfers.confirm')}
          isDisabled={!isValid}
          onPress={() =>
            navigation.navigate('TransferConfirm', {
              recipient,
              amountYen,
              message,
              accountId: account?.id,
              amountRouteKey: route.key,
            })
          }
        />
      )}
    />
  );
}
