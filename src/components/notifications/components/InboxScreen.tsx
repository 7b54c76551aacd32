import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlerts } from '../../../hooks/useAlerts';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { Screen, SegmentedControl, TitleBar } from '../../ui';
import { AnnouncementList } from './AnnouncementList';
import { EventList } from './EventList';

const TABS = ['events', 'announcements'] as const;

type Tab = (typeof TABS)[number];

export function InboxScreen({
  navigation,
}: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const alerts = useAlerts().data;
  const unreadCounts = {
    events: alerts?.unreadEventCount,
    announcements: alerts?.unreadAnnouncementCount,
  };
  const [currentTab, setCurrentTab] = useState<Tab>(
    TABS.find((tab) => unreadCounts[tab]) ?? 'events'
  );

  function formatTabLabel(tab: Tab): string {
    const name = t(`inbox.tabs.${tab}`);
    const unreadCount = unreadCounts[tab];
    return unreadCount
      ? t('inbox.tabWithUnread', { tab: name, unreadCount })
      : name;
  }

  return (
    <Screen
      isScrollable={false}
      header={<TitleBar title={t('inbox.title')} onBack={navigation.goBack} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('inbox.title')}
          options={TABS.map((tab) => ({
            value: tab,
            label: formatTabLabel(tab),
          }))}
          value={currentTab}
          onChange={setCurrentTab}
        />
      </View>
      {currentTab === 'events' ? <EventList /> : <AnnouncementList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.md, paddingHorizontal: spacing.screen },
});
