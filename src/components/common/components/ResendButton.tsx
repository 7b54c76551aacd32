import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingSeconds } from '../../../hooks/useClock';
import { AppText, Button, RefreshCwIcon } from '../../ui';

interface ResendButtonProps {
  availableAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({
  availableAtMs,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(availableAtMs);
  if (seconds > 0) {
    return (
      <AppText variant="label" color="muted" align="center">
        {t('verification.resendCountdown', { seconds })}
      </AppText>
    );
  }
  return (
    <Button
      variant="secondary"
      icon={RefreshCwIcon}
      label={t('verification.resend')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
