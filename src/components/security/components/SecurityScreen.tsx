import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDailyLimits } from '../../../hooks/useDailyLimits';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../types/navigation';
import { LastUpdated, QueryPlaceholder } from '../../common';
import {
  Card,
  Chevron,
  IconTile,
  ListItem,
  ListSkeleton,
  LockIcon,
  Screen,
  Section,
  TitleBar,
} from '../../ui';
import { DailyLimitItem } from './DailyLimitItem';
import { RecentActivities } from './RecentActivities';

export function SecurityScreen({
  navigation,
}: ScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useDailyLimits();
  const limits = query.data;
  const isUnavailable = !limits && (query.isError || !isOnline);

  return (
    <Screen
      header={
        <TitleBar title={t('security.title')} onBack={navigation.goBack} />
      }
    >
      <LastUpdated query={query} />
      <Section title={t('dailyLimits.title')}>
        {limits ? (
          <Card>
            <DailyLimitItem limits={limits} limitType="payment" />
            <DailyLimitItem limits={limits} limitType="transfer" />
          </Card>
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={2} />}
          />
        )}
      </Section>
      {/* It would repeat the message of the limits' placeholder. */}
      {!isUnavailable && <RecentActivities />}
      <Card>
        <ListItem
          title={t('freeze.menuTitle')}
          titleColor="danger"
          subtitle={t('freeze.menuDescription')}
          leading={<IconTile icon={LockIcon} color="danger" />}
          trailing={<Chevron />}
          onPress={() => navigation.navigate('Freeze')}
        />
      </Card>
    </Screen>
  );
}
