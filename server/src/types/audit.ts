export type AccessAction =
  'signIn' | 'createOperator' | 'changeRole' | 'disableOperator';

export type AuditAction =
  | AccessAction
  | 'viewKycImage'
  | 'eraseKycImage'
  | 'approveKycCase'
  | 'rejectKycCase'
  | 'approveHold'
  | 'declineHold'
  | 'inquireTransaction'
  | 'resolveDiscrepancy'
  | 'adoptOutcome'
  | 'answerClaim'
  | 'closeClaim'
  | 'publishAnnouncement'
  | 'withdrawAnnouncement'
  | 'suspendUser'
  | 'restoreUser'
  | 'closeUser'
  | 'movePhone'
  | 'releasePhone'
  | 'createMerchant'
  | 'editMerchant'
  | 'closeMerchant'
  | 'reopenMerchant'
  | 'inviteOwner'
  | 'removeMember'
  | 'issueApiKey';

export interface Actor {
  /** Null for a sign-in with an unknown username. */
  operatorId: string | null;
  /** Null for a command that was run on the server. */
  ipAddress: string | null;
}

export interface AuditEntry extends Actor {
  id: string;
  action: AuditAction;
  targetId: string;
  detail: string | null;
  outcome: 'unknown' | 'applied' | 'unchanged' | 'refused';
  createdAt: Date;
}
