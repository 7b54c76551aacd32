export const common = {
  back: '戻る',
  cancel: 'キャンセル',
  change: '変更',
  choose: '選択してください',
  clearSearch: '検索をクリア',
  close: '閉じる',
  delete: '削除する',
  deleteDigit: '1文字削除',
  done: '完了',
  goHome: 'ホームへ',
  next: '次へ',
  notNow: 'あとで',
  openSettings: '設定を開く',
  remove: '解除する',
  restart: 'アプリを再起動',
  retry: 'もう一度試す',
  save: '保存',
  seeAll: 'すべて見る',
  selectionRequired: '選択してください',
  loading: '読み込み中',
  processing: '処理中',
  slowConnection: '通信が遅くなっています。お待ちください',
  loadFailed: '読み込めませんでした',
  noMatches: '見つかりませんでした',
  noMatchesDescription: '短い言葉や、別の表記でお試しください',
  offlineBanner: 'オフラインのため、お支払いと送金はできません',
  offlineTitle: '接続できません',
  offlineDescription: '接続が戻ると、自動で表示されます',
  lastUpdated: '最終更新 {{time}}',
  cameraDenied: 'カメラへのアクセスが必要です',
  cameraFailed: 'カメラを起動できません',
  cameraFailedDescription: 'カメラを使用中のアプリを閉じてください',
  crashTitle: '問題が発生しました',
  crashDescription:
    '二重払いになることはありません。\nお取引の結果は再起動後に表示します。',
};

export const tabs = {
  Home: 'ホーム',
  Accounts: '口座',
  History: '履歴',
  Settings: '設定',
};

// Day.js format strings.
export const dateFormats = {
  today: '[今日] H:mm',
  yesterday: '[昨日] H:mm',
  thisYear: 'M月D日 H:mm',
  otherYear: 'YYYY年M月D日 H:mm',
  date: 'YYYY年M月D日',
  month: 'YYYY年M月',
};
