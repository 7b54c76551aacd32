import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { PagedList } from '../../common';
import { EmptyState, Screen, SearchIllustration, TitleBar } from '../../ui';
import { useActivities } from '../hooks/useActivities';
import { ActivityItem } from './ActivityItem';

export function ActivityScreen({
  navigation,
}: ScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const query = useActivities();
  return (
    <Screen
      isScrollable={false}
      header={
        <TitleBar title={t('activity.title')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            illustration={<SearchIllustration />}
            title={t('activity.emptyTitle')}
            description={t('activity.emptyDescription')}
          />
        }
        getKey={({ id }) => id}
        renderItem={(activity) => <ActivityItem activity={activity} />}
      />
    </Screen>
  );
}
