import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import {
  CLOSED_REQUEST_STYLES,
  QueryPlaceholder,
  usePrerequisites,
} from '../../common';
import {
  AmountText,
  Button,
  ErrorNotice,
  Footnote,
  IconButton,
  Screen,
  SettingsIcon,
  StatusHeader,
  TitleBar,
} from '../../ui';
import { usePaymentRequest } from '../hooks/usePaymentRequest';
import { useRequestActions } from '../hooks/useRequestActions';
import { OpenRequest } from './OpenRequest';
import { ReceivedShares } from './ReceivedShares';
import { RequestSkeleton } from './RequestSkeleton';
import { SendLinkButton } from './SendLinkButton';

/** Shows the request `requestId`. Without one, it shows the account's code for any amount. */
export function ReceiveScreen({
  navigation,
  route,
}: ScreenProps<'Receive'>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const accountId = useAccountSelection(route.params.accountId).account?.id;
  const defaultAccountId = useAccountSelection().account?.id;
  const { obtainRequest } = useRequestActions();
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();
  const initialQuery = useQuery({
    queryKey: queryKeys.receiveCode(accountId),
    queryFn: () => obtainRequest({ accountId: accountId ?? '' }),
    enabled: accountId !== undefined && !requestId,
    // A refetch could create another code, so only a failed query repeats on reconnection.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
  const requestQuery = usePaymentRequest(requestId ?? initialQuery.data?.id);
  const request = requestQuery.data;
  const isOpen = request?.status === 'open';
  const renewal = useMutation({ mutationFn: replaceRequest });

  async function replaceRequest(
    input: Schemas['PaymentRequestInput']
  ): Promise<void> {
    navigation.setParams({ requestId: (await obtainRequest(input)).id });
  }

  function renewCode(): void {
    const isAccountGone = request?.status === 'accountUnavailable';
    renewal.mutate({
      accountId: (isAccountGone ? defaultAccountId : request?.accountId) ?? '',
    });
  }

  return (
    <Screen
      isCentered={request && !isOpen}
      header={
        <TitleBar
          title={t('receive.title')}
          trailing={
            <IconButton
              icon={SettingsIcon}
              label={t('aliases.title')}
              onPress={() => navigation.navigate('ReceiveSettings')}
            />
          }
          onClose={navigation.goBack}
        />
      }
      footer={
        request &&
        (isOpen ? (
          <>
            <SendLinkButton request={request} />
            <Footnote text={t('receive.privacy')} />
          </>
        ) : (
          <>
            <ErrorNotice error={renewal.error} />
            <Button
              label={t('receive.newCode')}
              isLoading={renewal.isPending}
              onPress={() => runIfAbleToPay(renewCode)}
            />
          </>
        ))
      }
    >
      {!request && (
        <QueryPlaceholder
          query={requestId ? requestQuery : initialQuery}
          skeleton={<RequestSkeleton cardHeight={320} />}
        />
      )}
      {isOpen && <OpenRequest request={request} onReplace={replaceRequest} />}
      {request && request.status !== 'open' && (
        <>
          <StatusHeader
            {...CLOSED_REQUEST_STYLES[request.status]}
            title={t(`receive.statuses.${request.status}`)}
            description={t('receive.closed')}
          />
          {request.status === 'paid' && (
            <AmountText
              amountYen={(request.amountYen ?? 0) * request.shares.length}
            />
          )}
          <ReceivedShares shares={request.shares} />
        </>
      )}
      {prerequisiteSheet}
    </Screen>
  );
}
