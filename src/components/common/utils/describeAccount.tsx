import type { TFunction } from 'i18next';
import type { LinkedAccount } from '../../../types/api';
import { formatAccount, getAccountName } from '../../../utils/formatAccounts';
import type { ListItemProps } from '../../ui';
import { AccountBadges } from '../components/AccountBadges';
import { BankAvatar } from '../components/BankAvatar';

/** Returns the props of a list item that shows `account`. */
export function describeAccount(
  t: TFunction,
  account: LinkedAccount
): ListItemProps {
  return {
    title: getAccountName(account),
    titleVariant: 'bodyBold',
    titleAccessory: <AccountBadges account={account} />,
    subtitle: formatAccount(t, account),
    leading: <BankAvatar bank={account} />,
  };
}
