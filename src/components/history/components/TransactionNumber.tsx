import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHasDeadlinePassed } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useRuntime';
import { colors, spacing } from '../../../theme';
import { groupDigits } from '../../../utils/formatNumbers';
import { AppText, CopyIcon, Touchable } from '../../ui';

const CONFIRMATION_DURATION_MS = 2000;

interface TransactionNumberProps {
  value: string;
}

/** A press copies the number. */
export function TransactionNumber({
  value,
}: TransactionNumberProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [confirmationDeadlineMs, setConfirmationDeadlineMs] = useState(0);
  const confirmation = useHasDeadlinePassed(confirmationDeadlineMs)
    ? undefined
    : t('history.copied');
  useAnnouncement(confirmation);

  function handlePress(): void {
    clipboard.copyText(value);
    setConfirmationDeadlineMs(Date.now() + CONFIRMATION_DURATION_MS);
  }

  return (
    <Touchable
      aria-label={t('history.copyNumber', { number: groupDigits(value) })}
      style={styles.button}
      onPress={handlePress}
    >
      <AppText variant="label" color={confirmation ? 'accent' : 'text'}>
        {confirmation ?? groupDigits(value)}
      </AppText>
      <CopyIcon size={16} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: -spacing.md,
  },
});
