import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '../../../types/api';
import { AppText, Card, ListItem, Sheet } from '../../ui';
import { describeAccount } from '../utils/describeAccount';
import { AccountRadioList } from './AccountRadioList';

interface AccountPickerProps {
  account: LinkedAccount | undefined;
  onSelect: (accountId: string) => void;
}

/** Memoized, because it shares its screens with the keypad. */
export const AccountPicker = memo(function AccountPickerCard({
  account,
  onSelect,
}: AccountPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(accountId: string): void {
    setIsOpen(false);
    onSelect(accountId);
  }

  return (
    <>
      <Card>
        <ListItem
          {...(account
            ? describeAccount(t, account)
            : { title: t('accounts.choose') })}
          trailing={
            <AppText variant="labelBold" color="accent">
              {t('common.change')}
            </AppText>
          }
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet title={t('accounts.choose')} onClose={() => setIsOpen(false)}>
          <AccountRadioList
            selectedAccountId={account?.id}
            onSelect={handleSelect}
          />
        </Sheet>
      )}
    </>
  );
});
