import { readData } from '../../../api/client';
import { usePreferences, useRuntime } from '../../../hooks/useRuntime';
import { extractDigits } from '../../../utils/text';
import { readResendDelay } from '../../common';

interface SmsSignIn {
  /** Resolves to the seconds until the next code can be requested. */
  requestCode: (phone: string) => Promise<number>;
  verifyCode: (phone: string, code: string) => Promise<void>;
}

/** The last ten digits of a mobile number are the same in every notation. */
function isSamePhone(first: string, second: string): boolean {
  return extractDigits(first).slice(-10) === extractDigits(second).slice(-10);
}

export function useSmsSignIn(): SmsSignIn {
  const { api, services, sessionStore } = useRuntime();
  const { language } = usePreferences();

  function requestCode(phone: string): Promise<number> {
    return readResendDelay(
      readData(api.POST('/auth/sms/start', { body: { phone, language } }))
    );
  }

  async function verifyCode(phone: string, code: string): Promise<void> {
    const deviceId = await services.device.getDeviceId();
    const deviceName = services.device.modelName;
    const { token, nextStep, isFrozen } = await readData(
      api.POST('/auth/sms/verify', {
        body: { phone, code, deviceId, deviceName, language },
      })
    );
    const { signOutReason, signedOutPhone, startSession } =
      sessionStore.getState();
    const isResettingPin =
      nextStep === 'verifyPin' &&
      isSamePhone(phone, signedOutPhone ?? phone) &&
      signOutReason?.type === 'forgottenPin';
    await startSession(
      token,
      isFrozen || isResettingPin ? 'resetPin' : nextStep
    );
  }

  return { requestCode, verifyCode };
}
