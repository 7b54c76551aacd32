import type { MerchantPayment } from '../modules/payments/merchantPaymentRepository.js';
import type { TonedText } from '../sites/flash.js';
import { MERCHANT_LABELS } from '../sites/merchantLabels.js';
import type { Schemas } from '../types/api.js';

interface StatusLabel extends TonedText {
  icon: string;
  description?: string;
}

export const LABELS = {
  ...MERCHANT_LABELS,

  paymentMode: {
    scan: 'QRコードの読み取り',
    present: 'コード表示',
  } satisfies Record<MerchantPayment['mode'], string>,

  paymentStatus: {
    completed: { text: '支払い完了', tone: 'success', icon: 'circle-check' },
    refunded: { text: '全額返金済み', tone: 'accent', icon: 'undo-2' },
    pending: {
      text: '処理中',
      tone: 'warning',
      icon: 'clock',
      description: 'お支払いはまだ完了していません。',
    },
    failed: {
      text: '不成立',
      tone: 'danger',
      icon: 'circle-alert',
      description: '代金は支払われていません。',
    },
  } satisfies Partial<Record<MerchantPayment['status'], StatusLabel>>,

  refundStatus: {
    pending: { text: '処理中', tone: 'warning' },
    completed: { text: '返金済み', tone: 'accent' },
    failed: { text: '不成立', tone: 'danger' },
  } satisfies Record<Schemas['MerchantRefund']['status'], TonedText>,
};
