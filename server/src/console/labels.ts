import type { FraudFlag } from '../modules/fraud/repository.js';
import type { KycCase } from '../modules/kyc/repository.js';
import type { TonedText } from '../sites/flash.js';
import { MERCHANT_LABELS } from '../sites/merchantLabels.js';
import type { Schemas } from '../types/api.js';
import type { ImageKind } from '../types/kycImage.js';
import type { Merchant } from '../types/merchant.js';
import type { Role } from '../types/role.js';
import type { TransactionDetails } from '../types/transaction.js';
import type { User } from '../types/user.js';
import { RECONCILIATION_LABELS } from './reconciliation/labels.js';

export const LABELS = {
  userStatus: {
    active: { text: '利用中', tone: 'success' },
    suspended: { text: '利用停止中', tone: 'danger' },
    deleted: { text: '退会済み', tone: 'neutral' },
  } satisfies Record<User['status'], TonedText>,

  kycStatus: {
    none: { text: '未提出', tone: 'neutral' },
    pending: { text: '審査待ち', tone: 'warning' },
    approved: { text: '承認済み', tone: 'success' },
    rejected: { text: '却下', tone: 'danger' },
    cancelled: { text: '取り下げ', tone: 'neutral' },
  } satisfies Record<User['kycStatus'] | KycCase['status'], TonedText>,

  kycPurpose: {
    signUp: { text: '新規登録', tone: 'accent' },
    pinReset: { text: 'パスコード再設定', tone: 'warning' },
    profileChange: { text: '登録情報の変更', tone: 'warning' },
    deviceVerification: { text: '新しい端末', tone: 'warning' },
    kanaConfirmation: { text: 'フリガナの確認', tone: 'accent' },
    pepReview: { text: '外国PEPs', tone: 'warning' },
  } satisfies Record<KycCase['purpose'], TonedText>,

  documentType: {
    driversLicense: '運転免許証',
    myNumberCard: 'マイナンバーカード',
    residenceCard: '在留カード',
    drivingHistoryCertificate: '運転経歴証明書',
    specialPermanentResidentCertificate: '特別永住者証明書',
  } satisfies Record<Schemas['DocumentType'], string>,

  imageKind: {
    idFrontImage: '書類の表面',
    idAngledImage: '書類の厚み',
    idBackImage: '書類の裏面',
    selfieImage: '顔写真',
  } satisfies Record<ImageKind, string>,

  accountType: {
    ordinary: '普通',
    current: '当座',
    savings: '貯蓄',
  } satisfies Record<Schemas['AccountType'], string>,

  accountStatus: {
    linking: { text: '連携手続き中', tone: 'warning' },
    active: { text: '連携済み', tone: 'success' },
    suspended: { text: '連携解除', tone: 'danger' },
    removed: { text: '削除済み', tone: 'neutral' },
  } satisfies Record<Schemas['LinkedAccount']['status'], TonedText>,

  ...MERCHANT_LABELS,
  ...RECONCILIATION_LABELS,
  role: {
    support: 'サポート',
    reviewer: '審査担当',
    administrator: '管理者',
  } satisfies Record<Role, string>,

  merchantStatus: {
    active: { text: '取り扱い中', tone: 'success' },
    closed: { text: '取り扱い終了', tone: 'neutral' },
  } satisfies Record<Merchant['status'], TonedText>,

  transactionType: {
    payment: { text: 'お支払い', icon: 'store' },
    transfer: { text: '送金', icon: 'send' },
    taxPayment: { text: '税金', icon: 'file-text' },
    refund: { text: '返金', icon: 'undo-2' },
    incomingTransfer: { text: '受取', icon: 'arrow-down-left' },
  } satisfies Record<
    TransactionDetails['type'],
    { text: string; icon: string }
  >,

  transactionStatus: {
    underReview: { text: '保留中', tone: 'warning' },
    pending: { text: '処理中', tone: 'warning' },
    completed: { text: '完了', tone: 'success' },
    failed: { text: '不成立', tone: 'danger' },
    refunded: { text: '返金済み', tone: 'accent' },
    returned: { text: '返却済み', tone: 'accent' },
  } satisfies Record<Schemas['TransactionStatus'] | 'underReview', TonedText>,

  taxType: {
    fixedProperty: '固定資産税',
    cityPlanning: '都市計画税',
    automobile: '自動車税',
    lightVehicle: '軽自動車税',
  } satisfies Record<Schemas['TaxSlip']['taxType'], string>,

  failureCode: {
    INSUFFICIENT_FUNDS: '残高不足',
    BANK_LIMIT_EXCEEDED: '金融機関の上限額を超過',
    BANK_UNAVAILABLE: '金融機関がメンテナンス中',
    CONSENT_REVOKED: '金融機関が連携を解除',
    MERCHANT_CLOSED: '加盟店が取扱終了',
    RECIPIENT_UNAVAILABLE: '送金先が受け取れない状態',
    TAX_SLIP_ALREADY_PAID: '納付済みの納付書',
    TAX_SLIP_REFUSED: '収納機関が納付書を受け付けず',
    NOT_RECEIVED: '接続先に未到達',
    DECLINED: '接続先が拒否',
    FRAUD_BLOCKED: '不正検知により遮断',
    DAILY_LIMIT_EXCEEDED: '利用者が設定した1日の上限を超過',
    REVIEW_DECLINED: 'オペレーターが否認',
    REVIEW_EXPIRED: '審査の期限切れ',
    CANCELLED: '利用者または加盟店が取り消し',
    ACCOUNT_NOT_ACTIVE: '口座が利用できない状態',
    USER_SUSPENDED: '利用者が利用停止中',
    PIN_LOCKED: 'パスコードがロック中',
  } satisfies Record<Schemas['FailureCode'], string>,

  fraudRule: {
    velocity: {
      text: '短時間の連続取引',
      description: '短時間の取引件数が基準を超えました。',
    },
    newPayee: {
      text: '新しい送金先',
      description: '新しい送金先への合計額が基準に達しました。',
    },
    newDevice: {
      text: '新しい端末',
      description:
        '端末の変更やパスコードの再設定の直後に、合計額が基準に達しました。',
    },
  } satisfies Record<FraudFlag['rule'], { text: string; description: string }>,
};
