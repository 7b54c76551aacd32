import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { getNewDeviceDeadline } from '../users/newDevice.js';
import { FAILURES_UNTIL_RESET } from './lockout.js';

function serializePinLock(user: User): Schemas['User']['pinLock'] {
  if (user.pinFailureCount >= FAILURES_UNTIL_RESET) {
    return { endsAt: null };
  }
  return user.pinLockedUntil
    ? { endsAt: user.pinLockedUntil.toISOString() }
    : undefined;
}

export function serializeUser(user: User): Schemas['User'] {
  return {
    id: user.id,
    phone: user.phone,
    phoneVerified: user.isPhoneVerified,
    kycStatus: user.kycStatus,
    kycRejectReason: user.kycRejectReason,
    isDeclarationDue: user.kycStatus === 'approved' && !user.hasDeclaration,
    newDeviceUntil: getNewDeviceDeadline(user)?.toISOString(),
    biometricEnabled: user.biometricSecretHash !== null,
    pinLock: serializePinLock(user),
    language: user.language,
    createdAt: user.createdAt.toISOString(),
  };
}
