import {
  MAX_MEMBER_COUNT,
  type InvitationResult,
} from '../modules/merchants/memberService.js';
import type { Schemas } from '../types/api.js';
import type { Member } from '../types/merchant.js';
import type { TonedText } from './flash.js';

export const MERCHANT_LABELS = {
  merchantCategory: {
    restaurant: '飲食店',
    cafe: 'カフェ',
    grocery: 'スーパー・食品',
    convenience: 'コンビニ',
    drugstore: 'ドラッグストア',
    books: '本・文具',
    fashion: 'ファッション',
    beauty: '美容',
    transport: '交通',
    leisure: 'レジャー',
    other: 'その他',
  } satisfies Record<Schemas['MerchantCategory'], string>,

  memberRole: {
    owner: 'オーナー',
    staff: 'スタッフ',
  } satisfies Record<Member['role'], string>,
};

export const INVITATION_MESSAGES: Record<InvitationResult, TonedText> = {
  sent: { tone: 'success', text: '招待メールを送りました。' },
  mailFailed: {
    tone: 'warning',
    text: 'メンバーに追加しましたが、招待メールを送れませんでした。同じアドレスをもう一度入力すると再送します。',
  },
  limitReached: {
    tone: 'danger',
    text: `メンバーは${MAX_MEMBER_COUNT}人までです。ほかのメンバーを削除してから、追加してください。`,
  },
};
