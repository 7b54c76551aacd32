import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PaymentRequest } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import { PagedList } from '../../common';
import { EmptyState, PeopleIllustration, Screen, TitleBar } from '../../ui';
import { useOpenRequests } from '../hooks/useOpenRequests';
import { RequestItem } from './RequestItem';

export function OpenRequestsScreen({
  navigation,
}: ScreenProps<'OpenRequests'>): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const query = useOpenRequests();

  function openRequest(request: PaymentRequest): void {
    const requestId = request.id;
    queryClient.setQueryData(queryKeys.paymentRequest(requestId), request);
    if (request.split) {
      navigation.navigate('Split', { requestId });
    } else {
      navigation.navigate('Receive', { requestId }, { pop: true });
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TitleBar title={t('receive.listTitle')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            illustration={<PeopleIllustration />}
            title={t('receive.emptyTitle')}
            description={t('receive.emptyDescription')}
            action={{
              label: t('splits.start'),
              onPress: () => navigation.navigate('NewSplit', {}),
            }}
          />
        }
        getKey={({ id }) => id}
        renderItem={(request) => (
          <RequestItem request={request} onPress={() => openRequest(request)} />
        )}
      />
    </Screen>
  );
}
