import type { Discrepancy } from '../../modules/reconciliation/discrepancyRepository.js';
import type { TonedText } from '../../sites/flash.js';
import type { Network, Outcome } from '../../types/gateway.js';

export const RECONCILIATION_LABELS = {
  network: {
    bank: '口座振替',
    transfer: '送金',
    tax: '地方税',
  } satisfies Record<Network, string>,

  networkOutcome: {
    accepted: { text: '成立', tone: 'success' },
    returned: { text: '返却', tone: 'accent' },
    refused: { text: '不成立', tone: 'danger' },
    processing: { text: '処理中', tone: 'warning' },
  } satisfies Record<Outcome['status'], TonedText>,

  discrepancyKind: {
    missingRecord: {
      text: '当社に記録なし',
      description:
        '明細にある取引が、当社の記録にありません。データベースを復元した場合は、その間の取引です。',
    },
    missingEntry: {
      text: '明細に記載なし',
      description: '当社で完了した取引が、どの日の明細にもありません。',
    },
    amountMismatch: {
      text: '金額の相違',
      description: '明細の金額が、当社の記録と異なります。',
    },
    outcomeMismatch: {
      text: '結果の相違',
      description:
        '資金が動いたかどうかが、ネットワークと当社の記録で異なります。',
    },
    unknownWebhook: {
      text: '不明な通知',
      description: '当社の記録にない取引の結果が通知されました。',
    },
  } satisfies Record<
    Discrepancy['kind'],
    { text: string; description: string }
  >,

  discrepancyStatus: {
    open: { text: '未解決', tone: 'warning' },
    resolved: { text: '解決済み', tone: 'neutral' },
    adopted: { text: '訂正済み', tone: 'accent' },
  } satisfies Record<Discrepancy['status'], TonedText>,
};
