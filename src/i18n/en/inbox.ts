export const inbox = {
  title: 'Inbox',
  bellWithUnread: 'Inbox, unread messages',
  tabs: { events: 'For you', announcements: 'From Jikapay' },
  tabWithUnread: '{{tab}} ({{unreadCount}})',
  unread: 'New',
  emptyTitle: 'Nothing here yet',
  emptyDescriptions: {
    events: 'Results, refunds and decisions arrive here',
    announcements: 'News about maintenance and features arrives here',
  },
};
