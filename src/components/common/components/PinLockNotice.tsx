import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingSeconds } from '../../../hooks/useClock';
import { formatDuration } from '../../../utils/formatNumbers';
import {
  AppText,
  Button,
  LockIcon,
  ScanFaceIcon,
  StatusHeader,
} from '../../ui';

interface PinLockNoticeProps {
  /** Infinity if only a reset ends the lock. */
  deadlineMs: number;
  /** Explains a lock without an end, if a refusal has named its cause. */
  refusalMessage: string | undefined;
  onBiometricsPress?: () => void;
}

export function PinLockNotice({
  deadlineMs,
  refusalMessage,
  onBiometricsPress,
}: PinLockNoticeProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const isTemporary = Number.isFinite(remainingSeconds);
  return (
    <>
      <StatusHeader
        icon={LockIcon}
        tone="danger"
        title={t('pin.lockedTitle')}
        description={
          isTemporary
            ? t('errors.PIN_LOCKED', {
                minutes: Math.max(1, Math.round(remainingSeconds / 60)),
              })
            : (refusalMessage ?? t('errors.PIN_RESET_REQUIRED'))
        }
      />
      {isTemporary && (
        <AppText role="timer" variant="display" align="center">
          {formatDuration(remainingSeconds)}
        </AppText>
      )}
      {onBiometricsPress && (
        <Button
          icon={ScanFaceIcon}
          label={t('pin.useBiometrics')}
          onPress={onBiometricsPress}
        />
      )}
    </>
  );
}
