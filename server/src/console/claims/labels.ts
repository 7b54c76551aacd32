import type { Claim } from '../../modules/disputes/claimRepository.js';
import type { TonedText } from '../../sites/flash.js';

export const REASON_LABELS: Record<Claim['reason'], TonedText> = {
  notMine: { text: '身に覚えがない', tone: 'danger' },
  wrongAmount: { text: '金額が違う', tone: 'neutral' },
  paidTwice: { text: '二重に支払った', tone: 'neutral' },
  wrongRecipient: { text: '相手が違う', tone: 'neutral' },
};

export const STATUS_LABELS: Record<Claim['status'], TonedText> = {
  open: { text: '未回答', tone: 'warning' },
  answered: { text: '回答済み', tone: 'accent' },
  closed: { text: '対応完了', tone: 'neutral' },
};
