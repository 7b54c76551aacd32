export const inbox = {
  title: 'お知らせ',
  bellWithUnread: 'お知らせ（未読あり）',
  tabs: { events: 'あなたへ', announcements: 'Jikapayから' },
  tabWithUnread: '{{tab}}（{{unreadCount}}）',
  unread: '未読',
  emptyTitle: 'お知らせはありません',
  emptyDescriptions: {
    events: 'お取引の結果や返金、審査の結果が\nここに届きます',
    announcements: 'メンテナンスや新機能のご案内が\nここに届きます',
  },
};
