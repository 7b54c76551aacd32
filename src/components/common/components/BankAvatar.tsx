import type { ReactElement } from 'react';
import type { Schemas } from '../../../types/api';
import { getAccountGradient } from '../../../utils/formatAccounts';
import { Avatar } from '../../ui';

interface BankAvatarProps {
  bank: Schemas['Bank'];
}

export function BankAvatar({ bank }: BankAvatarProps): ReactElement {
  return (
    <Avatar
      name={bank.bankName}
      fillColor={getAccountGradient(bank.bankCode).start}
    />
  );
}
