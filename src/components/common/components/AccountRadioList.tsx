import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { RadioItem } from '../../ui';
import { describeAccount } from '../utils/describeAccount';

interface AccountRadioListProps {
  selectedAccountId: string | undefined;
  isDisabled?: boolean;
  onSelect: (accountId: string) => void;
}

export function AccountRadioList({
  selectedAccountId,
  isDisabled,
  onSelect,
}: AccountRadioListProps): ReactElement {
  const { t } = useTranslation();
  const { data: accounts = [] } = useAccounts();
  return (
    <View role="radiogroup" aria-label={t('accounts.choose')}>
      {accounts.map((account) => (
        <RadioItem
          key={account.id}
          {...describeAccount(t, account)}
          isSelected={account.id === selectedAccountId}
          isDisabled={isDisabled || account.status !== 'active'}
          onPress={() => onSelect(account.id)}
        />
      ))}
    </View>
  );
}
