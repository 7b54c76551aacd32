import type { HistoryFilter } from '../types/api';

export const queryKeys = {
  user: ['user'],
  kycCase: ['kycCase'],
  pinReset: ['pinReset'],
  dailyLimits: ['dailyLimits'],
  activities: ['activities'],
  alerts: ['alerts'],
  inboxEvents: ['inboxEvents'],
  announcements: ['announcements'],
  accounts: ['accounts'],
  aliases: ['aliases'],
  payees: ['payees'],
  providers: ['providers'],
  contacts: ['contacts'],
  biometricSupport: ['biometricSupport'],
  allAccountLinks: ['accountLink'],
  allClaims: ['claims'],
  allHistories: ['history'],
  allMonthlyTotals: ['monthlyTotals'],
  accountLink: (linkId: string) => ['accountLink', linkId] as const,
  banks: (query: string) => ['banks', query] as const,
  branches: (bankCode: string, query: string) =>
    ['branches', bankCode, query] as const,
  claim: (claimId: string) => ['claims', claimId] as const,
  claimList: (transactionId?: string) => ['claims', { transactionId }] as const,
  history: (filter: HistoryFilter) => ['history', filter] as const,
  merchantCode: (qrPayload: string) => ['merchantCode', qrPayload] as const,
  monthlyTotals: (filter: HistoryFilter) => ['monthlyTotals', filter] as const,
  permission: (serviceName: string) => ['permission', serviceName] as const,
  recipient: (destinationKey: string) => ['recipient', destinationKey] as const,
  submission: (idempotencyKey: string) =>
    ['submission', idempotencyKey] as const,
  taxSlip: (qrPayload: string) => ['taxSlip', qrPayload] as const,
  transaction: (transactionId: string) =>
    ['transaction', transactionId] as const,
};
