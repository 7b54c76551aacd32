import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types/api';
import { formatPhone } from '../../../utils/formatNumbers';
import { AccountRadioList } from '../../common';
import {
  Confirmation,
  ErrorNotice,
  MenuItem,
  Section,
  Sheet,
  Trash2Icon,
} from '../../ui';
import { useAliasActions } from '../hooks/useAliasActions';

interface AliasSheetProps {
  alias: Schemas['ReceiveAlias'];
  onClose: () => void;
}

export function AliasSheet({ alias, onClose }: AliasSheetProps): ReactElement {
  const { t } = useTranslation();
  const { changeAliasAccount, deleteAlias } = useAliasActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const change = useMutation({
    mutationFn: (accountId: string) => changeAliasAccount(alias.id, accountId),
    onSuccess: onClose,
  });
  const removal = useMutation({ mutationFn: () => deleteAlias(alias.id) });

  return (
    <Sheet title={formatPhone(alias.value)} onClose={onClose}>
      {isConfirmingRemoval ? (
        <Confirmation
          message={t('aliases.removeMessage')}
          confirmLabel={t('aliases.remove')}
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={removal.mutate}
          onCancel={onClose}
        />
      ) : (
        <>
          <Section isMinor title={t('aliases.account')}>
            <AccountRadioList
              selectedAccountId={alias.accountId}
              isDisabled={change.isPending}
              onSelect={change.mutate}
            />
          </Section>
          <ErrorNotice error={change.error} />
          <MenuItem
            isDestructive
            icon={Trash2Icon}
            title={t('aliases.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      )}
    </Sheet>
  );
}
