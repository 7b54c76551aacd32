import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { formatDestination } from '../../../utils/formatAccounts';
import { getDestinationKey } from '../../../utils/transactions';
import { QueryPlaceholder } from '../../common';
import {
  AppText,
  Button,
  DetailList,
  ListSkeleton,
  Screen,
  TitleBar,
} from '../../ui';
import {
  createQueryFromDestination,
  resolveRecipient,
} from '../utils/recipientQueries';
import { RecipientCard } from './RecipientCard';

/** Resolves a known destination again, because it may now belong to someone else. */
export function SendAgainScreen({
  navigation,
  route,
}: ScreenProps<'SendAgain'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { destination, previousName, ...amountParams } = route.params;
  const query = useQuery({
    queryKey: queryKeys.recipient(getDestinationKey(destination)),
    queryFn: () =>
      resolveRecipient(api, createQueryFromDestination(destination)),
    staleTime: Infinity,
    gcTime: 0,
  });
  const recipient = query.data;

  return (
    <Screen
      header={
        <TitleBar
          title={t('transfers.checkRecipient')}
          onBack={navigation.goBack}
        />
      }
      footer={
        recipient && (
          <Button
            label={t('transfers.confirmName')}
            onPress={() =>
              navigation.replace('TransferAmount', {
                ...amountParams,
                recipient,
              })
            }
          />
        )
      }
    >
      <DetailList
        details={[
          {
            label: t('transfers.destination'),
            value: formatDestination(t, destination),
          },
        ]}
      />
      {recipient ? (
        <>
          <RecipientCard
            name={recipient.resolvedName}
            previousName={previousName}
          />
          <AppText variant="label" color="muted">
            {t('transfers.checkName')}
          </AppText>
        </>
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<ListSkeleton rowCount={1} />}
        />
      )}
    </Screen>
  );
}
