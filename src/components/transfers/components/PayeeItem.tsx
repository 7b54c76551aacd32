import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Schemas } from '../../../types/api';
import { formatDestination } from '../../../utils/formatAccounts';
import { Avatar, Badge, ListItem } from '../../ui';
import { formatMonthlyDay } from '../utils/monthlyReminders';

interface PayeeItemProps {
  payee: Schemas['Payee'];
  accountId: string | undefined;
  reminder?: Schemas['PayeeReminder'];
  trailing?: ReactNode;
}

export function PayeeItem({
  payee,
  accountId,
  reminder,
  trailing,
}: PayeeItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { destination, resolvedName } = payee;
  return (
    <ListItem
      title={resolvedName}
      titleAccessory={
        reminder && (
          <Badge
            tone="accent"
            label={formatMonthlyDay(t, reminder.dayOfMonth)}
          />
        )
      }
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
