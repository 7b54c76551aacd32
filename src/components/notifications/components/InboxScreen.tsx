import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlerts } from '../../../hooks/useAlerts';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { Screen, SegmentedControl, TitleBar } from '../../ui';
import { AnnouncementItem } from './AnnouncementItem';
import { EventItem } from './EventItem';
import { InboxList, type InboxTab } from './InboxList';

const TABS: InboxTab[] = ['events', 'announcements'];

export function InboxScreen({
  navigation,
}: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const alerts = useAlerts().data;
  const unreadCounts = {
    events: alerts?.unreadEventCount,
    announcements: alerts?.unreadAnnouncementCount,
  };
  const [currentTab, setCurrentTab] = useState(
    TABS.find((tab) => unreadCounts[tab]) ?? 'events'
  );

  function formatTabLabel(tab: InboxTab): string {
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
      {currentTab === 'events' && (
        <InboxList
          tab="events"
          requestPage={(cursor) =>
            api.GET('/inbox/events', { params: { query: { cursor } } })
          }
          renderItem={(item) => <EventItem item={item} />}
        />
      )}
      {currentTab === 'announcements' && (
        <InboxList
          tab="announcements"
          requestPage={(cursor) =>
            api.GET('/inbox/announcements', { params: { query: { cursor } } })
          }
          renderItem={(item) => <AnnouncementItem announcement={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.md, paddingHorizontal: spacing.screen },
});
