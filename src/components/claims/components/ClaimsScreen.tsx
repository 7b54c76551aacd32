import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../../hooks/useClaims';
import type { ScreenProps } from '../../../types/navigation';
import { PagedList } from '../../common';
import { EmptyState, ReceiptIllustration, Screen, TitleBar } from '../../ui';
import { ClaimItem } from './ClaimItem';

export function ClaimsScreen({
  navigation,
}: ScreenProps<'Claims'>): ReactElement {
  const { t } = useTranslation();
  const query = useClaims();
  return (
    <Screen
      isScrollable={false}
      header={
        <TitleBar title={t('claims.listTitle')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            illustration={<ReceiptIllustration />}
            title={t('claims.emptyTitle')}
            description={t('claims.emptyDescription')}
            action={{
              label: t('results.viewHistory'),
              onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
            }}
          />
        }
        getKey={({ id }) => id}
        renderItem={(claim) => <ClaimItem claim={claim} />}
      />
    </Screen>
  );
}
