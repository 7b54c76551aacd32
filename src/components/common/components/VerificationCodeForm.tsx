import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { maxFontScales, typography } from '../../../theme';
import { countDigits } from '../../../utils/text';
import { AppText, Button, ErrorNotice, Screen, TextField } from '../../ui';
import { ResendButton } from './ResendButton';

const CODE_LENGTH = 6;

interface VerificationCodeFormProps {
  header: ReactNode;
  recipient: string;
  resendAfterSeconds: number;
  onVerify: (code: string) => Promise<unknown>;
  /** Resolves to the seconds until the next code can be requested. */
  onResend: () => Promise<number>;
}

function isCodeComplete(code: string): boolean {
  return countDigits(code) === CODE_LENGTH;
}

/** Takes a code that was sent by SMS or e-mail, and verifies it on the sixth digit. */
export function VerificationCodeForm({
  header,
  recipient,
  resendAfterSeconds,
  onVerify,
  onResend,
}: VerificationCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendAtMs, setResendAtMs] = useState(
    () => Date.now() + resendAfterSeconds * 1000
  );
  const verification = useMutation({
    mutationFn: onVerify,
    onError: (error) => {
      if (getRefusalCode(error)) {
        setCode('');
      }
    },
  });
  const resending = useMutation({
    mutationFn: onResend,
    onSuccess: (seconds) => {
      setResendAtMs(Date.now() + seconds * 1000);
      verification.reset();
    },
  });
  const isLocked = getRefusalCode(verification.error) === 'CODE_LOCKED';
  // Above the keyboard, a short screen fits either the instruction or the error.
  const hasRoomForInstruction = !useIsCompactScreen() || !verification.error;

  function handleChangeText(text: string): void {
    setCode(text);
    if (isCodeComplete(text) && !verification.isPending) {
      verification.mutate(text);
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('verification.verify')}
          isDisabled={!isCodeComplete(code)}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      {hasRoomForInstruction && (
        <AppText color="secondary">
          {t('verification.sentTo', { recipient })}
        </AppText>
      )}
      <TextField
        autoFocus
        label={t('verification.code')}
        value={code}
        hint={t('verification.hint')}
        error={
          verification.error ? describeError(t, verification.error) : undefined
        }
        editable={!isLocked}
        inputMode="numeric"
        // React Native maps it to `sms-otp` on Android.
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.code}
        onChangeText={handleChangeText}
      />
      <ErrorNotice error={resending.error} />
      <ResendButton
        availableAtMs={resendAtMs}
        isLoading={resending.isPending}
        onPress={resending.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.key.fontFamily,
    fontSize: typography.key.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
