import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useElapsedSeconds } from '../../../hooks/useClock';
import { useRuntime } from '../../../hooks/useRuntime';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../ui';

interface ElapsedTimeProps {
  /** A timestamp on the server's clock. */
  since: string;
}

export function ElapsedTime({ since }: ElapsedTimeProps): ReactElement {
  const { t } = useTranslation();
  const { connectivity } = useRuntime();
  const [startMs] = useState(
    () =>
      Date.now() -
      Math.max(0, connectivity.getServerTimeMs() - Date.parse(since))
  );
  const totalSeconds = useElapsedSeconds(startMs);
  const duration = {
    minutes: Math.floor(totalSeconds / 60),
    seconds: totalSeconds % 60,
  };
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <AppText role="timer" variant="label" color="secondary">
        {duration.minutes > 0
          ? t('results.elapsedMinutes', duration)
          : t('results.elapsedSeconds', duration)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  dot: {
    backgroundColor: colors.success,
    borderRadius: radii.pill,
    height: 8,
    width: 8,
  },
});
