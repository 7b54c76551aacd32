import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateAccount } from '../../../hooks/useUpdateAccount';
import type { LinkedAccount } from '../../../types/api';
import { getAccountLabel } from '../../../utils/formatAccounts';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ErrorNotice,
  MenuItem,
  Notice,
  PencilIcon,
  Sheet,
  StarIcon,
  Trash2Icon,
} from '../../ui';
import { NicknameForm } from './NicknameForm';
import { RemovalConfirmation } from './RemovalConfirmation';

interface AccountMenuSheetProps {
  account: LinkedAccount;
  accounts: LinkedAccount[];
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
}

export function AccountMenuSheet({
  account,
  accounts,
  onMove,
  onClose,
}: AccountMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  const [step, setStep] = useState<'menu' | 'rename' | 'remove'>('menu');
  const index = accounts.indexOf(account);
  const needsNewDefault =
    account.isDefault &&
    accounts.some(({ id, status }) => id !== account.id && status === 'active');

  function handleMove(toIndex: number): void {
    onMove(index, toIndex);
    onClose();
  }

  return (
    <Sheet
      title={step === 'menu' ? getAccountLabel(account) : t(`accounts.${step}`)}
      onClose={onClose}
    >
      {step === 'rename' && <NicknameForm account={account} onDone={onClose} />}
      {step === 'remove' && (
        <RemovalConfirmation account={account} onCancel={onClose} />
      )}
      {step === 'menu' && (
        <View>
          <ErrorNotice error={update.error} />
          {!account.isDefault && account.status === 'active' && (
            <MenuItem
              icon={StarIcon}
              title={t('accounts.makeDefault')}
              isDisabled={update.isPending}
              onPress={() =>
                update.mutate(
                  { id: account.id, isDefault: true },
                  { onSuccess: onClose }
                )
              }
            />
          )}
          <MenuItem
            icon={PencilIcon}
            title={t('accounts.rename')}
            onPress={() => setStep('rename')}
          />
          {index > 0 && (
            <MenuItem
              icon={ArrowUpIcon}
              title={t('accounts.moveUp')}
              onPress={() => handleMove(index - 1)}
            />
          )}
          {index < accounts.length - 1 && (
            <MenuItem
              icon={ArrowDownIcon}
              title={t('accounts.moveDown')}
              onPress={() => handleMove(index + 1)}
            />
          )}
          <MenuItem
            isDestructive
            icon={Trash2Icon}
            title={t('accounts.remove')}
            isDisabled={needsNewDefault}
            onPress={() => setStep('remove')}
          />
          {needsNewDefault && (
            <Notice message={t('errors.DEFAULT_ACCOUNT_NOT_REMOVABLE')} />
          )}
        </View>
      )}
    </Sheet>
  );
}
