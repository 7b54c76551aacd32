import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import type { LinkedAccount } from '../../../types/api';
import { RadioItem } from '../../ui';
import { describeAccount } from '../utils/describeAccount';

interface AccountRadioListProps {
  selectedAccountId: string | undefined;
  isDisabled?: boolean;
  /** By default, every active account is. */
  isSelectable?: (account: LinkedAccount) => boolean;
  onSelect: (accountId: string) => void;
}

export function AccountRadioList({
  selectedAccountId,
  isDisabled,
  isSelectable = ({ status }) => status === 'active',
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
          isDisabled={isDisabled || !isSelectable(account)}
          onPress={() => onSelect(account.id)}
        />
      ))}
    </View>
  );
}
