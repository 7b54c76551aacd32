import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder } from '../../common';
import {
  BellIcon,
  EmptyState,
  Screen,
  StatusSkeleton,
  TitleBar,
} from '../../ui';
import { usePayeeReminders } from '../hooks/usePayeeReminders';
import { RecipientCheck } from './RecipientCheck';

/** Opens from a monthly reminder, with its transfer filled in. */
export function ReminderTransferScreen({
  navigation,
  route,
}: ScreenProps<'ReminderTransfer'>): ReactElement {
  const { t } = useTranslation();
  const query = usePayeeReminders();
  const reminder = query.data?.find(
    ({ payeeId }) => payeeId === route.params.payeeId
  );

  if (reminder) {
    const { destination, resolvedName, accountId, amountYen, message } =
      reminder;
    return (
      <RecipientCheck
        destination={destination}
        previousName={resolvedName}
        accountId={accountId}
        amountYen={amountYen}
        message={message}
      />
    );
  }
  return (
    <Screen
      isCentered
      header={
        <TitleBar title={t('reminders.title')} onBack={navigation.goBack} />
      }
    >
      {query.data ? (
        <EmptyState
          icon={BellIcon}
          title={t('reminders.removed')}
          action={{
            label: t('payees.open'),
            onPress: () => navigation.replace('Payees', {}),
          }}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />
      )}
    </Screen>
  );
}
