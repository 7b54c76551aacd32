import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Schemas } from '../../../types/api';
import { formatDestination } from '../../../utils/formatAccounts';
import { Avatar, ListItem } from '../../ui';

interface PayeeItemProps {
  payee: Schemas['Payee'];
  accountId: string | undefined;
  trailing?: ReactNode;
}

export function PayeeItem({
  payee,
  accountId,
  trailing,
}: PayeeItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { destination, resolvedName } = payee;
  return (
    <ListItem
      title={resolvedName}
      subtitle={formatDestination(t, destination)}
      leading={<Avatar name={resolvedName} />}
      trailing={trailing}
      onPress={() =>
        navigation.navigate('SendAgain', {
          destination,
          previousName: resolvedName,
          accountId,
        })
      }
    />
  );
}
