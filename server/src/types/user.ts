import type { Schemas } from './api.js';

export interface User {
  id: string;
  status: 'active' | 'suspended' | 'deleted';
  phone: string;
  isPhoneVerified: boolean;
  language: Schemas['Language'];
  kycStatus: Schemas['KycStatus'];
  kycRejectReason: string | null;
  hasDeclaration: boolean;
  activeSessionId: string | null;
  biometricSecretHash: string | null;
  deviceFirstSeenAt: Date | null;
  pinHash: string | null;
  pinResetAt: Date | null;
  pinFailureCount: number;
  pinLockedUntil: Date | null;
  signInFailureCount: number;
  signInLockedUntil: Date | null;
  /** Set from a freeze until the next PIN reset. */
  frozenAt: Date | null;
  createdAt: Date;
  deletedAt: Date | null;
}
