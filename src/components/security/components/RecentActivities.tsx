import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { QueryPlaceholder } from '../../common';
import {
  Card,
  ClockIcon,
  IconTile,
  ListItem,
  ListSkeleton,
  Section,
  TextButton,
} from '../../ui';
import { useActivities } from '../hooks/useActivities';
import { ActivityItem } from './ActivityItem';

const VISIBLE_ROW_COUNT = 3;

export function RecentActivities(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useActivities();
  const activities = query.data;

  return (
    <Section
      title={t('activity.title')}
      trailing={
        activities &&
        activities.length > VISIBLE_ROW_COUNT && (
          <TextButton
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('Activity')}
          />
        )
      }
    >
      {activities ? (
        <Card>
          {activities.length === 0 && (
            <ListItem
              title={t('activity.emptyTitle')}
              titleColor="muted"
              leading={<IconTile icon={ClockIcon} color="muted" />}
            />
          )}
          {activities.slice(0, VISIBLE_ROW_COUNT).map((activity) => (
            <ActivityItem key={activity.id} activity={activity} />
          ))}
        </Card>
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<ListSkeleton rowCount={VISIBLE_ROW_COUNT} />}
        />
      )}
    </Section>
  );
}
