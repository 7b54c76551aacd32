import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useUpdateAccount } from '../../../hooks/useUpdateAccount';
import { getAccountLabel } from '../../../utils/formatAccounts';
import { AccountRadioList, usePrerequisites } from '../../common';
import { ErrorNotice, LandmarkIcon, MenuItem, Sheet } from '../../ui';

export function DefaultAccountItem(): ReactElement {
  const { t } = useTranslation();
  const defaultAccount = useAccounts().data?.find(({ isDefault }) => isDefault);
  const update = useUpdateAccount();
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
    update.reset();
  }

  return (
    <>
      <MenuItem
        icon={LandmarkIcon}
        title={t('settings.defaultAccount')}
        value={defaultAccount && getAccountLabel(defaultAccount)}
        onPress={() => runIfAbleToPay(() => setIsOpen(true))}
      />
      {isOpen && (
        <Sheet title={t('settings.defaultAccount')} onClose={closeSheet}>
          <AccountRadioList
            selectedAccountId={defaultAccount?.id}
            isDisabled={update.isPending}
            onSelect={(id) =>
              update.mutate({ id, isDefault: true }, { onSuccess: closeSheet })
            }
          />
          <ErrorNotice error={update.error} />
        </Sheet>
      )}
      {prerequisiteSheet}
    </>
  );
}
