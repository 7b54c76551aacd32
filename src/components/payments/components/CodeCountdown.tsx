import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds } from '../../../hooks/useClock';
import { colors, radii, spacing } from '../../../theme';
import { formatDuration } from '../../../utils/formatNumbers';
import { AppText, RefreshCwIcon } from '../../ui';
import type { TimedCode } from '../hooks/usePresentCode';

interface CodeCountdownProps {
  code: TimedCode;
}

export function CodeCountdown({ code }: CodeCountdownProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(code.deadlineMs);
  const remainingRatio = (remainingSeconds * 1000) / code.lifetimeMs;
  return (
    <View style={styles.countdown}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${remainingRatio * 100}%` }]} />
      </View>
      <View style={styles.label}>
        <RefreshCwIcon size={16} color={colors.paperMuted} />
        <AppText role="timer" variant="label" color="paperMuted">
          {t('showCode.countdown', { time: formatDuration(remainingSeconds) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  track: {
    backgroundColor: colors.paperDivider,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  bar: { backgroundColor: colors.paperAccent, height: 4 },
  label: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
});
