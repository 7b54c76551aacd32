import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { getNewDeviceDeadline } from '../users/newDevice.js';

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
    language: user.language,
    createdAt: user.createdAt.toISOString(),
  };
}
