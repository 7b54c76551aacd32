import type { ReactElement } from 'react';
import type { Schemas } from '../../../types/api';
import { getAccountGradient } from '../../../utils/formatAccounts';
import { Avatar } from '../../ui';

interface BankAvatarProps {
  bank: Schemas['Bank'];
  size?: number;
}

export function BankAvatar({ bank, size }: BankAvatarProps): ReactElement {
  return (
    <Avatar
      name={bank.bankName}
      size={size}
      fillColor={getAccountGradient(bank.bankCode).start}
    />
  );
}
