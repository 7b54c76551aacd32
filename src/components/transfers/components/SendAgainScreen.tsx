import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { getDestinationKey } from '../../../utils/transactions';
import { Button, DetailList, Screen, TitleBar } from '../../ui';
import { listDestinationDetails } from '../utils/listDestinationDetails';
import {
  createQueryFromDestination,
  resolveRecipient,
} from '../utils/recipientQueries';
import { NameChangeNotice } from './NameChangeNotice';
import { RecipientPlaceholder } from './RecipientPlaceholder';
import { RecipientSummary } from './RecipientSummary';

/** Resolves a known destination again, because it may now belong to someone else. */
export function SendAgainScreen({
  navigation,
  route,
}: ScreenProps<'SendAgain'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { destination, previousName, ...amountParams } = route.params;
  const { account } = useAccountSelection(amountParams.accountId);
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
      isCentered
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
      {recipient ? (
        <>
          <RecipientSummary name={recipient.resolvedName} account={account} />
          <NameChangeNotice
            name={recipient.resolvedName}
            previousName={previousName}
          />
          <DetailList
            details={[
              ...listDestinationDetails(t, destination),
              { label: t('transfers.fee'), value: t('transfers.noFee') },
            ]}
          />
        </>
      ) : (
        <RecipientPlaceholder query={query} accountId={account?.id} />
      )}
    </Screen>
  );
}
