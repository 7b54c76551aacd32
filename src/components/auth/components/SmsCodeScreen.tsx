import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { formatPhone } from '../../../utils/formatNumbers';
import { VerificationCodeForm } from '../../common';
import { TitleBar } from '../../ui';
import { useSmsSignIn } from '../hooks/useSmsSignIn';

export function SmsCodeScreen({
  navigation,
  route,
}: ScreenProps<'SmsCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone, resendAfterSeconds } = route.params;
  const { requestCode, verifyCode } = useSmsSignIn();
  return (
    <VerificationCodeForm
      header={
        <TitleBar title={t('verification.title')} onBack={navigation.goBack} />
      }
      recipient={formatPhone(phone)}
      resendAfterSeconds={resendAfterSeconds}
      onVerify={(code) => verifyCode(phone, code)}
      onResend={() => requestCode(phone)}
    />
  );
}
