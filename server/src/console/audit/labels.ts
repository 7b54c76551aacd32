import type { TonedText } from '../../sites/flash.js';
import type { AuditAction, AuditEntry } from '../../types/audit.js';

/** The target's page is `<targetPath>/<targetId>`. */
export const ACTION_LABELS: Record<
  AuditAction,
  { text: string; targetPath?: string }
> = {
  viewKycImage: { text: '本人確認画像の閲覧', targetPath: '/kyc-cases' },
  eraseKycImage: { text: '本人確認画像の消去', targetPath: '/kyc-cases' },
  approveKycCase: { text: '本人確認の承認', targetPath: '/kyc-cases' },
  rejectKycCase: { text: '本人確認の却下', targetPath: '/kyc-cases' },
  approveHold: { text: '取引の承認', targetPath: '/transactions' },
  declineHold: { text: '取引の否認', targetPath: '/transactions' },
  inquireTransaction: { text: '取引の照会', targetPath: '/transactions' },
  resolveDiscrepancy: { text: '不一致の解決', targetPath: '/discrepancies' },
  adoptOutcome: { text: '取引結果の訂正', targetPath: '/discrepancies' },
  answerClaim: { text: '報告への回答', targetPath: '/claims' },
  closeClaim: { text: '報告の対応完了', targetPath: '/claims' },
  publishAnnouncement: { text: 'お知らせの公開' },
  withdrawAnnouncement: { text: 'お知らせの取り下げ' },
  suspendUser: { text: '利用の停止', targetPath: '/users' },
  restoreUser: { text: '利用の再開', targetPath: '/users' },
  closeUser: { text: '登録の抹消', targetPath: '/users' },
  movePhone: { text: '電話番号の移行', targetPath: '/users' },
  releasePhone: { text: '電話番号の解放', targetPath: '/users' },
  createMerchant: { text: '加盟店の追加', targetPath: '/merchants' },
  editMerchant: { text: '加盟店の編集', targetPath: '/merchants' },
  closeMerchant: { text: '加盟店の取り扱い終了', targetPath: '/merchants' },
  reopenMerchant: { text: '加盟店の取り扱い再開', targetPath: '/merchants' },
  inviteOwner: { text: 'オーナーの招待', targetPath: '/merchants' },
  removeMember: { text: 'メンバーの削除', targetPath: '/merchants' },
  issueApiKey: { text: 'APIキーの発行', targetPath: '/merchants' },
  signIn: { text: 'ログイン' },
  createOperator: { text: 'オペレーターの作成' },
  changeRole: { text: '権限の変更' },
  disableOperator: { text: 'オペレーターの無効化' },
};

export const OUTCOME_LABELS: Record<AuditEntry['outcome'], TonedText> = {
  applied: { text: '実行済み', tone: 'success' },
  unchanged: { text: '変更なし', tone: 'neutral' },
  refused: { text: '拒否', tone: 'danger' },
  unknown: { text: '結果未確認', tone: 'warning' },
};
