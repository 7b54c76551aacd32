export const update = {
  title: 'アップデートが必要です',
  description:
    'このバージョンはご利用いただけません。\n口座や履歴は、そのまま引き継がれます。',
  action: 'アップデートする',
};
