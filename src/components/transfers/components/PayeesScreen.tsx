import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder, usePrerequisites } from '../../common';
import {
  Card,
  EmptyState,
  Footnote,
  ListSkeleton,
  PeopleIllustration,
  Screen,
  SendIcon,
  TitleBar,
} from '../../ui';
import { usePayees } from '../hooks/usePayees';
import { DeletePayeeSheet } from './DeletePayeeSheet';
import { PayeeRow } from './PayeeRow';

export function PayeesScreen({
  navigation,
  route,
}: ScreenProps<'Payees'>): ReactElement {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const isOnline = useIsOnline();
  const payeesQuery = usePayees();
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();
  const [payeeToDelete, setPayeeToDelete] = useState<Schemas['Payee']>();
  const payees = payeesQuery.data;

  return (
    <Screen
      header={<TitleBar title={t('payees.title')} onBack={navigation.goBack} />}
    >
      {!payees && (
        <QueryPlaceholder query={payeesQuery} skeleton={<ListSkeleton />} />
      )}
      {payees?.length === 0 && (
        <EmptyState
          illustration={<PeopleIllustration />}
          title={t('payees.emptyTitle')}
          description={t('payees.emptyDescription')}
          action={{
            label: t('transfers.send'),
            icon: SendIcon,
            isDisabled: !isOnline,
            onPress: () =>
              runIfAbleToPay(() =>
                navigation.navigate('Send', { accountId }, { pop: true })
              ),
          }}
        />
      )}
      {payees && payees.length > 0 && (
        <>
          <Card>
            {payees.map((payee) => (
              <PayeeRow
                key={payee.id}
                payee={payee}
                accountId={accountId}
                onDelete={() => setPayeeToDelete(payee)}
              />
            ))}
          </Card>
          <Footnote text={t('reminders.hint')} />
        </>
      )}
      {payeeToDelete && (
        <DeletePayeeSheet
          payee={payeeToDelete}
          onClose={() => setPayeeToDelete(undefined)}
        />
      )}
      {prerequisiteSheet}
    </Screen>
  );
}
